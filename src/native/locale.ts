import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type { LocaleService, LocaleSettings } from '../services/services';

function getDateOrder(): LocaleSettings['dateOrder'] {
  const languageTags = getLocales().map(({ languageTag }) => languageTag);
  const firstField = new Intl.DateTimeFormat(languageTags)
    .formatToParts(0)
    .find(({ type }) => type === 'year' || type === 'month' || type === 'day');
  switch (firstField?.type) {
    case 'year':
      return 'yearFirst';
    case 'month':
      return 'monthFirst';
    default:
      return 'dayFirst';
  }
}

export const locale: LocaleService = {
  getSettings: () => ({
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
    dateOrder: getDateOrder(),
    ...getNumberFormatSettings(),
  }),
};
