import { useCallback, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Card } from '../../components/Card';
import { CONTENT_CLASS, StackScreen } from '../../components/Screen';
import { Snackbar } from '../../components/Snackbar';
import { t } from '../../i18n';
import type { RouteProps } from '../navigation/routes';
import { SaveFailureBanner } from '../settings/components/SaveFailureBanner';
import type { Drag } from './components/DraggableRow';
import { NoWordsState } from './components/NoWordsState';
import { WordRow } from './components/WordRow';
import { useLearnedWords } from './hooks/useLearnedWords';
import { useSearchMode } from './hooks/useSearchMode';
import { useWordRemoval } from './hooks/useWordRemoval';
import { ClipboardSection } from './sections/ClipboardSection';
import { PinnedSection } from './sections/PinnedSection';
import { WordsHeader } from './sections/WordsHeader';

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>) {
  const { listRef, query, setQuery, isSearching, startSearch, endSearch } =
    useSearchMode();
  const { status, wordCount, matches } = useLearnedWords(query);
  const { removeWord, snackbar, dismissSnackbar } = useWordRemoval();
  const [openTerm, setOpenTerm] = useState<string | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  const deleteWord = useCallback(
    (term: string) => {
      setOpenTerm(null);
      removeWord(term);
    },
    [removeWord],
  );

  function confirmRemoveAll() {
    // Undo would otherwise bring a word back afterwards.
    dismissSnackbar();
    navigation.navigate('RemoveAllWords');
  }

  const header = (
    <View className="gap-4 pb-3 pt-2">
      {!isSearching && <ClipboardSection />}
      {!isSearching && <PinnedSection drag={drag} onDragChange={setDrag} />}
      <WordsHeader
        wordCount={wordCount}
        query={query}
        isSearching={isSearching}
        onQueryChange={setQuery}
        onSearchStart={startSearch}
        onSearchEnd={endSearch}
        onRemoveAll={confirmRemoveAll}
      />
    </View>
  );

  return (
    <StackScreen title={t('privacy.title')}>
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={word => word.term}
        extraData={openTerm}
        scrollEnabled={drag === null}
        windowSize={9}
        // Clipping the header would take the focus from its search field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={CONTENT_CLASS}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Card>
            <NoWordsState status={status} isFiltered={wordCount > 0} />
          </Card>
        }
        renderItem={({ item, index }) => (
          <WordRow
            term={item.term}
            useCount={item.count}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isOpen={item.term === openTerm}
            onOpenTermChange={setOpenTerm}
            onDelete={deleteWord}
          />
        )}
      />
      {snackbar !== null && (
        <Snackbar {...snackbar} onDismiss={dismissSnackbar} />
      )}
      <SaveFailureBanner />
    </StackScreen>
  );
}
