import type { PinUse } from '../../../domain/pins/pinUse';
import type { Formatter } from '../../../locale/formatter';
import { formatEntryTime } from '../../../locale/timeLabels';

/** Returns text such as `Logged 7:30 AM`, `9 times today` or `1 of 2 logged`. */
export function describePinUse(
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
