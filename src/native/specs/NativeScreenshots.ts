import { type TurboModule, TurboModuleRegistry } from 'react-native';

type Screenshot = { uri: string; mimeType: string; modifiedAt: number };

export interface Spec extends TurboModule {
  listNewest(folderUri: string, maxCount: number): Promise<Screenshot[] | null>;
}

export const NativeScreenshots =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotScreenshots');
