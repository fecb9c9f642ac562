import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [--grep PATTERN]');
  process.exit(1);
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'e2e/preview', 'screens/', ...playwrightArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
