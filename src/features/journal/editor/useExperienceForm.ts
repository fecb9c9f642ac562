import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useScreenDraft, type DraftControls } from '../../../components/forms/draftHooks';
import {
  createEmptyDraft,
  createExperienceDraft,
  listDraftIngestions,
} from '../../../domain/journal/experienceDraft';
import { findExperience } from '../../../domain/journal/snapshot';
import { experienceDraftSchema, type ExperienceDraft } from '../../../domain/schemas/drafts';
import { experienceSchema, NO_INGESTION_MESSAGE } from '../../../domain/schemas/experience';
import { isSameValue } from '../../../lib/changedFields';
import type { StackParamList } from '../../../navigation/routes';
import { findDraft } from '../../../state/draftActions';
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

type RouteParams = StackParamList['ExperienceEditor'];

interface InitialState {
  /** Any difference from it is an unsaved change. */
  baseline: ExperienceDraft;
  defaultValues: ExperienceDraft;
}

function getInitialState(
  store: Store,
  { experienceId = store.createId(), date }: RouteParams,
): InitialState {
  const experience = findExperience(store.getState().journal, experienceId)?.record;
  const baseline =
    experience === undefined
      ? { ...createEmptyDraft(experienceId), date }
      : createExperienceDraft(experience);
  return {
    baseline,
    defaultValues: { ...baseline, ...findDraft(store, 'experience', experienceId) },
  };
}

export interface ExperienceForm extends DraftControls {
  form: UseFormReturn<ExperienceDraft>;
  draft: ExperienceDraft;
}

/** Starts from the stored draft with `experienceId`, else from that experience, else empty. */
export function useExperienceForm(params: RouteParams): ExperienceForm {
  const store = useStore();
  const [{ baseline, defaultValues }] = useState(() => getInitialState(store, params));
  const [schema] = useState(() => createExperienceFormSchema(store));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const draft = useWatch({ control: form.control, compute: (values) => values });
  const draftControls = useScreenDraft(draft, {
    hasChanges: !isSameValue(draft, baseline),
    isSubmitting: form.formState.isSubmitting,
  });
  return { form, draft, ...draftControls };
}
