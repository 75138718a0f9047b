import { telexComposer } from '../composers/telex';
import type { LayoutDefinition } from './layout-definition';

const QWERTY = ['q w e r t y u i o p', 'a s d f g h j k l', 'z x c v b n m'];
const QWERTZ = ['q w e r t z u i o p', 'a s d f g h j k l', 'y x c v b n m'];
const AZERTY = ['a z e r t y u i o p', 'q s d f g h j k l m', "w x c v b n '"];

/** Accented letters of names and loanwords, offered after a language's own. */
const COMMON_ALTERNATES: Record<string, string> = {
  a: 'á à â ä ã å æ',
  c: 'ç',
  e: 'é è ê ë',
  i: 'í ì î ï',
  n: 'ñ',
  o: 'ó ò ô ö õ ø œ',
  s: 'ß',
  u: 'ú ù û ü',
};

/** Appends `extraKeys[index]` to the right end of each row. */
function extendRows(rows: string[], extraKeys: string[]): string[] {
  return rows.map((row, index) => `${row} ${extraKeys[index] ?? ''}`.trim());
}

function defineLatinLayout(
  rows: string[],
  ownAlternates: Record<string, string> = {},
): LayoutDefinition {
  const keys = rows.join(' ').split(' ');
  const alternates = { ...ownAlternates };
  for (const [key, commonLetters] of Object.entries(COMMON_ALTERNATES)) {
    const letters = new Set([
      ...(ownAlternates[key]?.split(' ') ?? []),
      ...commonLetters.split(' ').filter(letter => !keys.includes(letter)),
    ]);
    if (letters.size > 0) {
      alternates[key] = [...letters].join(' ');
    }
  }
  return { rows, alternates };
}

const SWEDISH_ROWS = extendRows(QWERTY, ['å', 'ö ä']);

export const LATIN_LAYOUTS = {
  ca: defineLatinLayout(extendRows(QWERTY, ['', 'ç']), {
    a: 'à',
    e: 'è é',
    i: 'í ï',
    l: '·',
    o: 'ò ó',
    u: 'ú ü',
  }),
  cs: defineLatinLayout(QWERTZ, {
    c: 'č',
    d: 'ď',
    e: 'ě é',
    n: 'ň',
    r: 'ř',
    s: 'š',
    t: 'ť',
    u: 'ů ú',
    y: 'ý',
    z: 'ž',
  }),
  da: defineLatinLayout(extendRows(QWERTY, ['å', 'æ ø']), { æ: 'ä', ø: 'ö' }),
  de: defineLatinLayout(extendRows(QWERTZ, ['ü', 'ö ä']), {
    a: 'ä',
    o: 'ö',
    u: 'ü',
  }),
  en: defineLatinLayout(QWERTY),
  es: {
    ...defineLatinLayout(extendRows(QWERTY, ['', 'ñ']), { u: 'ú ü' }),
    period: '. ? ¿ ! ¡ " - : @ …',
  },
  et: defineLatinLayout(extendRows(QWERTY, ['ü õ', 'ö ä']), { s: 'š', z: 'ž' }),
  fi: defineLatinLayout(SWEDISH_ROWS, { s: 'š', z: 'ž', ä: 'æ', ö: 'ø' }),
  fil: defineLatinLayout(extendRows(QWERTY, ['', 'ñ'])),
  fr: {
    ...defineLatinLayout(AZERTY, {
      a: 'à â æ',
      i: 'î ï',
      o: 'ô œ',
      u: 'ù û ü',
      y: 'ÿ',
    }),
    period: '. ? ! « » - : @ …',
  },
  hr: defineLatinLayout(extendRows(QWERTZ, ['š', 'č ć', 'ž']), {
    c: 'č ć',
    d: 'đ',
    s: 'š',
    z: 'ž',
    š: 'đ',
  }),
  hu: defineLatinLayout(QWERTZ, { o: 'ó ö ő', u: 'ú ü ű' }),
  id: defineLatinLayout(QWERTY),
  it: defineLatinLayout(QWERTY, { a: 'à', e: 'è é', i: 'ì', o: 'ò', u: 'ù' }),
  lt: defineLatinLayout(QWERTY, {
    a: 'ą',
    c: 'č',
    e: 'ė ę',
    i: 'į',
    s: 'š',
    u: 'ų ū',
    z: 'ž',
  }),
  lv: defineLatinLayout(QWERTY, {
    a: 'ā',
    c: 'č',
    e: 'ē',
    g: 'ģ',
    i: 'ī',
    k: 'ķ',
    l: 'ļ',
    n: 'ņ',
    s: 'š',
    u: 'ū',
    z: 'ž',
  }),
  ms: defineLatinLayout(QWERTY),
  nb: defineLatinLayout(extendRows(QWERTY, ['å', 'ø æ']), { æ: 'ä', ø: 'ö' }),
  nl: defineLatinLayout(QWERTY, {
    a: 'á ä',
    e: 'é ë è',
    i: 'ï í',
    j: 'j\u0301',
    o: 'ó ö',
    u: 'ü ú',
  }),
  pl: defineLatinLayout(QWERTY, {
    a: 'ą',
    c: 'ć',
    e: 'ę',
    l: 'ł',
    n: 'ń',
    s: 'ś',
    x: 'ź',
    z: 'ż ź',
  }),
  pt: defineLatinLayout(extendRows(QWERTY, ['', 'ç']), {
    a: 'ã á à â',
    c: 'ç',
    e: 'é ê',
    o: 'ó õ ô',
  }),
  ro: defineLatinLayout(QWERTY, { a: 'ă â', i: 'î', s: 'ș', t: 'ț' }),
  sk: defineLatinLayout(QWERTZ, {
    a: 'á ä',
    c: 'č',
    d: 'ď',
    l: 'ľ ĺ',
    n: 'ň',
    o: 'ô ó',
    r: 'ŕ',
    s: 'š',
    t: 'ť',
    y: 'ý',
    z: 'ž',
  }),
  sl: defineLatinLayout(extendRows(QWERTZ, ['š', 'č ž']), {
    c: 'č ć',
    d: 'đ',
    s: 'š',
    z: 'ž',
  }),
  sv: defineLatinLayout(SWEDISH_ROWS, { a: 'à', ä: 'æ', ö: 'ø' }),
  sw: defineLatinLayout(QWERTY),
  tr: defineLatinLayout(
    ['q w e r t y u ı o p ğ ü', 'a s d f g h j k l ş i', 'z x c v b n m ö ç'],
    { a: 'â', g: 'ğ', i: 'î', s: 'ş', u: 'û' },
  ),
  vi: {
    rows: QWERTY,
    alternates: { a: 'â ă', d: 'đ', e: 'ê', o: 'ô ơ', u: 'ư' },
    composer: telexComposer,
  },
} satisfies Record<string, LayoutDefinition>;
