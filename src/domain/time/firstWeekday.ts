import type { Settings } from '../schemas/settings';
import { DAYS_PER_WEEK } from './durations';

const WEEKDAY_INDEXES = { sunday: 0, monday: 1, friday: 5, saturday: 6 };

/** The ISO 3166 codes whose `firstDay` in the week data of CLDR 48 is not Monday. */
const NON_MONDAY_REGIONS = [
  { firstWeekday: WEEKDAY_INDEXES.friday, countryCodes: 'MV' },
  {
    firstWeekday: WEEKDAY_INDEXES.saturday,
    countryCodes: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
  },
  {
    firstWeekday: WEEKDAY_INDEXES.sunday,
    countryCodes:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

/** Returns the weekday on which a week starts, from 0 (Sunday) to 6 (Saturday). */
export function getFirstWeekday(weekStart: Settings['weekStart'], countryCode: string): number {
  if (weekStart !== 'region') {
    return WEEKDAY_INDEXES[weekStart];
  }
  const region = NON_MONDAY_REGIONS.find(({ countryCodes }) =>
    countryCodes.split(' ').includes(countryCode),
  );
  return region?.firstWeekday ?? WEEKDAY_INDEXES.monday;
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}
