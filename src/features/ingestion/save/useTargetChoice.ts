import { useMemo, useState } from 'react';
import {
  findTargetExperience,
  getDefaultTarget,
  listTargetExperiences,
} from '../../../domain/ingestion/entryTarget';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { EntryTarget } from '../../../domain/schemas/entryTarget';
import { truncateText } from '../../../lib/text/transformText';
import { DAILY_LOG_TITLE, getExperienceTitle } from '../../../locale/experienceTitle';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import type { IngestionFormState } from '../useIngestionFormState';

const MAX_NAME_LENGTH = 18;

/** Where a `log` request saves to. */
export interface TargetChoice {
  target: EntryTarget;
  /** Short enough for a button. */
  targetName: string;
  /** Undefined unless `target` is a stored experience. */
  experience: DatedExperience | undefined;
  experienceOptions: DatedExperience[];
  /** Undefined while `target` is the default. */
  selectedTarget: EntryTarget | undefined;
  selectTarget: (target: EntryTarget) => void;
}

/** Until the request or the user names a target, it follows the entry's substance and time. */
export function useTargetChoice({ request, preview }: IngestionFormState): TargetChoice {
  const store = useStore();
  const formatter = useFormatter();
  // Read once, so that the experience that the sheet creates never becomes its target.
  const [journal] = useState(() => store.getState().journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const requestedTarget = request.mode === 'log' ? request.entryTarget : undefined;
  const [selectedTarget, selectTarget] = useState(requestedTarget);
  const timeMs = Date.parse(preview.time);
  const experienceOptions = useMemo(
    () => listTargetExperiences(journal, timeMs, nowMs, [requestedTarget, selectedTarget]),
    [journal, timeMs, nowMs, requestedTarget, selectedTarget],
  );

  // A recovered draft can name an experience that has been deleted or merged.
  const isSelectionStale =
    selectedTarget?.kind === 'experience' &&
    findTargetExperience(journal, selectedTarget) === undefined;
  const target =
    selectedTarget === undefined || isSelectionStale
      ? getDefaultTarget(journal, preview)
      : selectedTarget;
  const experience = findTargetExperience(journal, target);
  const kindName = target.kind === 'dailyLog' ? DAILY_LOG_TITLE : 'New experience';
  const targetName =
    experience === undefined
      ? kindName
      : truncateText(getExperienceTitle(experience, journal.catalog, formatter), MAX_NAME_LENGTH);
  return { target, targetName, experience, experienceOptions, selectedTarget, selectTarget };
}
