import type { ReadonlyStore } from './store';

export interface KeyboardWindowState {
  isVisible: boolean;
  /** True while the phone needs its PIN or biometrics, as in a notification reply on the lock screen. */
  isScreenLocked: boolean;
  /** Height in dp of the display area that the keyboard shares with the host app. */
  screenHeight: number;
}

/** The input method's window. System bar and cutout insets are added natively. */
export interface KeyboardWindowService {
  state: ReadonlyStore<KeyboardWindowState>;
  /** Sets the surface height in dp. The first call also reports that the surface mounted. */
  setHeight(height: number): void;
  /** `color` is `#RRGGBB`. It is stored natively and painted before the next first frame. */
  setBackgroundColor(color: string): void;
  /** Switches to the phone's next keyboard app. */
  switchToNextKeyboard(): void;
  /** Hides the keyboard and brings the companion app to the front. */
  openCompanion(): void;
}

export type HapticStrength = 1 | 2 | 3;

export type KeySound = 'standard' | 'space' | 'delete' | 'enter';

export interface FeedbackService {
  vibrate(strength: HapticStrength): void;
  /** `volume` is between 0 and 1. */
  playSound(sound: KeySound, volume: number): void;
}
