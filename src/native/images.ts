import {
  errorCodes,
  isErrorWithCode,
  pickDirectory,
  releaseLongTermAccess,
} from '@react-native-documents/picker';
import type { ImageService, ScreenshotService } from '../services/images';
import { NativeImages } from './specs/NativeImages';
import { NativeScreenshots } from './specs/NativeScreenshots';

export function createImageService(): ImageService {
  return {
    storeImage: (uri, maxByteCount) =>
      NativeImages.storeImage(uri, maxByteCount),
    retainImages: fileNames => NativeImages.retainImages(fileNames),
    loadThumbnail: (source, maxSize) =>
      NativeImages.loadThumbnail(source, maxSize),
    commitImage: (editorId, source) =>
      NativeImages.commitImage(editorId, source),
  };
}

async function pickFolder(): Promise<string | null> {
  try {
    const directory = await pickDirectory({ requestLongTermAccess: true });
    if (directory.bookmarkStatus === 'error') {
      throw new Error(
        `The directory grant was not persisted: ${directory.bookmarkError}`,
      );
    }
    return directory.uri;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createScreenshotService(): ScreenshotService {
  return {
    pickFolder,
    async releaseFolder(folderUri) {
      // An error status means that the grant is already gone, which is the intended state.
      await releaseLongTermAccess([folderUri]);
    },
    listNewest: (folderUri, maxCount) =>
      NativeScreenshots.listNewest(folderUri, maxCount),
  };
}
