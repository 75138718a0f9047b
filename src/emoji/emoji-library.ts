import { isProtectedField } from '../editor/protected-field';
import type { Services } from '../services/services';
import type { ReadonlyStore } from '../services/store';
import { createStoredState } from '../settings/stored-state';
import { isString } from '../settings/validators';
import { loadDrawableEmojis } from './catalog';
import type { Emoji } from './types';

export const MAX_RECENT_EMOJI_COUNT = 32;

export interface EmojiUsage {
  /** Each emoji's text without a skin tone, the last used first. */
  recent: readonly string[];
  /** Maps an emoji's text to the variant that the user chose last. */
  variants: Readonly<Record<string, string>>;
}

/** The emoji that this phone draws, and how the user has used them. */
export interface EmojiLibrary {
  emojis: readonly Emoji[];
  usage: ReadonlyStore<EmojiUsage>;
  listRecent(): Emoji[];
  /** `variant` is `emoji.text` or one of its skin tones. Does nothing in a protected field. */
  recordUse(emoji: Emoji, variant: string): void;
}

/** The text to show and insert for `emoji`: its remembered skin tone, if it has one. */
export function getVariant(
  emoji: Emoji,
  variants: EmojiUsage['variants'],
): string {
  const variant = variants[emoji.text];
  return emoji.skinTones.includes(variant) ? variant : emoji.text;
}

export async function loadEmojiLibrary({
  device,
  editor,
  preferences,
}: Services): Promise<EmojiLibrary> {
  const usage = createStoredState<EmojiUsage>({
    preferences,
    key: 'emoji',
    defaults: { recent: [], variants: {} },
    validators: {
      recent: value => Array.isArray(value) && value.every(isString),
      variants: value => typeof value === 'object' && value !== null,
    },
  });
  const [emojis] = await Promise.all([
    loadDrawableEmojis(device),
    usage.whenLoaded,
  ]);
  const emojiByText = new Map(emojis.map(emoji => [emoji.text, emoji]));

  return {
    emojis,
    usage,
    listRecent: () =>
      usage.getState().recent.flatMap(text => emojiByText.get(text) ?? []),
    recordUse(emoji, variant) {
      const field = editor.info.getState();
      if (field === null || isProtectedField(field)) {
        return;
      }
      const { recent, variants } = usage.getState();
      const otherRecent = recent.filter(text => text !== emoji.text);
      usage.update({
        recent: [emoji.text, ...otherRecent].slice(0, MAX_RECENT_EMOJI_COUNT),
        variants:
          variant === getVariant(emoji, variants)
            ? variants
            : { ...variants, [emoji.text]: variant },
      });
    },
  };
}
