import getPort from 'get-port';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import {
  DEFAULT_DATABASE_URL,
  manageDatabase,
  migrateAndSeed,
} from '../../dev/stack/python';
import { startStack } from '../../dev/stack/stack';

const OUTPUT_DIRECTORY = path.resolve('build/e2e');

function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname += `_e2e_${process.pid}`;
  return url.href;
}

/** Starts the whole stack on free ports and a new database. Returns the teardown. */
export default async function startTestStack() {
  const databaseUrl = getTestDatabaseUrl();
  const logPath = path.join(OUTPUT_DIRECTORY, 'stack.log');
  const viteOptions = `--config dev/vite.config.mts --logLevel error --outDir "${OUTPUT_DIRECTORY}/preview"`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  manageDatabase('create', databaseUrl);
  try {
    migrateAndSeed(databaseUrl);
    const stack = await startStack({
      databaseUrl,
      ports: {
        api: await getPort(),
        preview: await getPort(),
        httpFake: await getPort(),
        smtp: await getPort(),
        mailWeb: await getPort(),
      },
      appCommands: {
        preview: `vite build ${viteOptions} --emptyOutDir && vite preview ${viteOptions}`,
      },
      output: createWriteStream(logPath),
    });
    process.env.E2E_PREVIEW_URL = stack.previewUrl;
    process.env.E2E_DATABASE_URL = databaseUrl;
    process.env.E2E_LOG_PATH = logPath;
    return async () => {
      await stack.stop();
      manageDatabase('drop', databaseUrl);
    };
  } catch (error) {
    manageDatabase('drop', databaseUrl);
    throw new Error(`The test stack did not start; see ${logPath}.`, {
      cause: error,
    });
  }
}
