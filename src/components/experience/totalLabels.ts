import { listRecords, type DatedIngestion } from '../../domain/journal/datedRecords';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { isMedication } from '../../domain/substances/usageType';
import { partition } from '../../lib/arrays/partition';
import { truncateText } from '../../lib/text/transformText';
import { formatCompactTotal } from '../../locale/doseLabels';
import type { Formatter } from '../../locale/formatter';

/** A longer name would push the amount out of its row. */
const MAX_NAME_LENGTH = 22;

type LabelSource = Pick<JournalSnapshot, 'catalog' | 'substancePreferences'>;

interface TotalLabel {
  /** The substance whose color the label has. */
  substanceKey: SubstanceKey;
  text: string;
}

/** Returns text such as `Cannabis 5 mg THC` for each substance, in the order of `ingestions`. */
export function listTotalLabels(
  ingestions: readonly DatedIngestion[],
  journal: LabelSource,
  formatter: Formatter,
): TotalLabel[] {
  return groupBySubstance(ingestions, journal.catalog).map((group) => ({
    substanceKey: group.substanceKey,
    text: `${truncateText(group.name, MAX_NAME_LENGTH)} ${formatCompactTotal(listRecords(group.ingestions), journal, formatter)}`,
  }));
}

/** As `listTotalLabels`, with the medication first. Several share one label: `2 medicines`. */
export function listDailyLogLabels(
  ingestions: readonly DatedIngestion[],
  journal: LabelSource,
  formatter: Formatter,
): TotalLabel[] {
  const labels = listTotalLabels(ingestions, journal, formatter);
  const [medicines, otherLabels] = partition(labels, ({ substanceKey }) =>
    isMedication(journal, substanceKey),
  );
  const [firstMedicine] = medicines;
  if (firstMedicine === undefined || medicines.length === 1) {
    return [...medicines, ...otherLabels];
  }
  const text = formatter.formatCount(medicines.length, 'medicine');
  return [{ ...firstMedicine, text }, ...otherLabels];
}
