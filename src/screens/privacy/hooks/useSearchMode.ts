import { useRef, useState } from 'react';
import { type FlatList, Keyboard } from 'react-native';
import type { LearnedWord } from '../../../prediction/types';

/** During a search the words have the screen to themselves, so that results show above the keyboard. */
export function useSearchMode() {
  const listRef = useRef<FlatList<LearnedWord>>(null);
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(false);

  function startSearch() {
    setIsSearching(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function endSearch() {
    Keyboard.dismiss();
    setIsSearching(false);
    setQuery('');
  }

  return { listRef, query, setQuery, isSearching, startSearch, endSearch };
}
