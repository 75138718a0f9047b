import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../../../core/CoreProvider';
import { createWordSearch } from '../word-search';

/** The learned words that match `query`. Typing stays ahead of the filtering. */
export function useLearnedWords(query: string) {
  const { vocabulary } = useCore();
  const revision = useStore(vocabulary.state, state => state.revision);
  const [words, setWords] = useState(() => vocabulary.listWords());
  const deferredQuery = useDeferredValue(query);

  useEffect(() => {
    vocabulary.load();
  }, [vocabulary]);
  useEffect(() => setWords(vocabulary.listWords()), [vocabulary, revision]);

  const searchWords = useMemo(() => createWordSearch(words), [words]);
  const matches = useMemo(
    () => searchWords(deferredQuery),
    [searchWords, deferredQuery],
  );
  return { wordCount: words.length, matches };
}
