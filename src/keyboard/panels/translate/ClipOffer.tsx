import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { useAi } from '../ai/ai-context';
import { useGate } from '../ai/use-gate';

/** Stands for a clip that is not translated automatically. It shows none of the clip's text. */
export function ClipOffer() {
  const { incoming } = useAi();
  const { runIfOpen } = useGate('translate');
  return (
    <View className="flex-row items-center justify-between gap-2 pr-0.5">
      <Button
        variant="secondary"
        size="chip"
        className="shrink"
        glyph={ClipboardPaste}
        label={t('translate.offer')}
        onPress={() => runIfOpen(incoming.acceptOffer)}
      />
      <IconButton
        size="compact"
        glyph={X}
        label={t('translate.dismissOffer')}
        onPress={incoming.dismissOffer}
      />
    </View>
  );
}
