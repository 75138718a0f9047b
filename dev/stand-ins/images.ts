import type {
  ImageService,
  ImageSource,
  Screenshot,
  ScreenshotService,
} from '../../src/services/images';
import type { CipherService } from '../../src/services/storage';
import { createDiskValue, type Disk } from './disk';
import type { HostEditor } from './host-editor';

const FOLDER_URI =
  'content://com.android.externalstorage.documents/tree/primary%3APictures%2FScreenshots';

/** A gradient picture as a `data:` URI; each `hue` gives another one. */
export function createSampleImage(hue: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="360"><linearGradient id="g" x2="1" y2="1"><stop stop-color="hsl(${hue},90%,70%)"/><stop offset="1" stop-color="hsl(${
    hue - 110
  },50%,40%)"/></linearGradient><rect width="360" height="360" fill="url(#g)"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** An image's `data:` URI stands in for its bytes. */
export function createImages(
  disk: Disk,
  cipher: CipherService,
  editor: HostEditor,
) {
  const files = createDiskValue<Record<string, string>>(disk, 'images', {});
  const isFolderGranted = createDiskValue(disk, 'isFolderGranted', false);
  const screenshots: Screenshot[] = [200, 140, 290].map((hue, index) => ({
    uri: createSampleImage(hue),
    mimeType: 'image/png',
    modifiedAt: Date.now() - (index + 1) * 3_600_000,
  }));

  async function readImage(source: ImageSource): Promise<string | null> {
    if (source.kind === 'screenshot') {
      return isFolderGranted.read() ? source.uri : null;
    }
    const [dataUri] = await cipher.decryptAll([
      files.read()[source.fileName] ?? '',
    ]);
    return dataUri;
  }

  const imageService: ImageService = {
    async storeImage(uri, maxByteCount) {
      if (!uri.startsWith('data:') || uri.length > maxByteCount) {
        return null;
      }
      const fileName = await cipher.generateUuid();
      const ciphertext = await cipher.encrypt(uri);
      files.write({ ...files.read(), [fileName]: ciphertext });
      return { fileName, fingerprint: await cipher.fingerprint(uri) };
    },
    async retainImages(fileNames) {
      const entries = Object.entries(files.read()).filter(([name]) =>
        fileNames.includes(name),
      );
      files.write(Object.fromEntries(entries));
    },
    loadThumbnail: readImage,
    async commitImage(editorId, source) {
      const dataUri = await readImage(source);
      const field = editor.getField(editorId);
      if (dataUri === null) {
        return 'unreadable';
      }
      if (!field?.contentMimeTypes?.length) {
        return 'rejected';
      }
      field.onImage?.(dataUri);
      return 'committed';
    },
  };

  const screenshotService: ScreenshotService = {
    async pickFolder() {
      isFolderGranted.write(true);
      return FOLDER_URI;
    },
    releaseFolder: async () => isFolderGranted.write(false),
    listNewest: async (_folderUri, maxCount) =>
      isFolderGranted.read() ? screenshots.slice(0, maxCount) : null,
  };

  return {
    imageService,
    screenshotService,
    listStoredFiles: () => Object.keys(files.read()),
    /** As when the user withdraws the grant outside Keyglot. */
    revokeFolderAccess: () => isFolderGranted.write(false),
  };
}
