import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_JOURNAL, type JournalChange } from '../domain/journal/journal';
import { applyChange, type JournalSnapshot } from '../domain/journal/snapshot';
import type { ProgressListener } from '../domain/progress';
import { addMissingPreferences } from '../domain/substances/preferences';
import { toIsoInstant } from '../domain/time/localTime';
import { openRepository, type Repository } from '../storage/repository';
import {
  createInitialState,
  readClock,
  readDeviceState,
  type StoreServices,
  type StoreState,
} from './storeState';

/** The actions in this directory are functions that take a `Store`. */
export interface Store extends StoreApi<StoreState> {
  /** Runs `write` after all earlier writes have finished. */
  enqueueWrite(write: (repository: Repository) => Promise<void>): Promise<void>;
  /**
   * Writes a change atomically, then publishes the new snapshot. `createChange` runs in the write
   * queue, so it receives the result of every earlier commit.
   */
  commit(
    createChange: (journal: JournalSnapshot) => JournalChange,
    onProgress?: ProgressListener,
  ): Promise<void>;
  deleteAllData(onProgress?: ProgressListener): Promise<void>;
  refreshDeviceState(): void;
  createId(): string;
  /** Returns the current time in its stored form. */
  createTimestamp(): string;
}

export async function openStore(services: StoreServices): Promise<Store> {
  const { repository, storedData } = await openRepository(services.storage);
  const stateStore = createStore(() => createInitialState(storedData, services));
  const { getState, setState } = stateStore;
  const runInOrder = pLimit(1);

  return {
    ...stateStore,

    enqueueWrite: (write) => runInOrder(write, repository),

    commit: (createChange, onProgress) =>
      runInOrder(async () => {
        const { journal } = getState();
        const change = addMissingPreferences(createChange(journal), journal.substancePreferences);
        await repository.writeChange(change, onProgress);
        setState((state) => ({
          journal: applyChange(state.journal, change),
          unreadableRecordCount: repository.countUnreadableRecords(),
          ...readClock(services, state.journal.timeZone),
        }));
      }),

    deleteAllData: (onProgress) =>
      runInOrder(async () => {
        const deletedByteCount = await repository.clear();
        try {
          await repository.finishClear(deletedByteCount, onProgress);
        } finally {
          setState(
            createInitialState(
              { journal: EMPTY_JOURNAL, appLock: null, drafts: [], unreadableKeys: [] },
              services,
            ),
          );
        }
      }),

    refreshDeviceState: () => setState((state) => readDeviceState(state, services)),

    createId: () => createUuid({ random: services.random.getBytes(16) }),

    createTimestamp: () => toIsoInstant(services.clock.getNowMs(), getState().journal.timeZone),
  };
}
