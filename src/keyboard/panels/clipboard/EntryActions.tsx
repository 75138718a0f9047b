import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { DirectionalText } from '../shared/DirectionalText';
import { FittedRow } from '../shared/FittedRow';
import { PanelOverlay } from '../shared/PanelOverlay';
import { describeEntry } from './ClipTile';
import { type EntryItem, getEntryImage } from './panel-rows';
import { Thumbnail } from './Thumbnail';

const ACTION_ROW_WIDTH = 300;

interface EntryActionsProps {
  item: EntryItem;
  onClose: () => void;
  onError: () => void;
}

/** What a long press on an entry opens: a larger preview, Pin and Delete. */
export function EntryActions({ item, onClose, onError }: EntryActionsProps) {
  const { history } = useCore().clipboard;
  const { entry, isPinned } = item;
  const image = getEntryImage(entry);

  function finishChange(change: Promise<void>): void {
    onClose();
    change.catch(onError);
  }

  return (
    <PanelOverlay label={t('clipboard.actions')} onClose={onClose}>
      <View className="shrink gap-3 p-3">
        {image ? (
          <View className="h-32 shrink">
            <Thumbnail source={image} resizeMode="contain" />
          </View>
        ) : (
          <DirectionalText
            text={describeEntry(entry)}
            numberOfLines={4}
            className="shrink px-1"
          />
        )}
        <FittedRow minWidth={ACTION_ROW_WIDTH} className="gap-2">
          <View className="mr-auto">
            <IconButton
              size="compact"
              glyph={X}
              label={t('common.cancel')}
              onPress={onClose}
            />
          </View>
          <Button
            variant="secondary"
            size="chip"
            glyph={Trash}
            label={t('common.delete')}
            onPress={() => finishChange(history.deleteEntry(entry.id))}
          />
          {entry.kind !== 'damaged' && (
            <Button
              size="chip"
              glyph={isPinned ? PinOff : Pin}
              label={t(isPinned ? 'clipboard.unpin' : 'clipboard.pin')}
              onPress={() =>
                finishChange(history.setPinned(entry.id, !isPinned))
              }
            />
          )}
        </FittedRow>
      </View>
    </PanelOverlay>
  );
}
