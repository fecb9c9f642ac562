import type { ClockService, LifecycleService, LifecycleState } from '../../src/services/services';

interface FakeLifecycle extends LifecycleService {
  emitState(state: LifecycleState): void;
}

export function createFakeLifecycle(clock: ClockService): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState, changedAtMs: number) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState: (state) => listeners.forEach((listener) => listener(state, clock.getNowMs())),
  };
}
