import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { DAY_START_TITLE, DayStartSheet, formatDayStart } from '../../components/DayStartSheet';
import { OptionRow } from '../../components/forms/OptionRow';
import { getFirstWeekday } from '../../domain/time/firstWeekday';
import { formatWeekday } from '../../locale/weekday';
import { updateSettings } from '../../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';

function useRegionalFirstWeekdayName(): string {
  const formatter = useFormatter();
  const countryCode = useStoreState((state) => state.locale.countryCode);
  return formatWeekday(getFirstWeekday('region', countryCode), 'longWeekday', formatter);
}

function DayStartRow(): ReactNode {
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const dayStartHour = useStoreState((state) => state.journal.settings.dayStartHour);
  return (
    <ListRow
      icon={Sunrise}
      label={DAY_START_TITLE}
      value={formatDayStart(dayStartHour, formatter)}
      onPress={() => openSheet(<DayStartSheet />)}
    />
  );
}

export function DisplaySettings(): ReactNode {
  const store = useStore();
  const settings = useStoreState((state) => state.journal.settings);
  const weekdayName = useRegionalFirstWeekdayName();
  return (
    <Section title="Display and dates">
      <CardList>
        <OptionRow
          icon={SunMoon}
          title="Appearance"
          options={[
            { value: 'system', label: 'System', description: 'Follows the phone’s setting' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
          value={settings.appearance}
          onSave={(appearance) => updateSettings(store, { appearance })}
        />
        <OptionRow
          icon={CalendarRange}
          title="Week start"
          options={[
            { value: 'region', label: 'Automatic', description: `${weekdayName} in your region` },
            { value: 'monday', label: 'Monday' },
            { value: 'saturday', label: 'Saturday' },
            { value: 'sunday', label: 'Sunday' },
          ]}
          value={settings.weekStart}
          onSave={(weekStart) => updateSettings(store, { weekStart })}
        />
        <DayStartRow />
      </CardList>
    </Section>
  );
}
