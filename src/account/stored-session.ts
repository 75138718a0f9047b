import type { Session } from '../api/types';
import type { SecretService } from '../services/storage';

const FORMAT_VERSION = 1;

/** Keeps the session in the Keystore. Calls run in order, so a sign-out is never overwritten. */
export function createSessionStorage(secrets: SecretService) {
  let lastWrite: Promise<unknown> = Promise.resolve();

  return {
    /** Rejects while the Keystore is unavailable. */
    async readSession(): Promise<Session | null> {
      await lastWrite;
      const json = await secrets.getSecret('session');
      return json === null ? null : JSON.parse(json).session;
    },

    writeSession(session: Session | null): Promise<void> {
      const write = lastWrite.then(() =>
        session === null
          ? secrets.removeSecret('session')
          : secrets.setSecret(
              'session',
              JSON.stringify({ version: FORMAT_VERSION, session }),
            ),
      );
      lastWrite = write.catch(() => {});
      return write;
    },
  };
}
