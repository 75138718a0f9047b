import { foldForSearch } from '../../languages/language-table';
import type { LearnedWord } from '../../prediction/types';

/** One call for all terms is several times faster than one for each. A term holds no whitespace. */
function foldTerms(words: readonly LearnedWord[]): string[] {
  return foldForSearch(words.map(word => word.term).join('\n')).split('\n');
}

/** Returns a search of `words` that ignores case and accents. It folds them on first use. */
export function createWordSearch(words: readonly LearnedWord[]) {
  let cachedTerms: string[] | undefined;

  return (query: string): readonly LearnedWord[] => {
    const foldedQuery = foldForSearch(query);
    if (foldedQuery === '') {
      return words;
    }
    const foldedTerms = (cachedTerms ??= foldTerms(words));
    return words.filter((_word, index) =>
      foldedTerms[index].includes(foldedQuery),
    );
  };
}
