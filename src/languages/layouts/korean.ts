import { hangulComposer } from '../composers/hangul';
import type { LayoutDefinition } from './layout-definition';

const MIDDLE_ROW = 'ㅁ ㄴ ㅇ ㄹ ㅎ ㅗ ㅓ ㅏ ㅣ';
const BOTTOM_ROW = 'ㅋ ㅌ ㅊ ㅍ ㅠ ㅜ ㅡ';

/** The two-set layout of KS X 5002. */
export const KOREAN_LAYOUT: LayoutDefinition = {
  rows: ['ㅂ ㅈ ㄷ ㄱ ㅅ ㅛ ㅕ ㅑ ㅐ ㅔ', MIDDLE_ROW, BOTTOM_ROW],
  shiftedRows: ['ㅃ ㅉ ㄸ ㄲ ㅆ ㅛ ㅕ ㅑ ㅒ ㅖ', MIDDLE_ROW, BOTTOM_ROW],
  period: '. ? ! ~ ^ " - : @ …',
  lettersLabel: '가',
  composer: hangulComposer,
};
