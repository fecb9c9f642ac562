import { hasChanges, type ImportPlan } from '../../domain/import/importPlan';
import { isDifferenceQuestion } from '../../domain/import/questions';
import type { DateRange } from '../../domain/time/dateRange';
import { joinPhrases } from '../../lib/text/transformText';
import type { Formatter } from '../../locale/formatter';

const VERBS = {
  import: { imperative: 'Import', past: 'Added' },
  restore: { imperative: 'Restore', past: 'Restored' },
};

function listNewEntries({ newCounts }: ImportPlan, { formatCount }: Formatter): string[] {
  const { experiences, ingestions, moodEntries } = newCounts;
  return [
    experiences > 0 && formatCount(experiences, 'experience'),
    ingestions > 0 && formatCount(ingestions, 'ingestion'),
    moodEntries > 0 && formatCount(moodEntries, 'mood entry', 'mood entries'),
  ].filter((phrase) => phrase !== false);
}

function modifiesStoredItems({ questions }: ImportPlan): boolean {
  return questions
    .filter(isDifferenceQuestion)
    .flatMap(({ differences }) => differences)
    .some(({ kind, choice }) => kind !== 'deletions' && choice !== 'stored');
}

/** `Import 212 experiences`. A count would hide that something stored is changed too. */
export function getConfirmLabel(plan: ImportPlan, formatter: Formatter): string {
  const [phrase = 'these changes'] = modifiesStoredItems(plan)
    ? []
    : listNewEntries(plan, formatter);
  return `${VERBS[plan.kind].imperative} ${phrase}`;
}

/** `Added 212 experiences, 486 ingestions and 3 mood entries`. */
export function describeResult(plan: ImportPlan, formatter: Formatter): string {
  if (!hasChanges(plan)) {
    return 'Nothing new was added';
  }
  const phrases = listNewEntries(plan, formatter);
  return phrases.length === 0
    ? 'Journal updated'
    : `${VERBS[plan.kind].past} ${joinPhrases(phrases)}`;
}

/** Returns the reason why `plan` adds nothing. */
export function describeEmptyPlan({ questions, skipped }: ImportPlan): string {
  if (questions.some(({ kind }) => kind === 'moodLevels')) {
    return 'Choose mood levels to import these days.';
  }
  if (questions.some(isDifferenceQuestion)) {
    return 'Your journal stays as it is, unless you choose otherwise below.';
  }
  return skipped.length > 0
    ? 'Every entry in this file is skipped.'
    : 'This file has no experiences or moods.';
}

/** `Nov 2021 – Dec 2026`, or `Dec 2026` within one month. */
export function formatMonthRange(range: DateRange, { formatDate }: Formatter): string {
  const startMonth = formatDate(range.startDate, 'monthYear');
  const endMonth = formatDate(range.endDate, 'monthYear');
  return startMonth === endMonth ? startMonth : `${startMonth} – ${endMonth}`;
}
