import type { Settings } from '../domain/schemas/settings';
import type { Store } from './store';

export function updateSettings(store: Store, changedSettings: Partial<Settings>): Promise<void> {
  return store.commit(({ settings }) => ({ settings: { ...settings, ...changedSettings } }));
}

export function acceptDisclaimer(store: Store): Promise<void> {
  return updateSettings(store, {
    ageConfirmed: true,
    disclaimerAcceptedAt: store.createTimestamp(),
  });
}
