import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { StartupError } from './startup-error';

export const DEFAULT_DATABASE_URL = 'postgresql:///keyglot';

export function getServerEnvironment(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    DJANGO_SETTINGS_MODULE: 'keyglot_dev.settings',
    PYTHONPATH: path.resolve('dev/server'),
  };
}

/** Runs Python in the server's environment. Returns its last error line, or null on success. */
function runPython(databaseUrl: string, args: string[]): string | null {
  const { error, status, stderr } = spawnSync(
    'uv',
    ['run', '--quiet', '--directory', 'server', 'python', ...args],
    {
      env: { ...process.env, ...getServerEnvironment(databaseUrl) },
      encoding: 'utf8',
    },
  );
  if (error) {
    throw new StartupError(
      'uv was not found on PATH. Install it: https://docs.astral.sh/uv/',
    );
  }
  return status === 0 ? null : stderr.trim().split('\n').at(-1)!;
}

export function manageDatabase(
  action: 'check' | 'create' | 'drop',
  databaseUrl: string,
): void {
  if (!/^postgres(ql)?:\/\/[^/]*\/\w/.test(databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL is not a PostgreSQL address. Use postgresql://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  const failure = runPython(databaseUrl, [
    '-m',
    'keyglot_dev.database',
    action,
  ]);
  if (failure !== null) {
    throw new StartupError(
      `Cannot use PostgreSQL. Start it, or set DATABASE_URL to a database that you own (${failure})`,
    );
  }
}

export function migrateAndSeed(databaseUrl: string): void {
  for (const args of [['migrate'], ['seed_accounts', '../dev/accounts.json']]) {
    const failure = runPython(databaseUrl, ['manage.py', ...args]);
    if (failure !== null) {
      throw new StartupError(`manage.py ${args[0]} failed: ${failure}`);
    }
  }
}
