import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useCore } from '../../../core/CoreProvider';
import type { TextBuffer } from '../../../editor/text-buffer';
import { type EmojiLibrary, getVariant } from '../../../emoji/emoji-library';
import { createEmojiSearch } from '../../../emoji/search';
import { t } from '../../../i18n';
import { getTypingLanguage } from '../../../settings/settings';
import { BufferView } from '../../buffer/BufferView';
import { useKeyboardMetrics } from '../../metrics';
import { EmojiCell, type EmojiHandlers } from './EmojiCell';
import { CELL_SIZE } from './grid-rows';

const IDLE_RESULT_COUNT = 24;

interface SearchResultsProps extends EmojiHandlers {
  library: EmojiLibrary;
  query: string;
}

function SearchResults({ library, query, ...handlers }: SearchResultsProps) {
  const { width } = useKeyboardMetrics();
  const language = useStore(useCore().settings, getTypingLanguage);
  const variants = useStore(library.usage, usage => usage.variants);
  const searchEmojis = useMemo(
    () => createEmojiSearch(library.emojis, language),
    [library, language],
  );
  const [idleResults] = useState(() => [
    ...new Set([
      ...library.listRecent(),
      ...library.emojis.slice(0, IDLE_RESULT_COUNT),
    ]),
  ]);
  const results = useMemo(
    () => (query.trim() === '' ? idleResults : searchEmojis(query)),
    [query, idleResults, searchEmojis],
  );

  if (results.length === 0) {
    return (
      <AppText role="status" size="label" tone="mutedText" className="px-2">
        {t('emoji.search.noResults')}
      </AppText>
    );
  }
  return (
    <FlatList
      // A new list for each query starts at the best match.
      key={query}
      testID="emoji-results"
      horizontal
      data={results}
      keyExtractor={emoji => emoji.text}
      renderItem={({ item: emoji }) => (
        <EmojiCell
          emoji={emoji}
          variant={getVariant(emoji, variants)}
          {...handlers}
        />
      )}
      getItemLayout={(_results, index) => ({
        index,
        offset: index * CELL_SIZE,
        length: CELL_SIZE,
      })}
      initialNumToRender={Math.ceil(width / CELL_SIZE)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    />
  );
}

interface EmojiSearchProps extends EmojiHandlers {
  library: EmojiLibrary;
  buffer: TextBuffer;
  onClose: () => void;
}

/** The search field and its results, above the keys. They share one row in a low window. */
export function EmojiSearch({ buffer, onClose, ...props }: EmojiSearchProps) {
  const { isCompact } = useKeyboardMetrics();
  const text = useStore(buffer.state, state => state.text);
  // The typed letter is drawn before the results are.
  const query = useDeferredValue(text);
  const rowClass = isCompact ? 'flex-1' : '';

  return (
    <View className={`gap-1 px-2 pt-1 ${isCompact ? 'flex-row' : ''}`}>
      <View className={`flex-row items-center gap-2 ${rowClass}`}>
        <IconButton
          glyph={ArrowLeft}
          size="compact"
          label={t('emoji.search.back')}
          onPress={onClose}
        />
        <BufferView
          buffer={buffer}
          label={t('emoji.search')}
          placeholder={t('emoji.search')}
          className="flex-1"
        />
        <IconButton
          glyph={X}
          size="compact"
          label={t('emoji.search.clear')}
          isDisabled={text === ''}
          onPress={() => buffer.setText('')}
        />
      </View>
      <View
        className={`justify-center ${rowClass}`}
        style={{ height: CELL_SIZE }}
      >
        <SearchResults query={query} {...props} />
      </View>
    </View>
  );
}
