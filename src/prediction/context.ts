/** The end of the text before the current word, as the language models need it. */
export interface SentenceContext {
  /** The last words of the current sentence, oldest first. */
  words: string[];
  /** True when punctuation such as a comma follows the last word. */
  isAfterPause: boolean;
  /** The last words of the text, across sentence ends, oldest first. */
  recentWords: string[];
}

const MAX_CONTEXT_LENGTH = 200;
const WORD = /[\p{L}\p{M}\p{N}\u200c]+(?:['’][\p{L}\p{M}]+)*/gu;
const THROUGH_LAST_SENTENCE_END = /^[^]*[.!?…\n¿¡؟۔।。！？]/;
const TRAILING_PAUSE = /[,;:(–—،]\s*$/;

export function parseContext(text: string): SentenceContext {
  const tail = text.slice(-MAX_CONTEXT_LENGTH);
  const sentence = tail.replace(THROUGH_LAST_SENTENCE_END, '');
  return {
    words: sentence.match(WORD) ?? [],
    isAfterPause: TRAILING_PAUSE.test(sentence),
    recentWords: tail.match(WORD) ?? [],
  };
}
