import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_JOURNAL, type JournalChange } from '../domain/journal/journal';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import { recordRevisions } from '../domain/revisions/recordRevisions';
import type { Experience } from '../domain/schemas/experience';
import { addMissingPreferences } from '../domain/substances/preferences';
import { replayRemovals } from '../domain/substances/replayRemovals';
import { toIsoInstant } from '../domain/time/localTime';
import type { ProgressListener } from '../lib/progress';
import { StorageError } from '../lib/storageError';
import { UserFacingError } from '../lib/userFacingError';
import { IndeterminateWriteError } from '../storage/checkedStorage';
import { openRepository, type Repository } from '../storage/repository';
import { createIdGenerator } from './idGenerator';
import {
  applyChangeToState,
  createInitialState,
  readDeviceState,
  toStoredState,
  type StoreServices,
  type StoreState,
} from './storeState';

const EMPTY_DATA = {
  journal: EMPTY_JOURNAL,
  appLock: null,
  drafts: [],
  pendingExportName: null,
  unreadableKeys: [],
};
const OVERWRITE_FAILURE_MESSAGE =
  'Your journal is deleted, but overwriting it failed. The app tries again when it starts.';

type Write<Result> = (repository: Repository) => Promise<Result>;

/** The actions in this directory are functions that take a `Store`. */
export interface Store extends StoreApi<StoreState> {
  /** Runs `runWrite` after all earlier writes have finished. */
  enqueueWrite<Result>(runWrite: Write<Result>): Promise<Result>;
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
  hasIngestion(ingestionId: string): boolean;
  refreshDeviceState(): void;
  createId(): string;
  /** Returns the current time in its stored form. */
  createTimestamp(): string;
}

export async function openStore(services: StoreServices): Promise<Store> {
  const opened = await openRepository(services.storage);
  const stateStore = createStore(() => createInitialState(opened.storedData, services));
  const { getState, setState } = stateStore;
  const runInOrder = pLimit(1);
  let deletionCount = 0;
  /** Null while the state can differ from storage. */
  let currentRepository: Repository | null = opened.repository;

  const generateId = createIdGenerator(services.random);
  /** The IDs from `createId` that no written ingestion has, so that they need no search. */
  const unusedIds = new Set<string>();

  function createId(): string {
    const id = generateId();
    unusedIds.add(id);
    return id;
  }

  function markIdsUsed(experiences: readonly Experience[] = []): void {
    for (const { ingestions } of experiences) {
      ingestions.forEach(({ id }) => unusedIds.delete(id));
    }
  }

  async function reloadStoredData(): Promise<Repository> {
    const { repository, storedData } = await openRepository(services.storage);
    setState(({ isLocked }) => ({
      ...toStoredState(storedData),
      isLocked: isLocked && storedData.appLock !== null,
    }));
    return repository;
  }

  async function runWithRepository<Result>(runWrite: Write<Result>): Promise<Result> {
    currentRepository ??= await reloadStoredData();
    try {
      return await runWrite(currentRepository);
    } catch (error) {
      if (error instanceof IndeterminateWriteError) {
        currentRepository = null;
      }
      throw error;
    }
  }

  function enqueueWrite<Result>(runWrite: Write<Result>): Promise<Result> {
    const deletionCountAtRequest = deletionCount;
    return runInOrder(() => {
      if (deletionCount !== deletionCountAtRequest) {
        throw new UserFacingError('All data was deleted, including your latest change.');
      }
      return runWithRepository(runWrite);
    });
  }

  async function eraseData(repository: Repository, onProgress?: ProgressListener): Promise<void> {
    await repository.commitErasure();
    try {
      await repository.finishErasure(onProgress);
    } catch (cause) {
      throw cause instanceof StorageError
        ? new UserFacingError(OVERWRITE_FAILURE_MESSAGE, { cause })
        : cause;
    } finally {
      deletionCount += 1;
      setState(createInitialState(EMPTY_DATA, services));
    }
  }

  return {
    ...stateStore,

    enqueueWrite,

    commitChange: (createChange, onProgress) =>
      enqueueWrite(async (repository) => {
        const { journal, substanceRemovals } = getState();
        const completeChange = addMissingPreferences(
          replayRemovals(await createChange(journal), journal, substanceRemovals),
          journal.substancePreferences,
        );
        const change = recordRevisions(completeChange, journal, createId);
        markIdsUsed(change.savedRecords?.experiences);
        await repository.writeChange(change, onProgress);
        setState((state) => ({
          ...applyChangeToState(state, change, services),
          unreadableRecordCount: repository.countUnreadableRecords(),
        }));
      }),

    deleteAllData: (onProgress) =>
      runInOrder(() => runWithRepository((repository) => eraseData(repository, onProgress))),

    hasIngestion: (ingestionId) =>
      !unusedIds.has(ingestionId) &&
      getState().journal.ingestions.some(({ record }) => record.id === ingestionId),

    refreshDeviceState: () =>
      setState((state) => readDeviceState(services, state.journal.settings, state)),

    createId,

    createTimestamp: () => toIsoInstant(services.clock.getNowMs(), getState().timeZone),
  };
}
