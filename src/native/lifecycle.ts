import { AppState, Platform } from 'react-native';
import type { LifecycleService } from '../services/services';
import { isFilePickerOpen } from './files/filePicker';

const FILE_PICKER_GRACE_PERIOD_MS = 60_000;

/**
 * Android reports `background` while the app's own file picker is open, and nothing more if the
 * user leaves from there. That event is deferred until the app returns: it is dropped within the
 * grace period, and delivered with its original time after it.
 */
export const lifecycle: LifecycleService = {
  subscribe(listener) {
    let background: { startMs: number; isDeferred: boolean } | null = null;

    function enterBackground(): void {
      const isDeferred = Platform.OS === 'android' && isFilePickerOpen();
      background = { startMs: Date.now(), isDeferred };
      if (!isDeferred) {
        listener('background', background.startMs);
      }
    }

    function leaveBackground(startMs: number, isDeferred: boolean): void {
      background = null;
      const nowMs = Date.now();
      if (isDeferred) {
        // A clock that was set back must not extend the grace period.
        if (nowMs >= startMs && nowMs - startMs < FILE_PICKER_GRACE_PERIOD_MS) {
          return;
        }
        listener('background', startMs);
      }
      listener('foreground', nowMs);
    }

    // iOS also reports `inactive`, for Control Center or a system prompt. It is not a transition.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && background === null) {
        enterBackground();
      } else if (appState === 'active' && background !== null) {
        leaveBackground(background.startMs, background.isDeferred);
      }
    });
    return () => subscription.remove();
  },
};
