import { useMemo, useState } from 'react';
import { findDefaultDestination, listDestinations } from '../../../domain/ingestion/destination';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { resolveTimeMs } from '../../../domain/time/timeSelection';
import { useStoreState } from '../../../state/StoreContext';
import type { IngestionEntry } from '../useIngestionEntry';

/** The experience that a `log` request saves to. Null stands for a new one. */
export interface Destination {
  experience: DatedExperience | null;
  options: DatedExperience[];
  selectExperience: (experienceId: string | null) => void;
}

/** Until the request or the user names an experience, the destination follows the entry's time. */
export function useDestination({ request, values }: IngestionEntry): Destination {
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const requestedId = request.mode === 'log' ? request.experienceId : undefined;
  const [selectedId, selectExperience] = useState<string | null | undefined>(requestedId);
  const timeMs = resolveTimeMs(values.time, nowMs);

  return useMemo(() => {
    const experienceId =
      selectedId === undefined
        ? findDefaultDestination(journal, timeMs, nowMs)?.record.id
        : selectedId;
    const namedIds = [requestedId, selectedId].filter((id) => typeof id === 'string');
    const options = listDestinations(journal, timeMs, nowMs, namedIds);
    const experience = options.find(({ record }) => record.id === experienceId) ?? null;
    return { experience, options, selectExperience };
  }, [journal, nowMs, timeMs, requestedId, selectedId]);
}
