import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { openStore, type Store } from '../state/store';
import { StoreProvider } from '../state/StoreContext';
import { NewerSchemaVersionError } from '../storage/readStoredData';
import { LoadingScreen, NewerVersionScreen, ReadFailureScreen } from './startupScreens';

type StartupState =
  { status: 'loading' | 'failed' | 'newerVersion' } | { status: 'ready'; store: Store };

async function runStartup(services: Services): Promise<StartupState> {
  // A temporary file that cannot be deleted must not keep the journal closed. Each launch retries.
  const [result] = await Promise.allSettled([
    openStore(services),
    services.files.deleteTemporaryFiles(),
  ]);
  if (result.status === 'fulfilled') {
    return { status: 'ready', store: result.value };
  }
  return { status: result.reason instanceof NewerSchemaVersionError ? 'newerVersion' : 'failed' };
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
      return <ReadFailureScreen onRetry={() => setStartup({ status: 'loading' })} />;
    case 'newerVersion':
      return <NewerVersionScreen />;
    case 'ready':
      return <StoreProvider store={startup.store}>{children}</StoreProvider>;
  }
}
