import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  readonly onCompanionFocusChange: CodegenTypes.EventEmitter<boolean>;
  isCompanionFocused(): boolean;
  getAppVersion(): string;
  getApiBaseUrl(): string;
  getLocales(): string[];
  canDrawGlyphs(texts: ReadonlyArray<string>): Promise<boolean[]>;
}

export const NativeDevice =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotDevice');
