import type { Core } from '../core/core';
import type { PanelEditor } from '../editor/types';
import type { StoredState } from '../settings/stored-state';
import type { AiAccess } from './access';
import type { AiPreferences } from './preferences';
import type { Replacements } from './replacements';

/** What the four AI features share. */
export interface AiDependencies {
  core: Core;
  editor: PanelEditor;
  access: AiAccess;
  preferences: StoredState<AiPreferences>;
  replacements: Replacements;
}
