import { createSampleImage } from '../../dev/stand-ins/images';
import { createTestPhone } from '../../dev/testing/test-phone';
import { acceptsMimeType, pasteImage } from './paste-image';

const SCREENSHOT = {
  kind: 'screenshot',
  uri: createSampleImage(10),
  mimeType: 'image/png',
};

async function createPhoneWithField(contentMimeTypes) {
  const phone = await createTestPhone();
  await phone.services.screenshots.pickFolder();
  return { phone, field: phone.focusField({ contentMimeTypes }) };
}

test.each([
  [['image/*'], true],
  [['*/*'], true],
  [['image/gif', 'IMAGE/PNG'], true],
  [['image/gif'], false],
  [['video/*'], false],
  [[], false],
])('a field with types %j accepts a PNG: %s', (contentMimeTypes, expected) => {
  expect(acceptsMimeType({ contentMimeTypes }, 'image/png')).toBe(expected);
});

test('gives the image to a host that accepts its type', async () => {
  const { phone, field } = await createPhoneWithField(['image/*']);

  const result = await pasteImage(phone.services, SCREENSHOT);

  expect([result, field.images]).toEqual(['committed', [SCREENSHOT.uri]]);
});

test('gives nothing to a host that accepts other types only', async () => {
  const { phone, field } = await createPhoneWithField(['image/gif']);

  const result = await pasteImage(phone.services, SCREENSHOT);

  expect([result, field.images]).toEqual(['rejected', []]);
});

test('reports a screenshot as unreadable after access is revoked', async () => {
  const { phone } = await createPhoneWithField(['image/*']);
  phone.images.revokeFolderAccess();

  expect(await pasteImage(phone.services, SCREENSHOT)).toBe('unreadable');
});
