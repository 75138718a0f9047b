import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** `fileName` is set for the kind `stored`, `uri` for the kind `screenshot`. */
type ImageSource = {
  kind: string;
  mimeType: string;
  fileName?: string;
  uri?: string;
};

type StoredImage = { fileName: string; fingerprint: string };

export interface Spec extends TurboModule {
  storeImage(uri: string, maxByteCount: number): Promise<StoredImage | null>;
  retainImages(fileNames: ReadonlyArray<string>): Promise<void>;
  loadThumbnail(source: ImageSource, maxSize: number): Promise<string | null>;
  commitImage(
    editorId: number,
    source: ImageSource,
  ): Promise<'committed' | 'rejected' | 'unreadable'>;
}

export const NativeImages =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotImages');
