import { NativeModules } from 'react-native';

export const localizeModule = {
  getCountry: () => 'DE',
  getLocales: jest.fn(),
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  getTimeZone: jest.fn(),
  uses24HourClock: () => true,
};

NativeModules.RNLocalize = localizeModule;
