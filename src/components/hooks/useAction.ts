import { useCallback, useState } from 'react';

/** Tracks the progress and the failure of an asynchronous action. `run` never rejects. */
export function useAction() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const run = useCallback(async (action: () => Promise<unknown>) => {
    setIsBusy(true);
    setError(null);
    try {
      await action();
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      setIsBusy(false);
    }
  }, []);

  return { run, isBusy, error };
}
