import type { LocaleService, LocaleSettings } from '../../src/services/services';

const US_SETTINGS: LocaleSettings = {
  countryCode: 'US',
  uses24HourClock: false,
  dateOrder: 'monthFirst',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const GERMAN_SETTINGS: LocaleSettings = {
  countryCode: 'DE',
  uses24HourClock: true,
  dateOrder: 'dayFirst',
  decimalSeparator: ',',
  groupingSeparator: '.',
};

export const SETTINGS_BY_REGION: Partial<Record<string, LocaleSettings>> = {
  DE: GERMAN_SETTINGS,
  GB: { ...US_SETTINGS, countryCode: 'GB', uses24HourClock: true, dateOrder: 'dayFirst' },
};

export function createFakeLocale(settings: LocaleSettings = US_SETTINGS): LocaleService {
  return { getSettings: () => settings };
}
