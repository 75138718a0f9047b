import type { Session } from '../api/types';
import type { SecretService } from '../services/storage';
import { createTaskQueue } from '../services/task-queue';

const FORMAT_VERSION = 1;

/** Keeps the session in the Keystore. Calls run in order, so a sign-out is never overwritten. */
export function createSessionStorage(secrets: SecretService) {
  const enqueue = createTaskQueue();

  return {
    /** Rejects while the Keystore is unavailable. */
    async readSession(): Promise<Session | null> {
      const json = await enqueue(() => secrets.getSecret('session'));
      return json === null ? null : JSON.parse(json).session;
    },

    writeSession(session: Session | null): Promise<void> {
      return enqueue(() =>
        session === null
          ? secrets.removeSecret('session')
          : secrets.setSecret(
              'session',
              JSON.stringify({ version: FORMAT_VERSION, session }),
            ),
      );
    },
  };
}
