import { spawnSync } from 'node:child_process';
import path from 'node:path';

const LARGE_TEXT_OPTION = '--large-text';

const [outputDirectory, ...options] = process.argv.slice(2);
if (outputDirectory === undefined || outputDirectory.startsWith('-')) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [--large-text] [--grep PATTERN]');
  process.exit(1);
}

const playwrightOptions = options.filter((option) => option !== LARGE_TEXT_OPTION);
const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'e2e/preview', 'screens/', ...playwrightOptions],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
      LARGE_TEXT: String(options.includes(LARGE_TEXT_OPTION)),
    },
  },
);
process.exit(status ?? 1);
