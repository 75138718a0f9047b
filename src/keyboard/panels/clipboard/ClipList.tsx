import ClipboardIcon from 'lucide-react-native/icons/clipboard';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import {
  MAX_IMAGE_MEGABYTES,
  MAX_TEXT_LENGTH,
  RETENTION_DAYS,
} from '../../../clipboard/limits';
import type { HistoryState } from '../../../clipboard/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import { PanelMessage } from '../shared/PanelMessage';
import { SectionTitle } from '../shared/SectionTitle';
import { ScreenshotAccessBanner, UnsavedClipBanner } from './Banners';
import { ClipTile } from './ClipTile';
import {
  buildPanelRows,
  COLLAPSED_PIN_COUNT,
  type EntryItem,
  getItemImage,
  type PanelItem,
  type PanelRow,
} from './panel-rows';
import { usePaste } from './use-paste';
import { useScreenshots } from './use-screenshots';

function LimitsNote() {
  return (
    <AppText size="micro" tone="mutedText" className="px-4 py-2 text-center">
      {t('clipboard.limits', {
        days: RETENTION_DAYS,
        length: MAX_TEXT_LENGTH.toLocaleString('en'),
        megabytes: MAX_IMAGE_MEGABYTES,
      })}
    </AppText>
  );
}

interface ClipListProps extends Pick<HistoryState, 'pinned' | 'recent'> {
  onOpenActions: (item: EntryItem) => void;
}

export function ClipList({ pinned, recent, onOpenActions }: ClipListProps) {
  const { showNotice } = useKeyboard();
  const list = useRef<FlatList<PanelRow>>(null);
  const { access, screenshots, reloadScreenshots } = useScreenshots();
  const { pasteText, pasteImage } = usePaste();
  const [areAllPinsShown, setAreAllPinsShown] = useState(false);
  const rows = useMemo(
    () =>
      buildPanelRows(
        areAllPinsShown ? pinned : pinned.slice(0, COLLAPSED_PIN_COUNT),
        recent,
        screenshots,
      ),
    [areAllPinsShown, pinned, recent, screenshots],
  );

  // The banner says more than the notice of the failed paste, which would cover it.
  useEffect(() => {
    if (access === 'revoked') {
      showNotice(null);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [access, showNotice]);

  async function pasteItem(item: PanelItem): Promise<void> {
    const image = getItemImage(item);
    if (image !== null) {
      // An unreadable screenshot was deleted, or access to its folder is gone.
      if ((await pasteImage(image)) === 'unreadable') {
        reloadScreenshots();
      }
    } else if (item.kind === 'entry' && item.entry.kind === 'text') {
      pasteText(item.entry.text);
    } else if (item.kind === 'entry') {
      onOpenActions(item);
    }
  }

  function renderRow({ item: row }: { item: PanelRow }) {
    switch (row.kind) {
      case 'pinnedTitle':
        return (
          <SectionTitle title={t('clipboard.pinned')}>
            {pinned.length > COLLAPSED_PIN_COUNT && (
              <Button
                variant="link"
                size="chip"
                label={
                  areAllPinsShown
                    ? t('clipboard.showFewerPins')
                    : t('clipboard.showAllPins', { count: pinned.length })
                }
                onPress={() => setAreAllPinsShown(!areAllPinsShown)}
              />
            )}
          </SectionTitle>
        );
      case 'recentTitle':
        return <SectionTitle title={t('clipboard.recent')} />;
      case 'tiles':
        return (
          <View className="mb-2 flex-row gap-2">
            {row.columns.map((items, columnIndex) => (
              <View key={columnIndex} className="flex-1 gap-2">
                {items.map(item => (
                  <ClipTile
                    key={item.key}
                    item={item}
                    onPress={pasteItem}
                    onLongPress={onOpenActions}
                  />
                ))}
              </View>
            ))}
          </View>
        );
    }
  }

  return (
    <FlatList
      ref={list}
      testID="clip-list"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="grow px-2"
      ListHeaderComponent={
        <>
          <UnsavedClipBanner />
          {access === 'revoked' && <ScreenshotAccessBanner access={access} />}
        </>
      }
      ListEmptyComponent={
        <PanelMessage
          icon={<Icon glyph={ClipboardIcon} tone="accent" />}
          title={t('clipboard.empty.title')}
          detail={t('clipboard.empty.detail')}
        />
      }
      ListFooterComponent={
        <>
          {access === 'notChosen' && <ScreenshotAccessBanner access={access} />}
          {rows.length > 0 && <LimitsNote />}
        </>
      }
    />
  );
}
