import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useScreenDraft } from '../../../components/forms/draftHooks';
import { listDistinctTags, resolveTags } from '../../../domain/mood/tags';
import type { MoodDraft } from '../../../domain/schemas/drafts';
import type { MoodEntry } from '../../../domain/schemas/moodEntry';
import type { LocalDate } from '../../../domain/time/localDate';
import type { StackParamList } from '../../../navigation/routes';
import { findDraft } from '../../../state/draftActions';
import type { Store } from '../../../state/store';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { createMoodDraft, hasMoodChanges, moveNewDraft, toMoodDraft } from './moodDraft';
import { createMoodFormSchema, type MoodFormOutput, type MoodFormValues } from './moodForm';

type RouteParams = StackParamList['MoodEntry'];

interface InitialState {
  /** The stored entry as the form opened it. Undefined for a new entry. */
  original: MoodEntry | undefined;
  /** Any difference from it is an unsaved change. */
  baseline: MoodDraft;
  defaultValues: MoodFormValues;
}

function toFormValues({ kind, id, tags, ...fields }: MoodDraft): MoodFormValues {
  return { ...fields, tags: { selectedTags: tags, typedText: '' } };
}

function getInitialState(store: Store, params: RouteParams): InitialState {
  const { journal, today } = store.getState();
  const entryId = params.moodEntryId ?? store.createId();
  const original = journal.moodEntries.find(({ id }) => id === entryId);
  const baseline =
    original === undefined
      ? createMoodDraft(journal.moodEntries, entryId, params.date ?? today)
      : toMoodDraft(original);
  const draft = findDraft(store, 'moodEntry', entryId) ?? baseline;
  const defaultValues = toFormValues({ ...draft, mood: params.mood ?? draft.mood });
  return { original, baseline, defaultValues };
}

interface MoodForm extends Pick<InitialState, 'original'> {
  form: UseFormReturn<MoodFormValues, unknown, MoodFormOutput>;
  draft: MoodDraft;
  usedTags: readonly string[];
  changeDate: (date: LocalDate) => void;
  releaseDraft: () => void;
}

export type MoodFormControl = MoodForm['form']['control'];

/** Creates the form for the route's entry, and stores its unsaved changes as a draft. */
export function useMoodForm(params: RouteParams): MoodForm {
  const store = useStore();
  const today = useStoreState((state) => state.today);
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  const [{ original, baseline, defaultValues }] = useState(() => getInitialState(store, params));
  // The edited entry is first, so that none of its tags is offered in a second spelling.
  const usedTags = useMemo(
    () => listDistinctTags([baseline, ...moodEntries]),
    [baseline, moodEntries],
  );

  // After a time zone change, a stored date can be later than today. That entry stays editable.
  const maximumDate = original !== undefined && original.date > today ? original.date : today;
  const resolver = useMemo(
    () => zodResolver(createMoodFormSchema(maximumDate, usedTags)),
    [maximumDate, usedTags],
  );
  const form = useForm({ defaultValues, resolver, mode: 'onChange' });

  const values = useWatch({ control: form.control, compute: (current: MoodFormValues) => current });
  const draft = { ...baseline, ...values, tags: resolveTags(values.tags, usedTags) };
  const { releaseDraft } = useScreenDraft(draft, {
    hasChanges: hasMoodChanges(draft, baseline),
    isSubmitting: form.formState.isSubmitting,
  });

  function changeDate(date: LocalDate): void {
    if (original === undefined) {
      form.setValues(toFormValues(moveNewDraft(moodEntries, draft, date)));
    }
    form.setValue('date', date, { shouldValidate: true });
  }

  return { form, draft, original, usedTags, changeDate, releaseDraft };
}
