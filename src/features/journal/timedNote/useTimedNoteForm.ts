import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getInitialTime } from '../../../domain/ingestion/initialTime';
import type { Experience } from '../../../domain/schemas/experience';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { useServices } from '../../../services/ServicesContext';
import { useStoreState } from '../../../state/StoreContext';
import {
  createTimedNoteFormSchema,
  type TimedNoteFields,
  type TimedNoteFormValues,
} from './timedNoteForm';

export function useTimedNoteForm(
  experience: Experience,
  note: TimedNote | undefined,
): UseFormReturn<TimedNoteFormValues, unknown, TimedNoteFields> {
  const { clock } = useServices();
  const journal = useStoreState((state) => state.journal);
  const timeZone = useStoreState((state) => state.timeZone);
  const [defaultValues] = useState<TimedNoteFormValues>(() => ({
    text: note?.text ?? '',
    intensity: note?.intensity ?? null,
    time:
      note === undefined
        ? getInitialTime(journal, { experience }, { nowMs: clock.getNowMs(), timeZone })
        : { kind: 'dateTime', time: note.time },
  }));
  return useForm<TimedNoteFormValues, unknown, TimedNoteFields>({
    defaultValues,
    // The schema is created for each validation, so "Now" is the time of saving.
    resolver: (...args) =>
      zodResolver(createTimedNoteFormSchema(clock.getNowMs(), timeZone))(...args),
  });
}
