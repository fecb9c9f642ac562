import { localizeModule } from '../../test/nativeModules/localize';
import { locale } from './locale';

test("returns the device's regional settings", () => {
  localizeModule.getLocales.mockReturnValue([{ languageTag: 'de-DE' }, { languageTag: 'en-US' }]);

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
  localizeModule.getLocales.mockReturnValue([{ languageTag }]);

  expect(locale.getSettings().dateOrder).toBe(expectedOrder);
});
