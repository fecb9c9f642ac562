import { useMemo, useState } from 'react';
import {
  findDefaultTargetExperience,
  listTargetExperiences,
} from '../../../domain/ingestion/targetExperience';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { resolveTimeMs } from '../../../domain/time/timeSelection';
import { useStore, useStoreState } from '../../../state/StoreContext';
import type { IngestionFormState } from '../useIngestionFormState';

/** The experience that a `log` request saves to. Null stands for a new one. */
export interface TargetExperience {
  experience: DatedExperience | null;
  options: DatedExperience[];
  /** Undefined while the target follows the entry's time. */
  selectedId: string | null | undefined;
  selectExperience: (experienceId: string | null) => void;
}

/** Until the request or the user names an experience, the target follows the entry's time. */
export function useTargetExperience({ request, values }: IngestionFormState): TargetExperience {
  const store = useStore();
  // Read once, so that the experience that the sheet creates never becomes its target.
  const [journal] = useState(() => store.getState().journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const requestedId = request.mode === 'log' ? request.experienceId : undefined;
  const [selectedId, selectExperience] = useState(requestedId);
  const timeMs = resolveTimeMs(values.time, nowMs);

  return useMemo(() => {
    const experienceId =
      selectedId === undefined
        ? findDefaultTargetExperience(journal, timeMs, nowMs)?.record.id
        : selectedId;
    const explicitExperienceIds = [requestedId, selectedId].filter((id) => typeof id === 'string');
    const options = listTargetExperiences(journal, timeMs, nowMs, explicitExperienceIds);
    const experience = options.find(({ record }) => record.id === experienceId) ?? null;
    return { experience, options, selectedId, selectExperience };
  }, [journal, nowMs, timeMs, requestedId, selectedId]);
}
