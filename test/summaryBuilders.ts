import { createSummary } from '../src/features/summary/model/summary';
import { createReport } from '../src/features/summary/report/createReport';
import { renderReport } from '../src/formats/pdf/renderReport';
import { buildFormatter, buildHistory } from './builders';

/** Five full weeks from a Monday, and five days up to the Friday of `NOW`. */
const RANGE = { startDate: '2026-11-30', endDate: '2027-01-08' };

/** `journal` holds the arguments of `buildHistory`. */
export function buildSummary(journal, { omittedKeys = [], ...options } = {}) {
  const defaultOptions = {
    range: RANGE,
    isSubstanceSelected: (key) => !omittedKeys.includes(key),
    includesMood: true,
    includesGoals: true,
    includesNotes: false,
    firstWeekday: 1,
    countryCode: 'US',
  };
  return createSummary(buildHistory(journal), { ...defaultOptions, ...options }, async () => {});
}

export async function buildSummaryPdf(
  journal,
  { spellings = {}, countryCode = 'US', ...options } = {},
) {
  const summary = await buildSummary(journal, { ...options, countryCode });
  const report = createReport(
    summary,
    new Map(Object.entries(spellings)),
    buildFormatter({ countryCode }),
  );
  return renderReport(report, () => {});
}
