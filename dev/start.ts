import getPort from 'get-port';
import { DEFAULT_PORTS } from './stack/ports';
import {
  DEFAULT_DATABASE_URL,
  manageDatabase,
  migrateAndSeed,
} from './stack/python';
import { startStack } from './stack/stack';
import { StartupError } from './stack/startup-error';

const METRO_PORT = 8081;

async function checkPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries({
    ...DEFAULT_PORTS,
    metro: METRO_PORT,
  })) {
    if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
      throw new StartupError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it.`,
      );
    }
  }
}

async function runDevelopmentStack(): Promise<number> {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await checkPortsAreFree();
  // A mistyped DATABASE_URL must not create a database.
  manageDatabase(
    databaseUrl === DEFAULT_DATABASE_URL ? 'create' : 'check',
    databaseUrl,
  );
  migrateAndSeed(databaseUrl);
  const stack = await startStack({
    databaseUrl,
    ports: DEFAULT_PORTS,
    modelUrl: process.env.AI_BASE_URL || undefined,
    appCommands: {
      metro: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
      preview: 'vite --config dev/vite.config.mts --logLevel warn',
    },
    output: process.stdout,
  });
  console.log(`\nKeyglot is running: ${stack.previewUrl} (Ctrl-C stops it)\n`);
  return stack.whenStopped;
}

runDevelopmentStack().then(
  exitCode => {
    process.exitCode = exitCode;
  },
  error => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  },
);
