import { readFileSync } from 'node:fs';
import { splitSearchWords } from '../../src/emoji/search-words';
import type { CategoryId, EmojiLocale } from '../../src/emoji/types';
import { ADDED_WORDS, REMOVED_WORDS } from './english-words';

/** The fields of an Emojibase entry that the keyboard uses. */
interface SourceEmoji {
  emoji: string;
  hexcode: string;
  label: string;
  version: number;
  group?: number;
  order?: number;
  tags?: string[];
  skins?: SourceEmoji[];
  tone?: number | number[];
}

type ShortcodesDataset = Record<string, string | string[]>;

/** Emojibase's group numbers. Group 2 holds components such as bare skin tones. */
const CATEGORY_BY_GROUP: Record<number, CategoryId> = {
  0: 'smileys',
  1: 'people',
  3: 'nature',
  4: 'food',
  5: 'travel',
  6: 'activities',
  7: 'objects',
  8: 'symbols',
  9: 'flags',
};

/** Android 7.0, the oldest supported version, draws Emoji 3.0. */
const BASELINE_EMOJI_VERSION = 3;

const SINGLE_WORD = /^[\p{L}\p{M}]{2,}$/u;

function readDataset<Dataset>(path: string): Dataset {
  return JSON.parse(
    readFileSync(`node_modules/emojibase-data/${path}`, 'utf8'),
  );
}

function getCategoryId({ group }: SourceEmoji): CategoryId | undefined {
  return group === undefined ? undefined : CATEGORY_BY_GROUP[group];
}

/** The emoji that the keyboard shows, in Unicode's order. */
function readEmojis(language: string): SourceEmoji[] {
  return readDataset<SourceEmoji[]>(`${language}/data.json`)
    .filter(getCategoryId)
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0));
}

/** Emojibase appends U+FE0F to some characters that are emoji without it; Unicode does not. */
function getText({ emoji }: SourceEmoji): string {
  return emoji.replace(/^(\p{Emoji_Presentation})\uFE0F$/u, '$1');
}

/** Variants in which two people differ in tone are left out. */
function getSkinTones({ skins = [] }: SourceEmoji): string[] {
  return skins.filter(skin => typeof skin.tone === 'number').map(getText);
}

function isSuggestible(emoji: SourceEmoji): boolean {
  const categoryId = getCategoryId(emoji);
  return (
    emoji.version <= BASELINE_EMOJI_VERSION &&
    categoryId !== 'symbols' &&
    categoryId !== 'flags'
  );
}

/** One line for each emoji: text, category, name and skin tones, separated by tabs. */
export function buildCatalog(): string {
  return readEmojis('en')
    .map(emoji =>
      [
        getText(emoji),
        getCategoryId(emoji),
        emoji.label,
        ...getSkinTones(emoji),
      ].join('\t'),
    )
    .join('\n');
}

function buildSearchLine(name: string, keywords: readonly string[]): string {
  const nameWords = splitSearchWords(name);
  const otherWords = [...new Set(keywords.flatMap(splitSearchWords))].filter(
    word => !nameWords.includes(word),
  );
  return ['', ...nameWords, '|', ...otherWords, ''].join(' ');
}

export function buildLocale(language: string): EmojiLocale {
  const isEnglish = language === 'en';
  const emojis = readEmojis(language);
  const shortcodes = isEnglish
    ? readDataset<ShortcodesDataset>('en/shortcodes/github.json')
    : {};
  const addedWords = Object.entries(isEnglish ? ADDED_WORDS : {});
  const getShortcodes = (emoji: SourceEmoji) =>
    [shortcodes[emoji.hexcode] ?? []].flat();
  const getAddedWords = (emoji: SourceEmoji) =>
    addedWords
      .filter(([, text]) => text === getText(emoji))
      .map(([word]) => word);

  // A later source overrides an earlier one for the same word.
  const wordSources = [
    (emoji: SourceEmoji) => [emoji.label.toLowerCase()],
    getShortcodes,
    getAddedWords,
  ];
  const wordEntries = wordSources
    .flatMap(getWords =>
      emojis
        .filter(isSuggestible)
        .flatMap(emoji => getWords(emoji).map(word => [word, getText(emoji)])),
    )
    .filter(([word]) => SINGLE_WORD.test(word))
    .filter(([word]) => !(isEnglish && REMOVED_WORDS.includes(word)));

  return {
    emojiByWord: Object.fromEntries(wordEntries),
    searchIndex: emojis
      .map(emoji =>
        buildSearchLine(emoji.label, [
          ...(emoji.tags ?? []),
          ...getShortcodes(emoji),
          ...getAddedWords(emoji),
        ]),
      )
      .join('\n'),
  };
}
