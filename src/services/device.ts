import type { ReadonlyStore } from './store';

export interface DeviceService {
  appVersion: string;
  /** The phone's BCP 47 locales, most preferred first. */
  locales: readonly string[];
  isOnline: ReadonlyStore<boolean>;
  isScreenReaderEnabled: ReadonlyStore<boolean>;
  /** True while the companion app is in front with window focus. The keyboard does not count. */
  isCompanionFocused: ReadonlyStore<boolean>;
  /** Whether the phone's fonts draw each string as one glyph. */
  canDrawGlyphs(texts: readonly string[]): Promise<boolean[]>;
}

export interface InputMethodStatus {
  isEnabled: boolean;
  isSelected: boolean;
}

/** Keyglot's entry in the phone's keyboard settings. */
export interface InputMethodService {
  getStatus(): Promise<InputMethodStatus>;
  openSettings(): void;
  /** Opens the system's keyboard picker, from the companion or from the keyboard. */
  showPicker(): void;
}
