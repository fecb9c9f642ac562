import { strToU8 } from 'fflate';
import { useState } from 'react';
import { seedStorage } from '../../dev/seedStorage';
import { createFakeClock } from '../../dev/services/fakeClock';
import { createFakeFiles } from '../../dev/services/fakeFiles';
import { createFakeLocale } from '../../dev/services/fakeLocale';
import { App } from '../../src/app/App';
import { Button } from '../../src/ui/controls/Button';
import { Column } from '../../src/ui/layout';
import { buildJournal, NOW, TIME_ZONE } from '../../test/builders';
import { SCENARIOS } from './scenarios';

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

/** Returns the native services, with stand-ins for the file picker, the clock and the locale. */
async function setUpScenario({ journal, fileText, isOffline, hasSystemTimeZone }, nativeServices) {
  const files = createFakeFiles();
  if (journal !== undefined) {
    await seedStorage(nativeServices.storage, buildJournal(journal));
  }
  if (fileText !== undefined) {
    files.queueFile({ name: 'history.json', bytes: strToU8(fileText) });
  }
  // The iOS simulator has no airplane mode.
  if (isOffline) {
    Object.assign(globalThis, {
      fetch: throwNetworkError,
      XMLHttpRequest: throwNetworkError,
      WebSocket: throwNetworkError,
    });
  }
  const clock = createFakeClock(NOW, TIME_ZONE);
  if (hasSystemTimeZone) {
    clock.getTimeZone = nativeServices.clock.getTimeZone;
  }
  return { ...nativeServices, files, clock, locale: createFakeLocale() };
}

/**
 * Lists the scenarios, and starts the real App in the one that a spec taps. Reading Detox's launch
 * arguments instead would add a native module to every build.
 */
export function ScenarioLauncher({ nativeServices }) {
  const [services, setServices] = useState(null);
  if (services !== null) {
    return <App services={services} />;
  }
  return (
    <Column isFlexible justify="center">
      {Object.entries(SCENARIOS).map(([name, scenario]) => (
        <Button
          key={name}
          label={name}
          variant="text"
          onPress={() => setUpScenario(scenario, nativeServices).then(setServices)}
        />
      ))}
    </Column>
  );
}
