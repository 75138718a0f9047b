import type { LayoutDefinition } from './layout-definition';

// Each row is stored from its leftmost key, so an editor displays it reversed.

const ZERO_WIDTH_NON_JOINER = '\u200c';
const FATHATAN = '\u064b';
/** Fatha, damma, kasra, shadda and sukun. */
const VOWEL_MARKS = '\u064e \u064f \u0650 \u0651 \u0652';
/** Dammatan, kasratan, superscript alef and tatweel. */
const RARE_MARKS = '\u064c \u064d \u0670 \u0640';
const HAMZA_ABOVE = '\u0654';
const EASTERN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export const RIGHT_TO_LEFT_LAYOUTS = {
  ar: {
    rows: [
      'ض ص ث ق ف غ ع ه خ ح ج',
      'ش س ي ب ل ا ت ن م ك ط',
      'ذ ء ؤ ر ى ة و ز ظ د',
    ],
    hasCase: false,
    alternates: {
      ا: `أ إ آ ${FATHATAN}`,
      ب: 'پ',
      ج: 'چ',
      ء: `ئ ${RARE_MARKS}`,
      ف: 'ڤ',
      ك: 'گ',
      ل: 'لا لأ لإ لآ',
      و: 'ؤ',
      ى: 'ئ',
      ي: 'ئ',
    },
    comma: '، ؛ : ,',
    period: `. ؟ ! " ${VOWEL_MARKS} ${FATHATAN}`,
    lettersLabel: 'أ\u200cب\u200cج',
    nativeDigits: '٠١٢٣٤٥٦٧٨٩',
  },
  // ISIRI 9147.
  fa: {
    rows: [
      'ض ص ث ق ف غ ع ه خ ح ج',
      'ش س ی ب ل ا ت ن م ک گ',
      `ظ ط ز ر ذ د پ و چ ${ZERO_WIDTH_NON_JOINER}`,
    ],
    hasCase: false,
    alternates: {
      ا: `آ أ إ ء ${FATHATAN}`,
      ت: 'ة',
      ز: 'ژ',
      ن: RARE_MARKS,
      ه: `${HAMZA_ABOVE} ة`,
      و: 'ؤ',
      ی: 'ئ',
    },
    comma: '، ؛ : ,',
    period: `. ؟ ! « » ${VOWEL_MARKS}`,
    lettersLabel: 'ا\u200cب\u200cپ',
    nativeDigits: EASTERN_DIGITS,
  },
  // SI 1452.
  he: {
    rows: ["' - ק ר א ט ו ן ם פ", 'ש ד ג כ ע י ח ל ך ף', 'ז ס ב ה נ מ צ ת ץ'],
    hasCase: false,
    alternates: { "'": '" ׳ ״', '-': '־' },
    lettersLabel: 'אבג',
  },
  // The phonetic layout.
  ur: {
    rows: ['ق و ع ر ت ے ء ی ہ پ', 'ا س د ف گ ھ ج ک ل', 'ز ش چ ط ب ن م'],
    shiftedRows: [
      'ق ؤ \u0670 ڑ ٹ ۓ ئ ی ۃ پ',
      'آ ص ڈ ف غ ح ض خ ل',
      'ذ ژ ث ظ ب ں م',
    ],
    alternates: { ا: `أ ${FATHATAN}`, ہ: 'ۂ' },
    comma: '، ؛ : ,',
    period: `۔ ؟ ! . " ${VOWEL_MARKS}`,
    lettersLabel: 'ا\u200cب\u200cپ',
    nativeDigits: EASTERN_DIGITS,
  },
} satisfies Record<string, LayoutDefinition>;
