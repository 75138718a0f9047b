import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../../../core/CoreProvider';
import type { InputMethodStatus } from '../../../services/device';
import { createStoredState } from '../../../settings/stored-state';
import { isBoolean } from '../../../settings/validators';

export const SETUP_STEPS = ['enable', 'select', 'try'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export type SetupProgress = Record<SetupStep, boolean>;

/** Reads the system's status again whenever the window regains focus, as after the picker closes. */
function useInputMethodStatus(): InputMethodStatus | null {
  const { device, inputMethod } = useCore().services;
  const isFocused = useStore(device.isCompanionFocused);
  const [status, setStatus] = useState<InputMethodStatus | null>(null);

  useEffect(() => {
    inputMethod
      .getStatus()
      .then(setStatus, () =>
        setStatus({ isEnabled: false, isSelected: false }),
      );
  }, [inputMethod, isFocused]);

  return status;
}

/** `progress` is null until the system has answered. */
export function useSetupProgress() {
  const { preferences } = useCore().services;
  const status = useInputMethodStatus();
  const [storedSetup] = useState(() =>
    createStoredState({
      preferences,
      key: 'setup',
      defaults: { hasTyped: false },
      validators: { hasTyped: isBoolean },
    }),
  );
  const hasTyped = useStore(storedSetup, state => state.hasTyped);
  const progress: SetupProgress | null = status && {
    enable: status.isEnabled,
    select: status.isSelected,
    try: status.isSelected && hasTyped,
  };

  return {
    progress,
    /** Typing with another keyboard does not count. */
    recordTyping() {
      if (status?.isSelected && !hasTyped) {
        storedSetup.update({ hasTyped: true });
      }
    },
  };
}
