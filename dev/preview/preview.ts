import { createStore } from 'zustand/vanilla';
import type { Core } from '../../src/core/core';
import type { Phone } from '../stand-ins/phone';

export const SCREEN_SIZES = {
  phone: { width: 390, height: 820 },
  small: { width: 320, height: 640 },
  landscape: { width: 780, height: 360 },
  tablet: { width: 800, height: 900 },
};

export const STATUS_BAR_HEIGHT = 24;
export const NAVIGATION_BAR_HEIGHT = 20;

export type PhoneApp = 'chat' | 'fields' | 'companion';

export interface ChatMessage {
  direction: 'received' | 'sent';
  text?: string;
  imageUri?: string;
}

export interface PreviewState {
  frontApp: PhoneApp;
  screenSize: keyof typeof SCREEN_SIZES;
  fontScale: number;
  messages: ChatMessage[];
}

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    /** For the end-to-end tests and the browser console. */
    preview: Preview;
  }
}

/** Plays the operating system: which app is in front, and when the keyboard shows. */
export function createPreview(phone: Phone, core: Core) {
  const state = createStore<PreviewState>(() => ({
    frontApp: 'chat',
    screenSize: 'phone',
    fontScale: 1,
    messages: [{ direction: 'received', text: '¿A qué hora llegas?' }],
  }));

  function hideKeyboard(): void {
    phone.keyboardWindow.setState({ isVisible: false });
  }

  function leaveField(): void {
    hideKeyboard();
    phone.editor.bindField(null);
  }

  function syncPhone(): void {
    const { frontApp, screenSize } = state.getState();
    const { overlay, isKeyboardEnabled, isKeyboardSelected } =
      phone.system.getState();
    const screenHeight =
      SCREEN_SIZES[screenSize].height -
      STATUS_BAR_HEIGHT -
      NAVIGATION_BAR_HEIGHT;
    phone.isCompanionFocused.setState(
      frontApp === 'companion' && overlay === null,
    );
    if (screenHeight !== phone.keyboardWindow.getState().screenHeight) {
      phone.keyboardWindow.setState({ screenHeight });
    }
    if (
      !(isKeyboardEnabled && isKeyboardSelected) &&
      phone.editor.service.info.getState()
    ) {
      leaveField();
    }
  }

  function openApp(frontApp: PhoneApp): void {
    if (frontApp !== state.getState().frontApp) {
      leaveField();
      state.setState({ frontApp });
    }
  }

  state.subscribe(syncPhone);
  phone.system.subscribe(syncPhone);
  phone.isCompanionFocused.subscribe(
    isFocused => isFocused && openApp('companion'),
  );
  syncPhone();

  return {
    phone,
    core,
    state,
    openApp,
    hideKeyboard,
    leaveField,
    addMessage(message: ChatMessage): void {
      state.setState(({ messages }) => ({ messages: [...messages, message] }));
    },
  };
}
