import type { LayoutDefinition } from './layout-definition';

const CYRILLIC = { lettersLabel: 'АБВ', period: '. ? ! « » " - : @ …' };

export const CYRILLIC_LAYOUTS = {
  // The traditional phonetic layout.
  bg: {
    ...CYRILLIC,
    rows: ['я в е р т ъ у и о п ч', 'а с д ф г х й к л ш щ', 'з ь ц ж б н м ю'],
    alternates: { и: 'ѝ' },
    period: '. ? ! „ “ - : @ …',
  },
  ru: {
    ...CYRILLIC,
    rows: [
      'й ц у к е н г ш щ з х',
      'ф ы в а п р о л д ж э',
      'я ч с м и т ь б ю',
    ],
    alternates: { е: 'ё', ь: 'ъ' },
  },
  sr: {
    ...CYRILLIC,
    rows: ['љ њ е р т з у и о п ш', 'а с д ф г х ј к л ч ћ', 'џ ц в б н м ђ ж'],
    period: '. ? ! „ “ - : @ …',
  },
  uk: {
    ...CYRILLIC,
    rows: [
      'й ц у к е н г ш щ з х ї',
      "ф і в а п р о л д ж є '",
      'я ч с м и т ь б ю',
    ],
    alternates: { г: 'ґ', і: 'ї', "'": 'ʼ' },
  },
} satisfies Record<string, LayoutDefinition>;
