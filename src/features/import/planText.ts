import { hasChanges, type ImportPlan } from '../../domain/import/importPlan';
import type { DateRange } from '../../domain/time/dateRange';
import type { Formatter } from '../../locale/formatter';

const VERBS = {
  import: { imperative: 'Import', past: 'Added' },
  restore: { imperative: 'Restore', past: 'Restored' },
};

/** Returns the phrases for what `plan` writes. A backup can hold settings and nothing else. */
function listAdditions({ newCounts, change }: ImportPlan, { formatCount }: Formatter): string[] {
  const { experiences, ingestions, moodEntries } = newCounts;
  const phrases = [];
  if (experiences > 0) {
    phrases.push(formatCount(experiences, 'experience'));
  }
  if (ingestions > 0) {
    phrases.push(formatCount(ingestions, 'ingestion'));
  }
  if (moodEntries > 0) {
    phrases.push(formatCount(moodEntries, 'mood entry', 'mood entries'));
  }
  if (phrases.length > 0) {
    return phrases;
  }
  const substanceCount = change.savedRecords.customSubstances.length;
  return [substanceCount > 0 ? formatCount(substanceCount, 'custom substance') : 'settings'];
}

/** `Import 212 experiences`. */
export function getConfirmLabel(plan: ImportPlan, formatter: Formatter): string {
  return `${VERBS[plan.kind].imperative} ${listAdditions(plan, formatter)[0]}`;
}

/** `Added 212 experiences, 486 ingestions and 3 mood entries`. */
export function describeResult(plan: ImportPlan, formatter: Formatter): string {
  if (!hasChanges(plan)) {
    return 'Nothing new was added';
  }
  const phrases = listAdditions(plan, formatter);
  const list = [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
  return `${VERBS[plan.kind].past} ${list}`;
}

/** Returns the reason why `plan` adds nothing. */
export function describeEmptyPlan({ questions, skipped }: ImportPlan): string {
  if (questions.some(({ kind }) => kind === 'moodLevels')) {
    return 'Choose mood levels to import these days.';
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
