import { type AiModel, createAiModel } from '../ai/ai-model';
import type { Core } from '../core/core';
import { createKeyboardModel, type KeyboardModel } from './keyboard-model';

interface RootModels {
  keyboard: KeyboardModel;
  ai: AiModel;
}

const modelsByCore = new WeakMap<Core, RootModels>();

function createRootModels(core: Core): RootModels {
  const keyboard = createKeyboardModel(core);
  const closePanel = () => keyboard.activePanel.setState(null);
  return { keyboard, ai: createAiModel(core, keyboard.editor, closePanel) };
}

/**
 * Returns the same models for every mount. They stay subscribed to `core` for
 * the life of the process, and Android remounts the root each time that the
 * user returns from another keyboard app.
 */
export function getRootModels(core: Core): RootModels {
  const models = modelsByCore.get(core) ?? createRootModels(core);
  modelsByCore.set(core, models);
  return models;
}
