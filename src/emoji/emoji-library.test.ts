import { setImmediate } from 'node:timers/promises';
import { createTestPhone } from '../../dev/testing/test-phone';
import {
  getVariant,
  loadEmojiLibrary,
  MAX_RECENT_EMOJI_COUNT,
} from './emoji-library';

async function openLibrary({ fieldType, ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  phone.focusField({ type: fieldType });
  const library = await loadEmojiLibrary(phone.services);
  const findEmoji = text => library.emojis.find(emoji => emoji.text === text);
  return {
    phone,
    library,
    findEmoji,
    recordUse: (text, variant = text) =>
      library.recordUse(findEmoji(text), variant),
    listRecentTexts: () => library.listRecent().map(emoji => emoji.text),
    getVariantOf: text =>
      getVariant(findEmoji(text), library.usage.getState().variants),
  };
}

test('hides an emoji that the phone cannot draw', async () => {
  const { findEmoji } = await openLibrary({
    canDrawGlyph: text => text !== '🫠',
  });

  expect(findEmoji('🫠')).toBeUndefined();
});

test('hides skin tones that the phone cannot draw', async () => {
  const { findEmoji } = await openLibrary({
    canDrawGlyph: text => text !== '🤝🏻',
  });

  expect(findEmoji('🤝').skinTones).toEqual([]);
});

test('lists each recent emoji once, the last used first', async () => {
  const { recordUse, listRecentTexts } = await openLibrary();

  recordUse('🍕');
  recordUse('👍');
  recordUse('🍕');

  expect(listRecentTexts()).toEqual(['🍕', '👍']);
});

test('bounds the recent list', async () => {
  const { library } = await openLibrary();

  library.emojis
    .slice(0, 100)
    .forEach(emoji => library.recordUse(emoji, emoji.text));

  expect(library.listRecent()).toHaveLength(MAX_RECENT_EMOJI_COUNT);
});

test('remembers a skin tone after a restart', async () => {
  const { phone, recordUse } = await openLibrary();
  recordUse('👍', '👍🏽');
  await setImmediate();

  const { getVariantOf } = await openLibrary({ files: phone.files });

  expect(getVariantOf('👍')).toBe('👍🏽');
});

test('forgets a skin tone when the plain emoji is chosen', async () => {
  const { recordUse, getVariantOf } = await openLibrary();
  recordUse('👍', '👍🏽');

  recordUse('👍');

  expect(getVariantOf('👍')).toBe('👍');
});

test.each(['password', 'incognito'])(
  'records nothing in a %s field',
  async fieldType => {
    const { library, recordUse } = await openLibrary({ fieldType });

    recordUse('👍', '👍🏽');

    expect(library.usage.getState()).toEqual({ recent: [], variants: {} });
  },
);
