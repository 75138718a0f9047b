import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { isRightToLeftText } from '../../languages/scripts';

/** Longer text without spaces, such as Thai or a link, is cut so that it can wrap. */
const MAX_RUN_LENGTH = 24;
/** An ideograph or kana, a word with its trailing spaces, or leading spaces. */
const WORD = /[\u3000-\u9fff] *|[^ \u3000-\u9fff]+ *| +/g;
const LETTER = /\p{L}/u;
const NARROW_GRAPHEME = /^[ijlftrI.,:;!'| ]/;
const WIDE_GRAPHEME = /^[mwMW\u2600-\uffff]/;

/** Text that is drawn as one piece and never wraps. */
export interface TextRun {
  text: string;
  /** UTF-16 offset in the buffer. */
  start: number;
  isRightToLeft: boolean;
}

export interface Paragraph {
  /** Never empty: an empty paragraph has one run without text. */
  runs: TextRun[];
  isRightToLeft: boolean;
}

function splitLongWord(word: string): string[] {
  if (word.length <= MAX_RUN_LENGTH) {
    return [word];
  }
  const pieces = [''];
  for (const grapheme of splitGraphemes(word)) {
    if (pieces[pieces.length - 1].length >= MAX_RUN_LENGTH) {
      pieces.push('');
    }
    pieces[pieces.length - 1] += grapheme;
  }
  return pieces;
}

function createParagraph(
  text: string,
  start: number,
  isRightToLeft: boolean,
): Paragraph {
  const runs: TextRun[] = [];
  let offset = start;
  for (const word of (text.match(WORD) ?? ['']).flatMap(splitLongWord)) {
    const isWordRightToLeft = LETTER.test(word)
      ? isRightToLeftText(word)
      : isRightToLeft;
    const previousRun = runs[runs.length - 1];
    // Words against the paragraph's direction stay in one run, which keeps their order.
    if (
      isWordRightToLeft !== isRightToLeft &&
      previousRun?.isRightToLeft === isWordRightToLeft
    ) {
      previousRun.text += word;
    } else {
      runs.push({
        text: word,
        start: offset,
        isRightToLeft: isWordRightToLeft,
      });
    }
    offset += word.length;
  }
  return {
    runs: runs.flatMap(run => detachSpace(run, isRightToLeft)),
    isRightToLeft,
  };
}

/** The space after a run against the paragraph's direction belongs on the paragraph's side. */
function detachSpace(run: TextRun, isRightToLeft: boolean): TextRun[] {
  const text = run.text.trimEnd();
  if (run.isRightToLeft === isRightToLeft || text === run.text) {
    return [run];
  }
  const space = run.text.slice(text.length);
  return [
    { ...run, text },
    { text: space, start: run.start + text.length, isRightToLeft },
  ];
}

/** A paragraph without letters takes `isRightToLeftByDefault`. */
export function splitParagraphs(
  text: string,
  isRightToLeftByDefault: boolean,
): Paragraph[] {
  let start = 0;
  return text.split('\n').map(line => {
    const isRightToLeft = LETTER.test(line)
      ? isRightToLeftText(line)
      : isRightToLeftByDefault;
    const paragraph = createParagraph(line, start, isRightToLeft);
    start += line.length + 1;
    return paragraph;
  });
}

function estimateWidth(grapheme: string): number {
  if (NARROW_GRAPHEME.test(grapheme)) {
    return 0.5;
  }
  return WIDE_GRAPHEME.test(grapheme) ? 1.5 : 1;
}

/**
 * The grapheme boundary nearest to `fraction` of the run's width, from its reading start.
 * React Native reports no glyph positions, so widths within a run are estimated.
 */
export function findOffsetInRun(text: string, fraction: number): number {
  const graphemes = [...splitGraphemes(text)];
  const widths = graphemes.map(estimateWidth);
  let remainingWidth = fraction * widths.reduce((sum, width) => sum + width, 0);
  let count = 0;
  while (count < widths.length && remainingWidth > widths[count] / 2) {
    remainingWidth -= widths[count];
    count += 1;
  }
  return graphemes.slice(0, count).join('').length;
}
