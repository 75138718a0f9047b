import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  vibrate(strength: number): void;
  playSound(sound: string, volume: number): void;
}

export const NativeFeedback =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotFeedback');
