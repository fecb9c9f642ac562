import { isMedicationDose } from '../../../domain/dose/measures';
import { getJournalHistory } from '../../../domain/journal/history';
import { getPinName } from '../../../domain/pins/pins';
import { getPinUse, type PinUse } from '../../../domain/pins/pinUse';
import type { Pin } from '../../../domain/schemas/pin';
import type { Formatter } from '../../../locale/formatter';
import { describePin } from '../../../locale/pinLabels';
import { formatEntryTime } from '../../../locale/timeLabels';
import type { StoreState } from '../../../state/storeState';

/** Returns text such as `Logged 7:30 AM`, `9 times today` or `1 of 2 logged`. */
function describePinUse(
  { doseCounts, lastTime, hasAnyDose }: PinUse,
  formatter: Formatter,
): string {
  if (lastTime === null) {
    return hasAnyDose ? 'Other dose today' : 'Not logged today';
  }
  const count = Math.min(...doseCounts);
  switch (count) {
    case 0:
      return `${doseCounts.filter((doseCount) => doseCount > 0).length} of ${doseCounts.length} logged`;
    case 1:
      return `Logged ${formatEntryTime(lastTime, formatter)}`;
    case 2:
      return 'Twice today';
    default:
      return `${formatter.formatInteger(count)} times today`;
  }
}

interface TileContent {
  name: string;
  doseText: string;
  statusText: string;
  /** A pin with a medication shows a check mark once it is logged. */
  isChecked: boolean;
}

export function getTileContent(
  { journal, nowMs, today, formatter }: StoreState,
  pin: Pin,
): TileContent {
  const pinUse = getPinUse(getJournalHistory(journal, nowMs, today), pin, nowMs);
  return {
    name: getPinName(pin, journal.catalog),
    doseText: describePin(journal, pin, formatter),
    statusText: describePinUse(pinUse, formatter),
    isChecked:
      !pinUse.doseCounts.includes(0) && pin.doses.some((dose) => isMedicationDose(dose, journal)),
  };
}
