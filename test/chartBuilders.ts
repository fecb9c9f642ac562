import { createChartModel } from '../src/components/timeline/chartModel';
import { buildExperience, buildSnapshot } from './builders';

/** Besides `customSubstances`, takes the arguments of `buildExperience`. */
export function buildChartModel({ customSubstances = [], ...overrides } = {}) {
  const { experiences, catalog } = buildSnapshot({
    experiences: [buildExperience(overrides)],
    customSubstances,
  });
  return createChartModel(experiences[0], experiences[0].record.timedNotes, catalog);
}
