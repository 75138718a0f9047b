import type { LayoutDefinition } from './layout-definition';

/** Kedmanee, TIS 820. */
export const THAI_LAYOUT: LayoutDefinition = {
  rows: [
    'ๅ / - ภ ถ ุ ึ ค ต จ ข ช',
    'ๆ ไ ำ พ ะ ั ี ร น ย บ ล',
    'ฟ ห ก ด เ ้ ่ า ส ว ง ฃ',
    'ผ ป แ อ ิ ื ท ม ใ ฝ',
  ],
  shiftedRows: [
    '+ ๑ ๒ ๓ ๔ ู ฿ ๕ ๖ ๗ ๘ ๙',
    '๐ " ฎ ฑ ธ ํ ๊ ณ ฯ ญ ฐ ,',
    'ฤ ฆ ฏ โ ฌ ็ ๋ ษ ศ ซ . ฅ',
    '( ) ฉ ฮ ฺ ์ ? ฒ ฬ ฦ',
  ],
  alternates: { 'ื': '๎' },
  lettersLabel: 'กขค',
  nativeDigits: '๐๑๒๓๔๕๖๗๘๙',
};
