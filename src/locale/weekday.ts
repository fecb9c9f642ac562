import { addDays } from '../domain/time/localDate';
import type { Formatter } from './formatter';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_INITIALS = 'SMTWTFS';

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekdayInitial(weekday: number): string {
  return WEEKDAY_INITIALS.charAt(weekday);
}

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'longWeekday',
  formatter: Formatter,
): string {
  return formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}
