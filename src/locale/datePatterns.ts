const SINGLE_FIELD_PATTERNS = {
  day: 'D',
  weekday: 'ddd',
  longWeekday: 'dddd',
  month: 'MMM',
  longMonth: 'MMMM',
  year: 'YYYY',
};

/** dayjs patterns for each date order that a device can have. */
export const DATE_PATTERNS = {
  monthFirst: {
    ...SINGLE_FIELD_PATTERNS,
    monthDay: 'MMM D',
    monthDayYear: 'MMM D, YYYY',
    noBreakMonthDay: 'MMM\u00A0D',
    noBreakMonthDayYear: 'MMM\u00A0D,\u00A0YYYY',
    monthYear: 'MMM YYYY',
    longMonthYear: 'MMMM YYYY',
    weekdayMonthDay: 'ddd, MMM D',
    longWeekdayMonthDay: 'dddd, MMMM D',
    full: 'dddd, MMMM D, YYYY',
  },
  dayFirst: {
    ...SINGLE_FIELD_PATTERNS,
    monthDay: 'D MMM',
    monthDayYear: 'D MMM YYYY',
    noBreakMonthDay: 'D\u00A0MMM',
    noBreakMonthDayYear: 'D\u00A0MMM\u00A0YYYY',
    monthYear: 'MMM YYYY',
    longMonthYear: 'MMMM YYYY',
    weekdayMonthDay: 'ddd D MMM',
    longWeekdayMonthDay: 'dddd D MMMM',
    full: 'dddd D MMMM YYYY',
  },
  yearFirst: {
    ...SINGLE_FIELD_PATTERNS,
    monthDay: 'MMM D',
    monthDayYear: 'YYYY MMM D',
    noBreakMonthDay: 'MMM\u00A0D',
    noBreakMonthDayYear: 'YYYY\u00A0MMM\u00A0D',
    monthYear: 'YYYY MMM',
    longMonthYear: 'YYYY MMMM',
    weekdayMonthDay: 'MMM D, ddd',
    longWeekdayMonthDay: 'MMMM D, dddd',
    full: 'YYYY MMMM D, dddd',
  },
};

export type DateOrder = keyof typeof DATE_PATTERNS;
export type DateStyle = keyof (typeof DATE_PATTERNS)[DateOrder];
