export const CATEGORY_IDS = [
  'smileys',
  'people',
  'nature',
  'food',
  'travel',
  'activities',
  'objects',
  'symbols',
  'flags',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export interface Emoji {
  text: string;
  /** The English name, which a screen reader announces. */
  name: string;
  categoryId: CategoryId;
  /** The five skin tones from light to dark, or none. */
  skinTones: readonly string[];
  /** Position in the whole catalog, and so the line in each locale's `searchIndex`. */
  index: number;
}

/** The generated data of one language. */
export interface EmojiLocale {
  /** Maps a lower-case word to an emoji that every supported Android version draws. */
  emojiByWord: Readonly<Record<string, string>>;
  /** One line for each catalog emoji: ` name words | other keywords `. */
  searchIndex: string;
}
