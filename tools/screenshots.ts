import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);

if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY [Playwright filter]');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  ['test', ...playwrightArguments, '--project=screenshots'],
  {
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
    },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
