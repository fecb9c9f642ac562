import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_JOURNAL, type JournalChange } from '../domain/journal/journal';
import { applyChange, type JournalSnapshot } from '../domain/journal/snapshot';
import { addMissingPreferences } from '../domain/substances/preferences';
import { toIsoInstant } from '../domain/time/localTime';
import type { ProgressListener } from '../lib/progress';
import { UserFacingError } from '../lib/userFacingError';
import { openRepository, type Repository } from '../storage/repository';
import { createIdGenerator } from './idGenerator';
import {
  createInitialState,
  readDeviceState,
  type StoreServices,
  type StoreState,
} from './storeState';

/** The actions in this directory are functions that take a `Store`. */
export interface Store extends StoreApi<StoreState> {
  /** Runs `runWrite` after all earlier writes have finished. */
  enqueueWrite<Result>(runWrite: (repository: Repository) => Promise<Result>): Promise<Result>;
  /**
   * Writes a change atomically, then publishes the new snapshot. `createChange` runs in the write
   * queue, so it receives the result of every earlier commit.
   */
  commitChange(
    createChange: (journal: JournalSnapshot) => JournalChange | Promise<JournalChange>,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** A write that is requested during the deletion rejects, since it can hold deleted content. */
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
  let deletionCount = 0;

  function enqueueWrite<Result>(
    runWrite: (repository: Repository) => Promise<Result>,
  ): Promise<Result> {
    const deletionCountAtRequest = deletionCount;
    return runInOrder(() => {
      if (deletionCount !== deletionCountAtRequest) {
        throw new UserFacingError('All data was deleted, including your latest change.');
      }
      return runWrite(repository);
    });
  }

  return {
    ...stateStore,

    enqueueWrite,

    commitChange: (createChange, onProgress) =>
      enqueueWrite(async () => {
        const { journal } = getState();
        const change = addMissingPreferences(
          await createChange(journal),
          journal.substancePreferences,
        );
        await repository.writeChange(change, onProgress);
        setState((state) => ({
          journal: applyChange(state.journal, change),
          drafts: change.drafts ?? state.drafts,
          unreadableRecordCount: repository.countUnreadableRecords(),
          ...readDeviceState(services, change.settings ?? state.journal.settings, state),
        }));
      }),

    deleteAllData: (onProgress) =>
      runInOrder(async () => {
        const deletedByteCount = await repository.deleteAllKeys();
        try {
          await repository.finishDeletion(deletedByteCount, onProgress);
        } catch (error) {
          throw new UserFacingError(
            'Your journal is deleted, but overwriting it failed. Deleting the app removes what’s left.',
            { cause: error },
          );
        } finally {
          deletionCount += 1;
          setState(
            createInitialState(
              { journal: EMPTY_JOURNAL, appLock: null, drafts: [], unreadableKeys: [] },
              services,
            ),
          );
        }
      }),

    refreshDeviceState: () =>
      setState((state) => readDeviceState(services, state.journal.settings, state)),

    createId: createIdGenerator(services.random),

    createTimestamp: () => toIsoInstant(services.clock.getNowMs(), getState().timeZone),
  };
}
