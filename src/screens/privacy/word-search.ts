import { foldForSearch } from '../../languages/language-table';
import type { LearnedWord } from '../../prediction/types';

/** Returns a search that ignores case and accents. It folds each term once, on first use. */
export function createWordSearch() {
  const foldedTerms = new Map<string, string>();

  function getFoldedTerm(term: string): string {
    let foldedTerm = foldedTerms.get(term);
    if (foldedTerm === undefined) {
      foldedTerm = foldForSearch(term);
      foldedTerms.set(term, foldedTerm);
    }
    return foldedTerm;
  }

  return (
    words: readonly LearnedWord[],
    query: string,
  ): readonly LearnedWord[] => {
    const foldedQuery = foldForSearch(query);
    return foldedQuery === ''
      ? words
      : words.filter(({ term }) => getFoldedTerm(term).includes(foldedQuery));
  };
}
