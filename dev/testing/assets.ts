import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { DictionaryService } from '../../src/services/storage';

const ASSET_DIRECTORY = path.resolve('assets');

export function readSqlFiles(): Record<string, string> {
  const directory = path.join(ASSET_DIRECTORY, 'sql');
  const entries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.sql'))
    .map(name => [name, readFileSync(path.join(directory, name), 'utf8')]);
  return Object.fromEntries(entries);
}

export const bundledDictionaries: DictionaryService = {
  async load(languageCode) {
    const file = path.join(
      ASSET_DIRECTORY,
      'dictionaries',
      `${languageCode}.dict`,
    );
    return existsSync(file) ? new Uint8Array(readFileSync(file)).buffer : null;
  },
};
