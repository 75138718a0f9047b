import { createContext, useContext } from 'react';
import type { KeyboardModel } from './keyboard-model';

export const KeyboardContext = createContext<KeyboardModel | null>(null);

export function useKeyboard(): KeyboardModel {
  const model = useContext(KeyboardContext);
  if (model === null) {
    throw new Error('useKeyboard requires a KeyboardRoot ancestor.');
  }
  return model;
}
