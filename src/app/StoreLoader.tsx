import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StorageError } from '../lib/storageError';
import type { Services } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { openStore, type Store } from '../state/store';
import { StoreProvider } from '../state/StoreContext';
import { NewerSchemaVersionError } from '../storage/readStoredData';
import { LoadingScreen, NewerVersionScreen, StartupFailureScreen } from './startupScreens';

type StartupState =
  | { status: 'loading' | 'newerVersion' }
  | { status: 'failed'; isStorageFailure: boolean }
  | { status: 'ready'; store: Store };

/**
 * Android mounts App again when it recreates the activity. A second store would remove the records
 * that the first has written but not yet committed.
 */
const storesByServices = new WeakMap<Services, Promise<Store>>();

async function launchStore(services: Services): Promise<Store> {
  // A temporary file that cannot be deleted must not keep the journal closed. Each launch retries.
  const fileDeletion = Promise.allSettled([services.files.deleteTemporaryFiles()]);
  const [store] = await Promise.all([openStore(services), fileDeletion]);
  return store;
}

async function runStartup(services: Services): Promise<StartupState> {
  const pendingStore = storesByServices.get(services) ?? launchStore(services);
  storesByServices.set(services, pendingStore);
  try {
    const store = await pendingStore;
    // The forms of an earlier mount are gone.
    store.setState(({ drafts }) => ({ recoveredDraftIds: drafts.map(({ id }) => id) }));
    return { status: 'ready', store };
  } catch (error) {
    storesByServices.delete(services);
    if (error instanceof NewerSchemaVersionError) {
      return { status: 'newerVersion' };
    }
    const isStorageFailure = error instanceof StorageError;
    if (!isStorageFailure) {
      services.errorLog.recordError(error);
    }
    return { status: 'failed', isStorageFailure };
  }
}

/** Renders `children` once the whole journal has been read. */
export function StoreLoader({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loading') {
      void runStartup(services).then(setStartup);
    }
  }, [services, startup.status]);

  switch (startup.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <StartupFailureScreen
          isStorageFailure={startup.isStorageFailure}
          onRetry={() => setStartup({ status: 'loading' })}
        />
      );
    case 'newerVersion':
      return <NewerVersionScreen />;
    case 'ready':
      return <StoreProvider store={startup.store}>{children}</StoreProvider>;
  }
}
