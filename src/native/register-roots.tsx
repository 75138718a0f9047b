import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createCore } from '../core/core';
import { KeyboardRoot } from '../keyboard/KeyboardRoot';
import type { Services } from '../services/services';

/**
 * Registers the roots that MainActivity and KeyglotInputMethodService start, on one core.
 * Metro inlines the imports above, so a root's modules are evaluated on its first render.
 */
export function registerRoots(services: Services): void {
  const core = createCore(services);

  function Companion() {
    return <App core={core} />;
  }

  function Keyboard() {
    return <KeyboardRoot core={core} />;
  }

  AppRegistry.registerComponent('Keyglot', () => Companion);
  AppRegistry.registerComponent('Keyboard', () => Keyboard);
}
