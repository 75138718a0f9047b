import { tamilComposer } from '../composers/tamil';
import type { LayoutDefinition } from './layout-definition';

// All but Tamil follow InScript: vowel signs on the left with their vowels on the shift layer,
// consonants on the right with their aspirates. The letters of its number row fill the last row.

const DANDA = '। . ? ! " - : @ ॥';

const DEVANAGARI = {
  rows: ['ौ ै ा ी ू ब ह ग द ज ड', 'ो े ् ि ु प र क त च ट', 'ॉ ं म न व ल स य ़'],
  shiftedRows: [
    'औ ऐ आ ई ऊ भ ङ घ ध झ ढ',
    'ओ ए अ इ उ फ ृ ख थ छ ठ',
    'ऑ ँ ण ञ ऋ ळ श ष ः',
  ],
  alternates: {
    'ॉ': 'ॅ ऍ ॲ',
    'ं': 'ॐ',
    '़': 'ऽ',
    क: 'क्ष क़ ख़',
    ग: 'ग़',
    ज: 'ज़ ज्ञ',
    ड: 'ड़ ढ़',
    त: 'त्र',
    प: 'फ़',
    र: 'ऋ ऱ',
    ल: 'ऌ',
    स: 'ष श्र',
  },
  lettersLabel: 'कखग',
  nativeDigits: '०१२३४५६७८९',
};

export const INDIC_LAYOUTS = {
  bn: {
    rows: [
      'ৌ ৈ া ী ূ ব হ গ দ জ ড',
      'ো ে ্ ি ু প র ক ত চ ট',
      'ৃ ং ম ন য় ল স য ড়',
    ],
    shiftedRows: [
      'ঔ ঐ আ ঈ ঊ ভ ঙ ঘ ধ ঝ ঢ',
      'ও এ অ ই উ ফ ৎ খ থ ছ ঠ',
      'ঋ ঁ ণ ঞ ঃ ় শ ষ ঢ়',
    ],
    alternates: {
      'ৌ': 'ৗ',
      'ৃ': 'ৄ ৠ',
      'ং': 'ঽ ৺',
      ক: 'ক্ষ',
      জ: 'জ্ঞ',
      ত: 'ৎ',
      র: '্র র\u200d্য',
      য: '্য',
      ল: 'ঌ ৡ ৢ ৣ',
    },
    period: DANDA,
    lettersLabel: 'কখগ',
    labelScale: 0.92,
    nativeDigits: '০১২৩৪৫৬৭৮৯',
  },
  gu: {
    rows: [
      'ૌ ૈ ા ી ૂ બ હ ગ દ જ ડ',
      'ો ે ્ િ ુ પ ર ક ત ચ ટ',
      'ૉ ં મ ન વ લ સ ય ળ',
    ],
    shiftedRows: [
      'ઔ ઐ આ ઈ ઊ ભ ઙ ઘ ધ ઝ ઢ',
      'ઓ એ અ ઇ ઉ ફ ૃ ખ થ છ ઠ',
      'ઑ ઁ ણ ઞ ઋ ઼ શ ષ ઃ',
    ],
    alternates: {
      'ૉ': 'ૅ ઍ',
      'ં': 'ૐ ઽ',
      ક: 'ક્ષ',
      જ: 'જ્ઞ',
      ત: 'ત્ર',
      ર: 'ઋ ૄ ૠ',
      સ: 'ષ શ્ર',
    },
    lettersLabel: 'કખગ',
    nativeDigits: '૦૧૨૩૪૫૬૭૮૯',
  },
  hi: { ...DEVANAGARI, period: DANDA },
  kn: {
    rows: [
      'ೌ ೈ ಾ ೀ ೂ ಬ ಹ ಗ ದ ಜ ಡ',
      'ೋ ೇ ್ ಿ ು ಪ ರ ಕ ತ ಚ ಟ',
      'ೊ ೆ ಂ ಮ ನ ವ ಲ ಸ ಯ',
    ],
    shiftedRows: [
      'ಔ ಐ ಆ ಈ ಊ ಭ ಙ ಘ ಧ ಝ ಢ',
      'ಓ ಏ ಅ ಇ ಉ ಫ ೃ ಖ ಥ ಛ ಠ',
      'ಒ ಎ ಃ ಣ ಞ ಋ ಳ ಶ ಷ',
    ],
    alternates: {
      'ೀ': 'ೕ',
      'ೈ': 'ೖ',
      'ಂ': '಼ ಽ',
      ಕ: 'ಕ್ಷ',
      ಜ: 'ಜ್ಞ',
      ರ: 'ಋ ಱ ೄ ೠ',
      ಲ: 'ೞ ಌ ೡ',
    },
    lettersLabel: 'ಕಖಗ',
    labelScale: 0.8,
  },
  ml: {
    rows: [
      'ൗ ൈ ാ ീ ൂ ബ ഹ ഗ ദ ജ ഡ',
      'ോ േ ് ി ു പ ര ക ത ച ട',
      'ൊ െ ം മ ന വ ല സ യ',
    ],
    shiftedRows: [
      'ഔ ഐ ആ ഈ ഊ ഭ ങ ഘ ധ ഝ ഢ',
      'ഓ ഏ അ ഇ ഉ ഫ റ ഖ ഥ ഛ ഠ',
      'ഒ എ ൃ ണ ഞ ഴ ള ശ ഷ',
    ],
    alternates: {
      'ൗ': 'ൌ',
      '്': '\u200c \u200d',
      'ം': 'ഃ ഋ ൠ',
      ക: 'ക്ഷ ൿ',
      ന: 'ൻ',
      മ: 'ൺ',
      ര: 'ർ',
      ല: 'ൽ ൾ ഌ ൡ',
    },
    lettersLabel: 'കഖഗ',
    labelScale: 0.68,
  },
  mr: {
    ...DEVANAGARI,
    // ळ is frequent in Marathi and the nukta is rare, so they swap layers.
    rows: [...DEVANAGARI.rows.slice(0, 2), 'ॉ ं म न व ल स य ळ'],
    shiftedRows: [...DEVANAGARI.shiftedRows.slice(0, 2), 'ऑ ँ ण ञ ऋ ़ श ष ः'],
    alternates: { ...DEVANAGARI.alternates, ळ: 'ऽ' },
  },
  pa: {
    rows: [
      'ੌ ੈ ਾ ੀ ੂ ਬ ਹ ਗ ਦ ਜ ਡ',
      'ੋ ੇ ੍ ਿ ੁ ਪ ਰ ਕ ਤ ਚ ਟ',
      'ੱ ੰ ਂ ਮ ਨ ਵ ਲ ਸ ਯ',
    ],
    shiftedRows: [
      'ਔ ਐ ਆ ਈ ਊ ਭ ਙ ਘ ਧ ਝ ਢ',
      'ਓ ਏ ਅ ਇ ਉ ਫ ੜ ਖ ਥ ਛ ਠ',
      'ੴ ੳ ੲ ਣ ਞ ਜ਼ ਲ਼ ਸ਼ ਼',
    ],
    alternates: { ਕ: 'ਖ਼', ਗ: 'ਗ਼', ਜ: 'ਜ਼', ਪ: 'ਫ਼' },
    period: DANDA,
    lettersLabel: 'ਕਖਗ',
    nativeDigits: '੦੧੨੩੪੫੬੭੮੯',
  },
  // Tamil 99.
  ta: {
    rows: [
      'ஆ ஈ ஊ ஐ ஏ ள ற ன ட ண ச',
      'அ இ உ ் எ க ப ம த ந ய',
      'ஔ ஓ ஒ வ ங ல ர ழ ஞ ஸ',
    ],
    hasCase: false,
    alternates: { '்': 'ஃ', க: 'ஹ க்ஷ', ச: 'ஜ ஷ ஸ', ஸ: 'ஷ ஜ ஹ ஸ்ரீ ஶ' },
    lettersLabel: 'அஆஇ',
    labelScale: 0.68,
    composer: tamilComposer,
  },
  te: {
    rows: [
      'ౌ ై ా ీ ూ బ హ గ ద జ డ',
      'ో ే ్ ి ు ప ర క త చ ట',
      'ొ ె ం మ న వ ల స య',
    ],
    shiftedRows: [
      'ఔ ఐ ఆ ఈ ఊ భ ఙ ఘ ధ ఝ ఢ',
      'ఓ ఏ అ ఇ ఉ ఫ ృ ఖ థ ఛ ఠ',
      'ఒ ఎ ః ణ ఞ ఋ ళ శ ష',
    ],
    alternates: {
      'ీ': 'ౕ',
      'ై': 'ౖ',
      'ం': 'ఁ',
      క: 'క్ష',
      జ: 'జ్ఞ',
      ర: 'ఋ ఱ ౄ ౠ',
      ల: 'ఌ ౡ',
    },
    lettersLabel: 'కఖగ',
    labelScale: 0.9,
  },
} satisfies Record<string, LayoutDefinition>;
