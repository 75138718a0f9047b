import { readFileSync } from 'node:fs';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { Account, Usage } from '../../src/api/types';
import { createCore } from '../../src/core/core';
import { createMemoryDisk } from '../stand-ins/disk';
import { createPhone, type PhoneOptions } from '../stand-ins/phone';
import { buildAccount, buildSession, buildUsage } from './api-fixtures';
import { bundledDictionaries, readSqlFiles } from './assets';
import { createScriptedApi } from './scripted-api';
import { createTestField, type TestFieldOptions } from './test-field';

export interface TestPhoneOptions
  extends Partial<
    Pick<PhoneOptions, 'locales' | 'dictionaries' | 'canDrawGlyph'>
  > {
  /** Another phone's `files`, to restart the app on its disk. */
  files?: Map<string, string>;
}

let sqlite: SqlJsStatic | undefined;

/** A simulated phone with a scripted server, on which the app has not started. */
export async function createTestPhone({
  files = new Map(),
  ...options
}: TestPhoneOptions = {}) {
  sqlite ??= await initSqlJs({
    wasmBinary: new Uint8Array(
      readFileSync('node_modules/sql.js/dist/sql-wasm.wasm'),
    ).buffer,
  });
  const api = createScriptedApi();
  const phone = createPhone({
    sqlite,
    sqlFiles: readSqlFiles(),
    disk: createMemoryDisk(files),
    network: api.network,
    dictionaries: bundledDictionaries,
    locales: ['en-US'],
    canDrawGlyph: () => true,
    ...options,
  });

  return {
    ...phone,
    api,
    files,

    /** Focuses a new host field and shows the keyboard. */
    focusField(fieldOptions: TestFieldOptions = {}) {
      const field = createTestField(phone.editor, fieldOptions);
      phone.editor.bindField(field);
      phone.keyboardWindow.setState({ isVisible: true });
      return field;
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Starts the app on a new test phone and waits for its settings and session. */
export async function startTestApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const core = createCore(phone.services);
  await Promise.all([
    core.settings.whenLoaded,
    core.languagePair.whenLoaded,
    core.account.whenLoaded,
  ]);

  /** Signs in a verified Pro user, or the one that the changes describe, and fetches the usage. */
  async function signIn(
    changes: { account?: Partial<Account>; usage?: Partial<Usage> } = {},
  ) {
    const account = buildAccount(changes.account);
    phone.api.respond('POST /auth/signin', { body: buildSession({ account }) });
    phone.api.respond('GET /account', { body: account });
    phone.api.respond('GET /usage', {
      body: buildUsage({ plan: account.plan, ...changes.usage }),
    });
    await core.account.signIn({
      email: account.email,
      password: 'test password',
    });
    await core.account.refresh();
  }

  return { phone, core, signIn };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
