import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { ClockService } from '../services/services';

export const clock: ClockService = {
  getNowMs: () => Date.now(),
  // Both calls ask the operating system each time. On iOS, Hermes can reject a zone name such as
  // Asia/Kolkata as a `timeZone` option until it has resolved that name as the default zone.
  getTimeZone: () =>
    Platform.OS === 'ios' ? new Intl.DateTimeFormat().resolvedOptions().timeZone : getTimeZone(),
};
