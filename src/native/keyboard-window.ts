import type {
  FeedbackService,
  KeyboardWindowService,
} from '../services/keyboard-window';
import { createNativeStore } from './native-store';
import { NativeFeedback } from './specs/NativeFeedback';
import { NativeKeyboardWindow } from './specs/NativeKeyboardWindow';

export function createKeyboardWindowService(): KeyboardWindowService {
  return {
    state: createNativeStore(
      () => NativeKeyboardWindow.getState(),
      listener => NativeKeyboardWindow.onStateChange(listener),
    ),
    setHeight: height => NativeKeyboardWindow.setHeight(height),
    setBackgroundColor: color => NativeKeyboardWindow.setBackgroundColor(color),
    switchToNextKeyboard: () => NativeKeyboardWindow.switchToNextKeyboard(),
    openCompanion: () => NativeKeyboardWindow.openCompanion(),
  };
}

export function createFeedbackService(): FeedbackService {
  return {
    vibrate: strength => NativeFeedback.vibrate(strength),
    playSound: (sound, volume) => NativeFeedback.playSound(sound, volume),
  };
}
