import { foldForSearch } from '../../languages/language-table';
import type { LearnedWord } from '../../prediction/types';

/** Returns a search that ignores case and accents. The terms are folded once, on first use. */
export function createWordSearch(words: readonly LearnedWord[]) {
  let foldedTerms: string[] | undefined;

  return (query: string): readonly LearnedWord[] => {
    const foldedQuery = foldForSearch(query);
    if (foldedQuery === '') {
      return words;
    }
    const terms = (foldedTerms ??= words.map(({ term }) =>
      foldForSearch(term),
    ));
    return words.filter((_word, index) => terms[index].includes(foldedQuery));
  };
}
