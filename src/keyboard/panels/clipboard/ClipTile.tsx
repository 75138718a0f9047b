import Pin from 'lucide-react-native/icons/pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { createPreview } from '../../../clipboard/clip-text';
import type { ClipboardEntry } from '../../../clipboard/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { DirectionalText } from '../shared/DirectionalText';
import { type EntryItem, getItemImage, type PanelItem } from './panel-rows';
import { Thumbnail } from './Thumbnail';

export function describeEntry(entry: ClipboardEntry): string {
  switch (entry.kind) {
    case 'text':
      return createPreview(entry.text);
    case 'image':
      return t('clipboard.image');
    case 'damaged':
      return t('clipboard.damaged');
  }
}

interface ClipTileProps {
  item: PanelItem;
  onPress: (item: PanelItem) => void;
  onLongPress: (item: EntryItem) => void;
}

export function ClipTile({ item, onPress, onLongPress }: ClipTileProps) {
  const { outlineClass } = useTheme();
  const image = getItemImage(item);
  const entryItem = item.kind === 'entry' ? item : null;
  const label = entryItem
    ? describeEntry(entryItem.entry)
    : t('clipboard.screenshot');
  const openActions = entryItem ? () => onLongPress(entryItem) : undefined;
  const isDamaged = entryItem?.entry.kind === 'damaged';
  const heightClass = image ? 'min-h-[128px]' : 'min-h-[60px]';

  return (
    <Pressable
      testID="clip"
      role="button"
      aria-label={label}
      accessibilityActions={
        openActions && [{ name: 'longpress', label: t('clipboard.actions') }]
      }
      onAccessibilityAction={openActions}
      onPress={() => onPress(item)}
      onLongPress={openActions}
      className={`grow flex-row items-start gap-2 overflow-hidden rounded-xl bg-card px-3 py-2.5 active:opacity-70 ${heightClass} ${outlineClass}`}
    >
      {image && (
        <Thumbnail
          key={image.kind === 'stored' ? image.fileName : image.uri}
          source={image}
        />
      )}
      {isDamaged && (
        <View className="pt-0.5">
          <Icon glyph={TriangleAlert} size={16} tone="warning" />
        </View>
      )}
      {!image && (
        <DirectionalText
          text={label}
          size="label"
          tone={isDamaged ? 'mutedText' : 'text'}
          numberOfLines={2}
          className="flex-1"
        />
      )}
      {item.kind === 'screenshot' && (
        <View className="absolute bottom-2 left-2 rounded-full bg-card px-2 py-0.5">
          <AppText size="micro" weight="medium">
            {label}
          </AppText>
        </View>
      )}
      {entryItem?.isPinned && (
        <View className="-mr-1.5 -mt-1 ml-auto rounded-full bg-card p-1">
          <Icon glyph={Pin} size={14} tone="accent" />
        </View>
      )}
    </Pressable>
  );
}
