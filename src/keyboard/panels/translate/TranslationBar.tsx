import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isFieldReason } from '../../../ai/gate';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { useGate } from '../ai/use-gate';
import { FittedRow } from '../shared/FittedRow';
import { LanguageChips } from './LanguageChips';
import { TranslationCards } from './TranslationCards';
import { useTranslateReply } from './use-translate-reply';

/** In dp. In a narrower row, the language names need the room that the arrow would take. */
const FULL_ROW_WIDTH = 390;

function TranslateReplyButton() {
  const { reply, replacements } = useAi();
  const { width } = useKeyboardMetrics();
  const { reason } = useGate('translate');
  const translateReply = useTranslateReply();
  const isLoading = useStore(reply.state, state => state.isLoading);
  const holdsTranslation = useStore(
    replacements.state,
    ({ replacement }) => replacement?.request.feature === 'translate',
  );
  const isDisabled = isLoading || holdsTranslation;
  return (
    <View className={reason && !isDisabled ? 'opacity-40' : 'opacity-100'}>
      <Button
        size="chip"
        label={t('feature.translate')}
        accessibilityLabel={t('translate.reply')}
        isDisabled={isDisabled}
        onPress={translateReply}
      >
        {width >= FULL_ROW_WIDTH && (
          <Icon glyph={ArrowRight} size={16} tone="onAccent" />
        )}
      </Button>
    </View>
  );
}

/** Translation Mode, above the keys. */
export function TranslationBar() {
  const { isCompact } = useKeyboardMetrics();
  const { reason } = useGate('translate');
  const isModeOn = useStore(
    useCore().languagePair,
    pair => pair.translationModeOn,
  );

  if (!isModeOn || isFieldReason(reason)) {
    return null;
  }
  if (isCompact) {
    return (
      <View className="flex-row items-center gap-2 px-2 pb-1">
        <LanguageChips />
        <View className="flex-1">
          <TranslationCards />
        </View>
        <TranslateReplyButton />
      </View>
    );
  }
  return (
    <View className="shrink gap-2 px-2 pt-1">
      <FittedRow minWidth={FULL_ROW_WIDTH} className="justify-between gap-2">
        <LanguageChips />
        <TranslateReplyButton />
      </FittedRow>
      <TranslationCards />
    </View>
  );
}
