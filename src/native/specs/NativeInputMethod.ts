import { type TurboModule, TurboModuleRegistry } from 'react-native';

type Status = { isEnabled: boolean; isSelected: boolean };

export interface Spec extends TurboModule {
  getStatus(): Promise<Status>;
  openSettings(): void;
  showPicker(): void;
}

export const NativeInputMethod =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotInputMethod');
