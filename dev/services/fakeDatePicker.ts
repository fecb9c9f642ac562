import type { DatePickerService, PickedTime } from '../../src/services/services';

/** Each pick takes the next queued value. Without one, the pick is canceled. */
interface FakeDatePicker extends DatePickerService {
  queueDate(date: string): void;
  queueTime(time: PickedTime): void;
}

export function createFakeDatePicker(): FakeDatePicker {
  const queuedDates: string[] = [];
  const queuedTimes: PickedTime[] = [];
  return {
    queueDate: (date) => queuedDates.push(date),
    queueTime: (time) => queuedTimes.push(time),
    pickDate: async () => queuedDates.shift() ?? null,
    pickTime: async () => queuedTimes.shift() ?? null,
  };
}
