/** An encrypted copy in the app's storage, or a document in the granted Screenshots folder. */
export type ImageSource =
  | { kind: 'stored'; fileName: string; mimeType: string }
  | { kind: 'screenshot'; uri: string; mimeType: string };

export interface StoredImage {
  fileName: string;
  /** Keyed hash of the image's bytes. */
  fingerprint: string;
}

/** Stored images use the key given to `CipherService.setKey`. */
export interface ImageService {
  /** Copies and encrypts a clipboard image. Null when it is unreadable or over `maxByteCount`. */
  storeImage(uri: string, maxByteCount: number): Promise<StoredImage | null>;
  /** Deletes every stored image except `fileNames`. The originals are never touched. */
  retainImages(fileNames: readonly string[]): Promise<void>;
  /** A `data:` URI at most `maxSize` pixels on each side. Null when the image is unreadable. */
  loadThumbnail(source: ImageSource, maxSize: number): Promise<string | null>;
  /** Offers the image to the host through `commitContent`. */
  commitImage(
    editorId: number,
    source: ImageSource,
  ): Promise<'committed' | 'rejected' | 'unreadable'>;
}

export interface Screenshot {
  uri: string;
  mimeType: string;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface ScreenshotService {
  /** Opens the system picker and keeps the grant. Null when cancelled. Companion only. */
  pickFolder(): Promise<string | null>;
  releaseFolder(folderUri: string): Promise<void>;
  /** The newest images first. Null when access is gone. */
  listNewest(folderUri: string, maxCount: number): Promise<Screenshot[] | null>;
}
