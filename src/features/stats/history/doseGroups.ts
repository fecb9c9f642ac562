import type { DoseJournal } from '../../../domain/dose/measures';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { groupBy } from '../../../lib/arrays/groupBy';
import { formatCompactTotal, formatDose } from '../../../locale/doseLabels';
import type { Formatter } from '../../../locale/formatter';

const MAX_LISTED_DOSE_COUNT = 3;

/** The doses of one substance on one day, in one experience or in the daily log. Newest first. */
export type DoseGroup = [DatedIngestion, ...DatedIngestion[]];

/** `ingestions` are sorted newest first, and so is the result. */
export function listDoseGroups(
  ingestions: readonly DatedIngestion[],
  substanceKey: SubstanceKey,
): DoseGroup[] {
  const doses = ingestions.filter((ingestion) => ingestion.substanceKey === substanceKey);
  return [...groupBy(doses, ({ date }) => date).values()].flatMap((dayDoses) => [
    ...groupBy(dayDoses, (dose) => (dose.isInDailyLog ? null : dose.experienceId)).values(),
  ]);
}

/**
 * Returns what the total of a group does not say: `100 mg + 50 mg` in the order taken, `12 doses`
 * for many or equal ones, or `2 beers (26 g ethanol)` for one counted dose. Otherwise null.
 */
export function describeDoses(
  group: DoseGroup,
  journal: DoseJournal,
  formatter: Formatter,
): string | null {
  const [{ record }] = group;
  if (group.length === 1) {
    return record.customUnit === null || record.dose === null
      ? null
      : formatDose(record, formatter);
  }
  const doseTexts =
    group.length > MAX_LISTED_DOSE_COUNT
      ? []
      : group.map((dose) => formatCompactTotal([dose.record], journal, formatter));
  return new Set(doseTexts).size > 1
    ? doseTexts.reverse().join(' + ')
    : formatter.formatCount(group.length, 'dose');
}
