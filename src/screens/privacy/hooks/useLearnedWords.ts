import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useCore } from '../../../core/CoreProvider';
import type { LearnedWord } from '../../../prediction/types';
import { createWordSearch } from '../word-search';

export type WordsStatus = 'loading' | 'ready' | 'failed';

/** The learned words that match `query`. Typing stays ahead of the filtering. */
export function useLearnedWords(query: string) {
  const { vocabulary } = useCore();
  const [status, setStatus] = useState<WordsStatus>('loading');
  const [words, setWords] = useState<readonly LearnedWord[]>([]);
  const searchWords = useMemo(() => createWordSearch(words), [words]);
  const deferredQuery = useDeferredValue(query);

  useEffect(() => {
    function readWords() {
      setStatus(vocabulary.state.getState().status);
      setWords(vocabulary.listWords());
    }
    vocabulary.load();
    readWords();
    return vocabulary.state.subscribe(readWords);
  }, [vocabulary]);

  const matches = useMemo(
    () => searchWords(deferredQuery),
    [searchWords, deferredQuery],
  );
  return { status, wordCount: words.length, matches };
}
