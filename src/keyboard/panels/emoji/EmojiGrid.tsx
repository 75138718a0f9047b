import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { type EmojiLibrary, getVariant } from '../../../emoji/emoji-library';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';
import { BottomRow, RowKey } from '../shared/BottomRow';
import { SectionTitle } from '../shared/SectionTitle';
import { CategoryTabs } from './CategoryTabs';
import { EmojiCell, type EmojiHandlers } from './EmojiCell';
import { buildGridRows, CELL_SIZE, type GridRow } from './grid-rows';

/** The sum of the left and right padding, in dp. */
const GRID_PADDING = 16;
const MIN_COLUMN_COUNT = 6;

interface EmojiGridProps extends EmojiHandlers {
  library: EmojiLibrary;
  onOpenSearch: () => void;
}

export function EmojiGrid({
  library,
  onSelect,
  onOpenSkinTones,
  onOpenSearch,
}: EmojiGridProps) {
  const { width, isCompact } = useKeyboardMetrics();
  const gridWidth = width - GRID_PADDING;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(gridWidth / CELL_SIZE),
  );
  const cellWidth = gridWidth / columnCount;
  const variants = useStore(library.usage, usage => usage.variants);
  // Read once, so that no emoji moves under the finger while the grid is open.
  const [recent] = useState(library.listRecent);
  const rows = useMemo(
    () => buildGridRows(recent, library.emojis, columnCount),
    [recent, library, columnCount],
  );
  const titleRows = useMemo(
    () => rows.filter(row => row.emojis === null),
    [rows],
  );
  const [activeSectionId, setActiveSectionId] = useState(rows[0]?.sectionId);
  const list = useRef<FlatList<GridRow>>(null);

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) =>
      row.emojis === null ? (
        <SectionTitle title={t(`emoji.category.${row.sectionId}`)} />
      ) : (
        <View className="flex-row">
          {row.emojis.map(emoji => (
            <EmojiCell
              key={emoji.text}
              emoji={emoji}
              variant={getVariant(emoji, variants)}
              width={cellWidth}
              onSelect={onSelect}
              onOpenSkinTones={onOpenSkinTones}
            />
          ))}
        </View>
      ),
    [variants, cellWidth, onSelect, onOpenSkinTones],
  );

  function updateActiveSection(scrollOffset: number): void {
    const passedRows = titleRows.filter(
      row => row.offset <= scrollOffset + CELL_SIZE / 2,
    );
    setActiveSectionId((passedRows.at(-1) ?? rows[0]).sectionId);
  }

  // In a low window the tabs share the bottom row, which leaves a row more for the emoji.
  const tabs = (
    <CategoryTabs
      className={
        isCompact ? 'h-9 flex-[3]' : 'mx-2 h-10 border-b border-border'
      }
      titleRows={titleRows}
      activeSectionId={activeSectionId}
      onSelect={({ offset }) =>
        list.current?.scrollToOffset({ offset, animated: false })
      }
    />
  );

  return (
    <View className="flex-1">
      {!isCompact && tabs}
      <FlatList
        ref={list}
        testID="emoji-grid"
        data={rows}
        renderItem={renderRow}
        getItemLayout={(_rows, index) => ({
          index,
          offset: rows[index].offset,
          length: rows[index].length,
        })}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        onScroll={({ nativeEvent }) =>
          updateActiveSection(nativeEvent.contentOffset.y)
        }
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="px-2"
      />
      <BottomRow>
        {isCompact && tabs}
        <RowKey className="flex-1 bg-key px-3" onPress={onOpenSearch}>
          <Icon glyph={Search} size={16} tone="mutedText" />
          <AppText
            size="label"
            tone="mutedText"
            numberOfLines={1}
            className="shrink"
          >
            {t('emoji.search')}
          </AppText>
        </RowKey>
      </BottomRow>
    </View>
  );
}
