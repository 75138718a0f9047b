import type { DeviceService } from '../services/device';
import { CATALOG_TEXT } from './generated/catalog';
import type { CategoryId, Emoji } from './types';

export function parseCatalog(): Emoji[] {
  return CATALOG_TEXT.split('\n').map((line, index) => {
    const [text, categoryId, name, ...skinTones] = line.split('\t');
    return {
      text,
      name,
      categoryId: categoryId as CategoryId,
      skinTones,
      index,
    };
  });
}

/**
 * The emoji that the phone's fonts draw. An emoji's five skin tones always
 * enter Unicode together, so the first one stands for all.
 */
export async function loadDrawableEmojis(
  device: DeviceService,
): Promise<Emoji[]> {
  const emojis = parseCatalog();
  const texts = emojis.flatMap(({ text, skinTones }) =>
    skinTones.length > 0 ? [text, skinTones[0]] : text,
  );
  const results = await device.canDrawGlyphs(texts);
  const drawableTexts = new Set(texts.filter((_text, index) => results[index]));
  return emojis
    .filter(emoji => drawableTexts.has(emoji.text))
    .map(emoji =>
      emoji.skinTones.length === 0 || drawableTexts.has(emoji.skinTones[0])
        ? emoji
        : { ...emoji, skinTones: [] },
    );
}
