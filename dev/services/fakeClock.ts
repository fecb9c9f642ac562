import type { ClockService } from '../../src/services/services';

interface FakeClock extends ClockService {
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** A clock that is fixed at `isoInstant` until it is advanced. */
export function createFakeClock(isoInstant: string, initialTimeZone: string): FakeClock {
  let nowMs = Date.parse(isoInstant);
  let currentTimeZone = initialTimeZone;
  return {
    getNowMs: () => nowMs,
    getTimeZone: () => currentTimeZone,
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
