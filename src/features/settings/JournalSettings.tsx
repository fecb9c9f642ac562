import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Ruler from 'lucide-react-native/icons/ruler';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { OptionRow } from '../../components/forms/OptionRow';
import { UNIT_OPTIONS } from '../../components/substance/unitOptions';
import { useStackNavigation } from '../../navigation/routes';
import { updateSettings } from '../../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { SoberSinceSheet } from './SoberSinceSheet';
import { summarizeExclusions } from './streakExclusions';

export function JournalSettings(): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const { settings, catalog, customSubstances } = useStoreState((state) => state.journal);
  const { soberSince } = settings;
  return (
    <CardList>
      <ListRow
        icon={Sprout}
        label="Streak exclusions"
        value={summarizeExclusions(settings.streakExcluded, catalog, formatter)}
        onPress={() => navigation.navigate('StreakExclusions')}
      />
      <ListRow
        icon={CalendarCheck}
        label="Sober since"
        value={soberSince === null ? 'Not set' : formatter.formatDate(soberSince, 'monthDayYear')}
        onPress={() => openSheet(<SoberSinceSheet />)}
      />
      <OptionRow
        icon={Ruler}
        title="Default units"
        footnote="Used only when a substance has no unit of its own and you haven’t logged it before."
        options={UNIT_OPTIONS}
        value={settings.defaultUnit}
        onSave={(defaultUnit) => updateSettings(store, { defaultUnit })}
      />
      <ListRow
        icon={FlaskConical}
        label="Custom substances"
        value={formatter.formatInteger(customSubstances.length)}
        onPress={() => navigation.navigate('CustomSubstances')}
      />
    </CardList>
  );
}
