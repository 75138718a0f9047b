import { createContext, type ReactNode, useContext } from 'react';
import { useStore } from 'zustand';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { Core } from './core';

const CoreContext = createContext<Core | null>(null);

interface CoreProviderProps {
  core: Core;
  children: ReactNode;
}

/** Gives a root its services, shared state and theme. */
export function CoreProvider({ core, children }: CoreProviderProps) {
  const themeName = useStore(core.settings, settings => settings.theme);
  return (
    <CoreContext value={core}>
      <ThemeProvider name={themeName} className="flex-1 bg-background">
        {children}
      </ThemeProvider>
    </CoreContext>
  );
}

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (core === null) {
    throw new Error('useCore requires a CoreProvider ancestor.');
  }
  return core;
}
