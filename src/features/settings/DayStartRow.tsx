import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { DAY_START_TITLE, DayStartSheet, formatDayStart } from '../../components/DayStartSheet';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';

export function DayStartRow(): ReactNode {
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
