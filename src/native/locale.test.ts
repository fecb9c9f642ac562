import { getLocales } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getLocales: jest.fn(),
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  uses24HourClock: () => true,
}));

test("returns the device's regional settings", () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE' }, { languageTag: 'en-US' }]);

  expect(locale.getSettings()).toEqual({
    countryCode: 'DE',
    uses24HourClock: true,
    dateOrder: 'dayFirst',
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});

test.each([
  ['en-US', 'monthFirst'],
  ['en-GB', 'dayFirst'],
  ['ar-EG', 'dayFirst'],
  ['ja-JP', 'yearFirst'],
  ['sv-SE', 'yearFirst'],
])('the date order of %s is %s', (languageTag, expectedOrder) => {
  getLocales.mockReturnValue([{ languageTag }]);

  expect(locale.getSettings().dateOrder).toBe(expectedOrder);
});
