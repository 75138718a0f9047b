import { type ReactNode, useState } from 'react';
import { createAiModel } from '../../../ai/ai-model';
import { useKeyboard } from '../../keyboard-context';
import { AiContext } from './ai-context';

interface AiProviderProps {
  children: ReactNode;
}

export function AiProvider({ children }: AiProviderProps) {
  const { core, editor, activePanel } = useKeyboard();
  const [model] = useState(() =>
    createAiModel(core, editor, () => activePanel.setState(null)),
  );
  return <AiContext value={model}>{children}</AiContext>;
}
