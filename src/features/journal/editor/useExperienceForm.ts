import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  createEmptyExperience,
  createExperienceDraft,
  listDraftIngestions,
} from '../../../domain/journal/experienceDraft';
import { findExperience } from '../../../domain/journal/snapshot';
import { experienceDraftSchema, type ExperienceDraft } from '../../../domain/schemas/drafts';
import { experienceSchema, NO_INGESTION_MESSAGE } from '../../../domain/schemas/experience';
import { findExperienceDraft } from '../../../state/draftActions';
import type { Store } from '../../../state/store';
import { useStore } from '../../../state/StoreContext';

function createExperienceFormSchema(store: Store): z.ZodType<ExperienceDraft, ExperienceDraft> {
  return experienceDraftSchema
    .extend(experienceSchema.pick({ title: true, notes: true }).shape)
    .refine((draft) => listDraftIngestions(store.getState().journal, draft).length > 0, {
      path: ['ingestions'],
      error: NO_INGESTION_MESSAGE,
    });
}

interface InitialState {
  initialDraft: ExperienceDraft;
  isNew: boolean;
  isRecovered: boolean;
}

function getInitialState(store: Store, experienceId: string = store.createId()): InitialState {
  const experience = findExperience(store.getState().journal, experienceId)?.record;
  const storedDraft = findExperienceDraft(store, experienceId);
  return {
    initialDraft:
      storedDraft ??
      createExperienceDraft(
        experience ?? createEmptyExperience(experienceId, store.createTimestamp()),
      ),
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
    resolver: zodResolver(createExperienceFormSchema(store)),
    mode: 'onChange',
  });
  const draft = useWatch({ control: form.control, compute: (values) => values });
  return { form, draft, isNew, hasChanges: form.formState.isDirty || isRecovered };
}
