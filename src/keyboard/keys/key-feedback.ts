import type { Core } from '../../core/core';
import type { KeySound } from '../../services/keyboard-window';
import type { KeyContent } from './key-types';

const KEY_SOUNDS: Partial<Record<KeyContent['kind'], KeySound>> = {
  space: 'space',
  backspace: 'delete',
  enter: 'enter',
};

export function playHaptic({ services, settings }: Core): void {
  const { haptics, hapticStrength } = settings.getState();
  if (haptics) {
    services.feedback.vibrate(hapticStrength);
  }
}

export function playKeyFeedback(core: Core, kind: KeyContent['kind']): void {
  playHaptic(core);
  const { sound, volume } = core.settings.getState();
  if (sound) {
    core.services.feedback.playSound(KEY_SOUNDS[kind] ?? 'standard', volume);
  }
}
