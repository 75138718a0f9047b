import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type WindowState = {
  isVisible: boolean;
  isScreenLocked: boolean;
  screenHeight: number;
};

export interface Spec extends TurboModule {
  readonly onStateChange: CodegenTypes.EventEmitter<WindowState>;
  getState(): WindowState;
  setHeight(height: number): void;
  setBackgroundColor(color: string): void;
  switchToNextKeyboard(): void;
  openCompanion(): void;
}

export const NativeKeyboardWindow = TurboModuleRegistry.getEnforcing<Spec>(
  'KeyglotKeyboardWindow',
);
