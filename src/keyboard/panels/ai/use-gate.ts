import { useStore } from 'zustand';
import type { Feature } from '../../../api/types';
import { useKeyboard } from '../../keyboard-context';
import { useAi } from './ai-context';
import { createFailureNotice } from './failure-notice';

/** The gate of `feature` for a button: why it is dimmed, and what a press does. */
export function useGate(feature: Feature) {
  const { core, notice, showNotice } = useKeyboard();
  const { access } = useAi();
  const reason = useStore(access.reasons, reasons => reasons[feature]);

  /** Shows the reason instead when the gate is closed, and continues if that reason was outdated. */
  async function runIfOpen(action: () => void): Promise<void> {
    if (reason === null) {
      showNotice(null);
      action();
      return;
    }
    const reasonNotice = createFailureNotice(core, reason);
    showNotice(reasonNotice);
    const freshReason = await access.recheckGate(feature);
    if (freshReason === reason || notice.getState() !== reasonNotice) {
      return;
    }
    showNotice(freshReason && createFailureNotice(core, freshReason));
    if (freshReason === null) {
      action();
    }
  }

  return { reason, runIfOpen };
}
