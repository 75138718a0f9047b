import { nativeModules } from '../../dev/testing/native-modules';
import { createScreenshotService } from './images';

const { RNDocumentPicker } = nativeModules;
const FOLDER_URI = 'content://documents/tree/Screenshots';

const createPickerError = code => Object.assign(new Error(code), { code });

test('returns the picked folder with a persisted grant', async () => {
  RNDocumentPicker.pickDirectory.mockResolvedValue({
    uri: FOLDER_URI,
    bookmarkStatus: 'success',
  });

  const folderUri = await createScreenshotService().pickFolder();

  expect(folderUri).toBe(FOLDER_URI);
  expect(RNDocumentPicker.pickDirectory).toHaveBeenCalledWith(
    expect.objectContaining({ requestLongTermAccess: true }),
  );
});

test('returns null when the user cancels the picker', async () => {
  RNDocumentPicker.pickDirectory.mockRejectedValue(
    createPickerError('OPERATION_CANCELED'),
  );

  await expect(createScreenshotService().pickFolder()).resolves.toBeNull();
});

test('rejects when the picker cannot open', async () => {
  RNDocumentPicker.pickDirectory.mockRejectedValue(
    createPickerError('NULL_PRESENTER'),
  );

  await expect(createScreenshotService().pickFolder()).rejects.toThrow(
    'NULL_PRESENTER',
  );
});

test('rejects when the grant would not survive a restart', async () => {
  RNDocumentPicker.pickDirectory.mockResolvedValue({
    uri: FOLDER_URI,
    bookmarkStatus: 'error',
    bookmarkError: 'denied',
  });

  await expect(createScreenshotService().pickFolder()).rejects.toThrow(
    'not persisted',
  );
});

test('releases a folder whose grant is already gone', async () => {
  RNDocumentPicker.releaseLongTermAccess.mockResolvedValue([
    { uri: FOLDER_URI, status: 'error', errorMessage: 'no grant' },
  ]);

  await createScreenshotService().releaseFolder(FOLDER_URI);

  expect(RNDocumentPicker.releaseLongTermAccess).toHaveBeenCalledWith([
    FOLDER_URI,
  ]);
});
