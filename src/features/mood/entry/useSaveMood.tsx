import type { ReactNode } from 'react';
import { useRequestChoice, type Question } from '../../../components/actions/useRequestChoice';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import type { SubmitStatus } from '../../../components/forms/useFormSubmission';
import { MoodEntrySummary } from '../../../components/mood/MoodEntryRow';
import { resolveFormSave, type FormSave } from '../../../domain/journal/formSave';
import { findConflictingEntry, type MoodEntryFields } from '../../../domain/mood/moodEntries';
import { hasEditConflict } from '../../../lib/changedFields';
import { saveMoodEntry } from '../../../state/moodActions';
import { useStore } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { showToast } from '../../../ui/feedback/toast';
import { Footnote, Section } from '../../../ui/Section';

type MoodFormSave = FormSave<MoodEntryFields>;

interface EntryComparisonProps {
  storedEntry: MoodEntryFields;
  newEntry: MoodEntryFields;
  newTitle: string;
  footnote: string;
}

function EntryComparison({
  storedEntry,
  newEntry,
  newTitle,
  footnote,
}: EntryComparisonProps): ReactNode {
  return (
    <>
      <Section title="Already saved">
        <CardList>
          <MoodEntrySummary entry={storedEntry} maxLineCount={6} />
        </CardList>
      </Section>
      <Section title={newTitle}>
        <CardList>
          <MoodEntrySummary entry={newEntry} maxLineCount={2} />
        </CardList>
      </Section>
      <Footnote>{footnote}</Footnote>
    </>
  );
}

function createDateQuestion(
  storedEntry: MoodEntryFields,
  newEntry: MoodEntryFields,
): Question<'add' | 'move'> {
  return {
    title: 'Move or add?',
    content: (
      <EntryComparison
        storedEntry={storedEntry}
        newEntry={newEntry}
        newTitle="With the new date"
        footnote="Adding keeps both. Moving keeps only the second."
      />
    ),
    options: [
      { value: 'add', label: 'Add as a new entry' },
      { value: 'move', label: 'Move the saved entry', variant: 'secondary' },
    ],
  };
}

function createReplaceQuestion(
  storedEntry: MoodEntryFields,
  newEntry: MoodEntryFields,
): Question<'replace'> {
  return {
    title: 'Replace entry?',
    content: (
      <EntryComparison
        storedEntry={storedEntry}
        newEntry={newEntry}
        newTitle="Replace with"
        footnote="A day has only one entry."
      />
    ),
    options: [{ value: 'replace', label: 'Replace' }],
  };
}

/** Returns the edited entry if another tab has since changed a field that the form changed too. */
function findOverwrittenEntry(
  moodEntries: readonly MoodEntryFields[],
  { original, edited }: MoodFormSave,
): MoodEntryFields | undefined {
  return (
    original &&
    moodEntries.find(
      (entry) => entry.id === edited.id && hasEditConflict(entry, { original, edited }),
    )
  );
}

/** Returns a function that saves the form. It first asks about any entry that would be lost. */
export function useSaveMood(): (formSave: MoodFormSave) => Promise<SubmitStatus> {
  const store = useStore();
  const requestChoice = useRequestChoice();
  const showUndoToast = useUndoToast();

  return async (formSave) => {
    const { moodEntries } = store.getState().journal;
    const { original, edited } = formSave;
    const entry = resolveFormSave<MoodEntryFields>(moodEntries, formSave, 'mood entry');

    const hasNewDate = original !== undefined && edited.date !== original.date;
    const dateChoice = hasNewDate
      ? await requestChoice(createDateQuestion(original, entry))
      : 'keep';
    if (dateChoice === null) {
      return 'canceled';
    }
    const save = dateChoice === 'add' ? { edited: { ...entry, id: store.createId() } } : formSave;

    const replacedEntry =
      findConflictingEntry(moodEntries, { id: save.edited.id, date: entry.date }) ??
      findOverwrittenEntry(moodEntries, save);
    if (
      replacedEntry &&
      (await requestChoice(createReplaceQuestion(replacedEntry, entry))) === null
    ) {
      return 'canceled';
    }

    const undoSave = await saveMoodEntry(store, {
      ...save,
      replacedEntryId: replacedEntry?.id,
      draftId: edited.id,
    });
    if (replacedEntry !== undefined) {
      showUndoToast('Mood entry replaced', undoSave);
    } else if (dateChoice === 'move') {
      showUndoToast('Mood entry moved', undoSave);
    } else {
      showToast('Mood saved');
    }
    return 'saved';
  };
}
