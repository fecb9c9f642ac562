import { defineConfig } from '@playwright/test';
import which from 'which';
import { TIME_ZONE } from '../../test/builders';

const port = process.env.PREVIEW_PORT ?? '5199';

/** `mode` is `development` or `production`. */
export function createWebServer(mode) {
  const viteOptions = `--config dev/vite.config.mts --mode ${mode} --logLevel error`;
  return {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: '../..',
    env: { NODE_ENV: mode },
    url: `http://localhost:${port}`,
    timeout: 300_000,
  };
}

export default defineConfig({
  outputDir: '../../build/playwright',
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY === undefined ? 1 : 2,
    hasLargeText: process.env.LARGE_TEXT === 'true',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    // The server would compress the bundle again for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    launchOptions: {
      // The full browser builds a window's interface for each test, even when it is headless.
      executablePath:
        which.sync('chromium-headless-shell', { nothrow: true }) ?? which.sync('chromium'),
      // Software GL is slow, and phones draw text without hinting.
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  // One bundle loads several times faster than the dev server's modules. The development mode
  // keeps React's warnings, which fail a test.
  webServer: createWebServer('development'),
});
