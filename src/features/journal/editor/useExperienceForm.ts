import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { createExperience, toDraft } from '../../../domain/journal/experienceDraft';
import { findExperience } from '../../../domain/journal/snapshot';
import { experienceDraftSchema, type ExperienceDraft } from '../../../domain/schemas/drafts';
import { experienceSchema } from '../../../domain/schemas/experience';
import type { Store } from '../../../state/store';
import { useStore } from '../../../state/StoreContext';

const formSchema = experienceDraftSchema.extend(
  experienceSchema.pick({ title: true, notes: true, ingestions: true }).shape,
);

interface InitialState {
  initialDraft: ExperienceDraft;
  isNew: boolean;
  isRecovered: boolean;
}

function getInitialState(store: Store, experienceId: string = store.createId()): InitialState {
  const { journal, drafts } = store.getState();
  const experience = findExperience(journal, experienceId)?.record;
  const storedDraft = drafts
    .filter((draft) => draft.kind === 'experience')
    .find(({ id }) => id === experienceId);
  return {
    initialDraft:
      storedDraft ?? toDraft(experience ?? createExperience(experienceId, store.createTimestamp())),
    isNew: experience === undefined,
    isRecovered: storedDraft !== undefined,
  };
}

interface ExperienceForm {
  form: UseFormReturn<ExperienceDraft>;
  draft: ExperienceDraft;
  isNew: boolean;
  hasChanges: boolean;
}

/** Starts from the stored draft with `experienceId`, else from that experience, else empty. */
export function useExperienceForm(experienceId: string | undefined): ExperienceForm {
  const store = useStore();
  const [{ initialDraft, isNew, isRecovered }] = useState(() =>
    getInitialState(store, experienceId),
  );
  const form = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(formSchema),
    mode: 'onChange',
  });
  const draft = useWatch({ control: form.control, compute: (values) => values });
  return { form, draft, isNew, hasChanges: form.formState.isDirty || isRecovered };
}
