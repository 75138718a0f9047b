import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen permits an `ArrayBuffer` only as a synchronous result, so loading takes two calls. */
export interface Spec extends TurboModule {
  /** Reads the asset off the JS thread. Resolves to a handle, or null when there is no such asset. */
  load(languageCode: string): Promise<number | null>;
  /** Hands the bytes over without a copy and invalidates `handle`. */
  takeBuffer(handle: number): ArrayBuffer;
}

export const NativeDictionary =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotDictionary');
