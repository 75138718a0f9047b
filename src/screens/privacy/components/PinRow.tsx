import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { createPreview } from '../../../clipboard/clip-text';
import type { ClipboardEntry } from '../../../clipboard/types';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { MoveButtons } from '../../../components/reordering';
import { t } from '../../../i18n';
import { Thumbnail } from '../../../keyboard/panels/clipboard/Thumbnail';

interface PinRowProps {
  entry: ClipboardEntry;
  index: number;
  pinCount: number;
  /** Shows the move buttons in place of Edit and Delete. */
  isReordering: boolean;
  onMove: (toIndex: number) => void;
}

export function PinRow({
  entry,
  index,
  pinCount,
  isReordering,
  onMove,
}: PinRowProps) {
  const navigation = useNavigation();
  const name =
    entry.kind === 'text' ? createPreview(entry.text) : t(`pins.${entry.kind}`);
  return (
    <View className="min-h-14 flex-1 flex-row items-center pr-1">
      {entry.kind === 'image' && (
        <View
          aria-hidden
          className="mr-3 h-10 w-10 overflow-hidden rounded-lg bg-control"
        >
          <Thumbnail
            source={{
              kind: 'stored',
              fileName: entry.fileName,
              mimeType: entry.mimeType,
            }}
          />
        </View>
      )}
      <AppText
        weight="medium"
        tone={entry.kind === 'text' ? 'text' : 'mutedText'}
        numberOfLines={1}
        className="flex-1 py-2"
      >
        {name}
      </AppText>
      {isReordering ? (
        <MoveButtons
          name={name}
          index={index}
          itemCount={pinCount}
          onMove={onMove}
        />
      ) : (
        <>
          {entry.kind === 'text' && (
            <IconButton
              glyph={Pencil}
              label={t('pins.edit', { name })}
              onPress={() => navigation.navigate('EditPin', { id: entry.id })}
            />
          )}
          <IconButton
            glyph={Trash2}
            label={t('pins.delete', { name })}
            onPress={() => navigation.navigate('DeletePin', { id: entry.id })}
          />
        </>
      )}
    </View>
  );
}
