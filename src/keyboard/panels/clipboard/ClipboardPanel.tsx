import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import { playHaptic } from '../../keys/key-feedback';
import { BottomRow } from '../shared/BottomRow';
import { PanelMessage } from '../shared/PanelMessage';
import { UnsavedClipBanner } from './Banners';
import { ClipList } from './ClipList';
import { EntryActions } from './EntryActions';
import type { EntryItem } from './panel-rows';

interface HistoryFailureProps {
  isKeyLost: boolean;
  onAction: () => void;
}

function HistoryFailure({ isKeyLost, onAction }: HistoryFailureProps) {
  const reason = isKeyLost ? 'keyLost' : 'locked';
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerClassName="grow px-2"
    >
      <UnsavedClipBanner />
      <PanelMessage
        icon={<Icon glyph={isKeyLost ? KeyRound : Lock} tone="warning" />}
        title={t(`clipboard.${reason}.title`)}
        detail={t(`clipboard.${reason}.detail`)}
      >
        <Button
          size="chip"
          label={t(isKeyLost ? 'clipboard.keyLost.action' : 'common.retry')}
          onPress={onAction}
        />
      </PanelMessage>
    </ScrollView>
  );
}

export function ClipboardPanel() {
  const { core, showNotice } = useKeyboard();
  const { history } = core.clipboard;
  const { status: historyStatus, pinned, recent } = useStore(history.state);
  // Anyone can open the keyboard there by replying to a notification.
  const isScreenLocked = useStore(
    core.services.keyboardWindow.state,
    state => state.isScreenLocked,
  );
  const status = isScreenLocked ? 'screenLocked' : historyStatus;
  const [selectedItem, setSelectedItem] = useState<EntryItem | null>(null);

  useEffect(() => {
    history.load();
  }, [history]);

  function openActions(item: EntryItem): void {
    playHaptic(core);
    setSelectedItem(item);
  }

  const showSaveError = () =>
    showNotice({ message: t('clipboard.saveFailed') });

  return (
    <View testID="clipboard-panel" className="flex-1">
      <View className="flex-1 justify-center">
        {status === 'loading' && <Spinner />}
        {status === 'screenLocked' && (
          <PanelMessage
            icon={<Icon glyph={Lock} tone="accent" />}
            title={t('clipboard.screenLocked.title')}
            detail={t('clipboard.screenLocked.detail')}
          />
        )}
        {status === 'ready' && (
          <ClipList
            pinned={pinned}
            recent={recent}
            onOpenActions={openActions}
          />
        )}
        {status === 'unavailable' && (
          <HistoryFailure isKeyLost={false} onAction={history.load} />
        )}
        {status === 'keyLost' && (
          <HistoryFailure
            isKeyLost
            onAction={() => history.deleteAll().catch(showSaveError)}
          />
        )}
      </View>
      <BottomRow>
        <Icon glyph={Lock} size={14} tone="mutedText" />
        <AppText
          size="micro"
          tone="mutedText"
          numberOfLines={2}
          className="shrink"
        >
          {t('clipboard.encrypted')}
        </AppText>
      </BottomRow>
      {status === 'ready' && selectedItem && (
        <EntryActions
          item={selectedItem}
          onClose={() => setSelectedItem(null)}
          onError={showSaveError}
        />
      )}
    </View>
  );
}
