import { useKeyboard } from '../../keyboard-context';
import { useAi } from '../ai/ai-context';
import { useGate } from '../ai/use-gate';

/** Returns the Translate action, which opens the picker when their language is unknown. */
export function useTranslateReply(): () => void {
  const { activePanel } = useKeyboard();
  const { reply } = useAi();
  const { runIfOpen } = useGate('translate');
  return () =>
    runIfOpen(() => {
      reply.translate();
      if (reply.isAwaitingLanguage.getState()) {
        activePanel.setState('theirLanguage');
      }
    });
}
