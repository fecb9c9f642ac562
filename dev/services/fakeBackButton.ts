import type { BackButtonService } from '../../src/services/services';

interface FakeBackButton extends BackButtonService {
  emitPress(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const handlers = new Set<() => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitPress: () => [...handlers].at(-1)?.(),
  };
}
