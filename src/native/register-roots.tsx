import { type ReactNode, useEffect, useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { type Core, createCore } from '../core/core';
import { KeyboardRoot } from '../keyboard/KeyboardRoot';
import type { Services } from '../services/services';
import { PALETTES } from '../theme/palettes';

interface SettingsGateProps {
  core: Core;
  children: ReactNode;
}

/** Leaves the window's own background on show, so that no frame or key uses the default settings. */
function SettingsGate({ core, children }: SettingsGateProps) {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    core.settings.whenLoaded.then(() => setIsLoaded(true));
  }, [core]);
  return isLoaded ? children : null;
}

/**
 * Registers the roots that MainActivity and KeyglotInputMethodService start, on one core.
 * Metro inlines the imports above, so a root's modules are evaluated on its first render.
 */
export function registerRoots(services: Services): void {
  const core = createCore(services);

  // The companion's window and navigation bar follow the theme, also while no keyboard is mounted.
  core.settings.subscribe(({ theme }) =>
    services.keyboardWindow.setBackgroundColor(PALETTES[theme].background),
  );

  function Companion() {
    return (
      <SettingsGate core={core}>
        <App core={core} />
      </SettingsGate>
    );
  }

  function Keyboard() {
    return (
      <SettingsGate core={core}>
        <KeyboardRoot core={core} />
      </SettingsGate>
    );
  }

  AppRegistry.registerComponent('Keyglot', () => Companion);
  AppRegistry.registerComponent('Keyboard', () => Keyboard);
}
