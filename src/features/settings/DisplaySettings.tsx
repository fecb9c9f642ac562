import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { OptionRow } from '../../components/forms/OptionRow';
import { getFirstWeekday } from '../../domain/time/firstWeekday';
import { formatWeekday } from '../../locale/weekday';
import { updateSettings } from '../../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { DayStartRow } from './DayStartRow';

function useRegionalFirstWeekdayName(): string {
  const formatter = useFormatter();
  const countryCode = useStoreState((state) => state.locale.countryCode);
  return formatWeekday(getFirstWeekday('region', countryCode), 'longWeekday', formatter);
}

export function DisplaySettings(): ReactNode {
  const store = useStore();
  const settings = useStoreState((state) => state.journal.settings);
  const weekdayName = useRegionalFirstWeekdayName();
  return (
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
  );
}
