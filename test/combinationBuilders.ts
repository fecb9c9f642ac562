import { DAY_MS } from '../src/domain/time/durations';
import { toIsoInstant } from '../src/domain/time/localTime';
import { buildExperience, buildSnapshot, NOW_MS, TIME_ZONE } from './builders';

/** Returns one experience for each dose: the arguments of `buildIngestion`, and its age. */
export function buildDoseExperiences(doses) {
  return doses.map(({ daysAgo = 0, ...ingestion }) => {
    const time = toIsoInstant(NOW_MS - Math.round(daysAgo * DAY_MS), TIME_ZONE);
    return buildExperience({ title: '', ingestions: [{ time, ...ingestion }] });
  });
}

export function buildDoseSnapshot(doses, journal = {}) {
  return buildSnapshot({ ...journal, experiences: buildDoseExperiences(doses) });
}
