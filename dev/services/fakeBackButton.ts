import type { BackButtonService } from '../../src/services/services';

interface FakeBackButton extends BackButtonService {
  emitPress(): void;
  hasExitedApp(): boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const handlers = new Set<() => void>();
  let hasExitedApp = false;
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    exitApp() {
      hasExitedApp = true;
    },
    hasExitedApp: () => hasExitedApp,
    emitPress: () => [...handlers].at(-1)?.(),
  };
}
