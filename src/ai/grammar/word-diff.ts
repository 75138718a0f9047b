import { diffArrays } from 'diff';

export interface DiffPart {
  kind: 'kept' | 'inserted' | 'deleted';
  text: string;
}

export interface WordDiff {
  parts: DiffPart[];
  /** Null when the texts differ too much for a word-by-word comparison. */
  correctionCount: number | null;
}

/** The comparison takes time quadratic in the number of inserted and deleted tokens. */
const MAX_WORD_EDIT_LENGTH = 180;
const MAX_SENTENCE_EDIT_LENGTH = 60;

/** Thai, kana and Han: without spaces between words, each character is a token. */
const UNSPACED = '\\u0e01-\\u0e5b\\u3041-\\u30ff\\u3400-\\u9fff';
const WORD_CHARACTER = `(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}\\u200c\\u200d]`;

const TOKEN = new RegExp(
  [
    `[${UNSPACED}][\\p{M}\\u0e33]*`,
    `(?:${WORD_CHARACTER})+(?:['’](?:${WORD_CHARACTER})+)*`,
    '\\s+',
    '\\p{P}',
    // A run of symbols, which keeps an emoji sequence whole.
    '[^\\p{L}\\p{N}\\p{P}\\s]+',
  ].join('|'),
  'gu',
);

const SENTENCE = /[^.!?\n。！？؟।]*[.!?\n。！？؟।]+\s*|[^.!?\n。！？؟।]+/g;

function compareTokens(
  original: string,
  corrected: string,
  pattern: RegExp,
  maxEditLength: number,
): DiffPart[] | undefined {
  const changes = diffArrays(
    original.match(pattern) ?? [],
    corrected.match(pattern) ?? [],
    { maxEditLength },
  );
  return changes?.map(({ added, removed, value }) => {
    const changedKind = added ? 'inserted' : 'deleted';
    return {
      kind: added || removed ? changedKind : 'kept',
      text: value.join(''),
    };
  });
}

/** A deletion with the insertion that follows it is one correction. */
function countCorrections(parts: readonly DiffPart[]): number {
  return parts.filter(
    (part, index) =>
      part.kind !== 'kept' && (index === 0 || parts[index - 1].kind === 'kept'),
  ).length;
}

/** Compares word by word; texts that differ in too many words, sentence by sentence. */
export function computeWordDiff(original: string, corrected: string): WordDiff {
  const wordParts = compareTokens(
    original,
    corrected,
    TOKEN,
    MAX_WORD_EDIT_LENGTH,
  );
  if (wordParts !== undefined) {
    return { parts: wordParts, correctionCount: countCorrections(wordParts) };
  }
  const parts = compareTokens(
    original,
    corrected,
    SENTENCE,
    MAX_SENTENCE_EDIT_LENGTH,
  ) ?? [
    { kind: 'deleted', text: original },
    { kind: 'inserted', text: corrected },
  ];
  return { parts, correctionCount: null };
}
