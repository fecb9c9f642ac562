import { Linking } from 'react-native';
import type { ClockService, Services } from '../../src/services/services';
import { browserFiles } from '../services/browserFiles';
import { consoleErrorLog } from '../services/consoleErrorLog';
import { createFakeBackButton } from '../services/fakeBackButton';
import { createFakeLifecycle } from '../services/fakeLifecycle';
import { createFakeLocale, SETTINGS_BY_REGION } from '../services/fakeLocale';
import { createModalServices } from '../services/modals/modalServices';
import { webCryptoRandom } from '../services/webCryptoRandom';
import { openPreviewStorage } from './previewStorage';

const browserClock: ClockService = {
  getNowMs: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** A hidden page stands in for the background, and the Escape key for Android Back in a sheet. */
export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const lifecycle = createFakeLifecycle(browserClock);
  document.addEventListener('visibilitychange', () =>
    lifecycle.emitState(document.hidden ? 'background' : 'foreground'),
  );

  const backButton = createFakeBackButton();
  document.addEventListener('keyup', (event) => {
    // On a phone, Back does not reach the app while a system dialog is open.
    if (event.key === 'Escape' && document.querySelector('[role="dialog"]') === null) {
      backButton.emitPress();
    }
  });

  return {
    ...createModalServices(),
    storage: await openPreviewStorage(query, browserClock),
    files: browserFiles,
    clock: browserClock,
    locale: createFakeLocale(SETTINGS_BY_REGION[query.get('region') ?? '']),
    links: { openUrl: (url) => Linking.openURL(url) },
    random: webCryptoRandom,
    lifecycle,
    backButton,
    errorLog: consoleErrorLog,
  };
}
