import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useUnsavedDraft } from '../../../components/forms/useUnsavedDraft';
import { listDistinctTags, resolveTags } from '../../../domain/mood/tags';
import type { StackParamList } from '../../../navigation/routes';
import type { Store } from '../../../state/store';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { createEmptyMoodDraft, hasMoodChanges, toMoodDraft, type MoodDraft } from './moodDraft';
import { createMoodFormSchema, type MoodFormOutput, type MoodFormValues } from './moodForm';

type RouteParams = StackParamList['MoodEntry'];

interface InitialState {
  isNewEntry: boolean;
  /** The stored entry, or an empty one. Any difference from it is an unsaved change. */
  baseline: MoodDraft;
  defaultValues: MoodFormValues;
}

function getInitialState(store: Store, params: RouteParams): InitialState {
  const { journal, drafts, today } = store.getState();
  const entryId = params.moodEntryId ?? store.createId();
  const storedEntry = journal.moodEntries.find(({ id }) => id === entryId);
  const storedDraft = drafts
    .filter((draft) => draft.kind === 'moodEntry')
    .find(({ id }) => id === entryId);
  const isNewEntry = storedEntry === undefined;
  const baseline = isNewEntry
    ? createEmptyMoodDraft(entryId, params.date ?? today)
    : toMoodDraft(storedEntry);
  const { date, mood, tags, note } = storedDraft ?? baseline;
  return {
    isNewEntry,
    baseline,
    defaultValues: {
      date,
      mood: params.mood ?? mood,
      tags: { selectedTags: tags, typedText: '' },
      note,
    },
  };
}

interface MoodForm {
  form: UseFormReturn<MoodFormValues, unknown, MoodFormOutput>;
  baseline: MoodDraft;
  isNewEntry: boolean;
  usedTags: readonly string[];
  releaseDraft: () => void;
}

export type MoodFormControl = MoodForm['form']['control'];

/** Creates the form for the route's entry, and stores its unsaved changes as a draft. */
export function useMoodForm(params: RouteParams): MoodForm {
  const store = useStore();
  const today = useStoreState((state) => state.today);
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  const [{ isNewEntry, baseline, defaultValues }] = useState(() => getInitialState(store, params));
  // The edited entry is first, so that none of its tags is offered in a second spelling.
  const usedTags = useMemo(
    () => listDistinctTags([baseline, ...moodEntries]),
    [baseline, moodEntries],
  );

  // After a time zone change, a stored date can be later than today. That entry stays editable.
  const maximumDate = !isNewEntry && baseline.date > today ? baseline.date : today;
  const resolver = useMemo(
    () => zodResolver(createMoodFormSchema(maximumDate, usedTags)),
    [maximumDate, usedTags],
  );
  const form = useForm({ defaultValues, resolver, mode: 'onChange' });

  const [date, mood, tags, note] = useWatch({
    control: form.control,
    name: ['date', 'mood', 'tags', 'note'],
  });
  const draft = useMemo(
    () => ({ ...baseline, date, mood, tags: resolveTags(tags, usedTags), note }),
    [baseline, date, mood, tags, note, usedTags],
  );
  const { releaseDraft } = useUnsavedDraft(draft, hasMoodChanges(draft, baseline));

  return { form, baseline, isNewEntry, usedTags, releaseDraft };
}
