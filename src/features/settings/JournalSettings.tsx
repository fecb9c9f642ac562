import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Ruler from 'lucide-react-native/icons/ruler';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { OptionRow } from '../../components/forms/OptionRow';
import { ExclusionsRow, GoalsRow, SoberSinceRow } from '../../components/streak/settingRows';
import { UNIT_OPTIONS } from '../../components/substance/unitOptions';
import { useStackNavigation } from '../../navigation/routes';
import { updateSettings } from '../../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';

export function JournalSettings(): ReactNode {
  const store = useStore();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { settings, customSubstances } = useStoreState((state) => state.journal);
  return (
    <>
      <Section title="Streak and goals">
        <CardList>
          <ListRow
            icon={Sprout}
            label="Sober streak"
            value={settings.isStreakHidden ? 'Hidden' : undefined}
            onPress={() => navigation.navigate('Streak')}
          />
          <ExclusionsRow />
          <SoberSinceRow />
          <GoalsRow />
        </CardList>
      </Section>
      <Section title="Logging">
        <CardList>
          <OptionRow
            icon={Ruler}
            title="Default units"
            footnote="Used for a new custom substance, and for one that has no unit of its own until you log it."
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
      </Section>
    </>
  );
}
