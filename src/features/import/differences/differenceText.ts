import type { DifferenceQuestion } from '../../../domain/import/questions';
import type { Choice, Comparison } from '../../../domain/merge/comparison';
import { getSubjectId, type Difference } from '../../../domain/merge/differences';
import { isEntryItem } from '../../../domain/revisions/items';
import type { ItemKind } from '../../../domain/schemas/revisionLog';
import { groupBy } from '../../../lib/arrays/groupBy';
import { joinPhrases } from '../../../lib/text/transformText';
import type { Formatter } from '../../../locale/formatter';
import type { QuestionText } from '../questions/questionProps';

const FILE_NOUNS = { import: 'file', restore: 'backup' };

const EXPERIENCE_NOUN = ['experience'] as const;
const SUBSTANCE_NOUN = ['substance'] as const;

const ITEM_NOUNS: Record<ItemKind, readonly [singular: string, plural?: string]> = {
  title: EXPERIENCE_NOUN,
  notes: EXPERIENCE_NOUN,
  rating: EXPERIENCE_NOUN,
  favorite: EXPERIENCE_NOUN,
  ingestion: ['ingestion'],
  timedNote: ['timed note'],
  moodEntry: ['mood entry', 'mood entries'],
  customSubstance: SUBSTANCE_NOUN,
  preference: SUBSTANCE_NOUN,
  goal: ['goal'],
  pin: ['pin'],
  setting: ['setting'],
};

function getCountedId({ item }: Comparison): string {
  return isEntryItem(item) ? item.id : getSubjectId(item);
}

/** Returns text such as `2 ingestions and 1 mood entry`. */
function describeContents(differences: readonly Difference[], { formatCount }: Formatter): string {
  const comparisons = differences.flatMap((difference) => difference.comparisons);
  const groups = groupBy(comparisons, ({ item }) => ITEM_NOUNS[item.kind]);
  return joinPhrases(
    [...new Set(Object.values(ITEM_NOUNS))].flatMap((noun) => {
      const { size } = new Set(groups.get(noun)?.map(getCountedId));
      return size === 0 ? [] : formatCount(size, ...noun);
    }),
  );
}

interface KindText extends Pick<QuestionText, 'title' | 'message'> {
  /** The label of each choice. */
  actions: Record<Choice, string>;
  /** Each precedes what its choice applies to. */
  results: Record<Choice, string>;
}

export function getKindText({ kind, planKind }: DifferenceQuestion): KindText {
  const file = FILE_NOUNS[planKind];
  const actions = { stored: 'This phone’s', incoming: `The ${file}’s`, combined: 'Both' };
  const results = {
    stored: 'Will stay',
    incoming: 'Will be changed',
    combined: 'Will have both notes',
  };
  switch (kind) {
    case 'conflicts':
      return {
        title: 'Conflicts',
        message: `This phone and the ${file} have different versions. Choose which to keep.`,
        actions,
        results: { ...results, stored: 'Will stay as on this phone' },
      };
    case 'removals':
      return {
        title: `Deleted in the ${file}`,
        message: `The ${file} is newer, and these were deleted before it was made.`,
        actions: { ...actions, stored: 'Keep', incoming: 'Remove' },
        results: { ...results, incoming: 'Will be removed' },
      };
    case 'changes':
      return {
        title: `Changed in the ${file}`,
        message: `The ${file} has a newer version of these.`,
        actions,
        results,
      };
    case 'deletions':
      return {
        title: 'Deleted on this phone',
        message: `The ${file} has these, but you seem to have deleted them. They stay out unless you bring them back.`,
        actions: { ...actions, stored: 'Leave deleted', incoming: 'Bring back' },
        results: { ...results, stored: 'Can be brought back', incoming: 'Will be brought back' },
      };
  }
}

export function describeDifferences(
  question: DifferenceQuestion,
  formatter: Formatter,
): QuestionText {
  const { title, message, results } = getKindText(question);
  const lines = [...groupBy(question.differences, ({ choice }) => choice)].map(
    ([choice, group]) => `${results[choice]}: ${describeContents(group, formatter)}`,
  );
  return { title, message, summary: { label: title, description: lines.join('\n') } };
}
