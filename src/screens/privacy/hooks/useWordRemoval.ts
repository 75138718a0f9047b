import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { SnackbarContent } from '../../../components/Snackbar';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

const SNACKBAR_DURATION_MS = 8_000;

/** Removes a learned word, and describes the snackbar that offers Undo or reports a failure. */
export function useWordRemoval() {
  const { vocabulary, services } = useCore();
  const isScreenReaderEnabled = useStore(services.device.isScreenReaderEnabled);
  const [snackbar, setSnackbar] = useState<SnackbarContent | null>(null);
  const dismissSnackbar = useCallback(() => setSnackbar(null), []);

  // A screen reader needs longer to reach Undo, so the snackbar then stays until it is closed.
  useEffect(() => {
    if (snackbar === null || isScreenReaderEnabled) {
      return undefined;
    }
    const timer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, isScreenReaderEnabled, dismissSnackbar]);

  const removeWord = useCallback(
    (term: string) => {
      async function runWithRetry(change: () => Promise<void>): Promise<void> {
        setSnackbar(null);
        try {
          await change();
        } catch {
          setSnackbar({
            message: t('words.changeFailed'),
            action: {
              label: t('common.retry'),
              onPress: () => runWithRetry(change),
            },
          });
        }
      }

      return runWithRetry(async () => {
        const restoreWord = await vocabulary.forgetWord(term);
        setSnackbar({
          message: t('words.deleted', { term }),
          action: {
            label: t('common.undo'),
            onPress: () => runWithRetry(restoreWord),
          },
        });
      });
    },
    [vocabulary],
  );

  return { removeWord, snackbar, dismissSnackbar };
}
