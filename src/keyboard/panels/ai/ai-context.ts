import { createContext, useContext } from 'react';
import type { AiModel } from '../../../ai/ai-model';

export const AiContext = createContext<AiModel | null>(null);

export function useAi(): AiModel {
  const model = useContext(AiContext);
  if (model === null) {
    throw new Error('useAi requires a KeyboardRoot ancestor.');
  }
  return model;
}
