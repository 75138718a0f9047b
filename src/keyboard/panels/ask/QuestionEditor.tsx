import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { BufferView } from '../../buffer/BufferView';
import { useKeyboard } from '../../keyboard-context';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { PanelNote } from '../ai/PanelNote';
import { FittedRow } from '../shared/FittedRow';

const BUTTON_ROW_WIDTH = 360;

export function QuestionEditor() {
  const { core } = useKeyboard();
  const { ask } = useAi();
  const { isCompact } = useKeyboardMetrics();
  const isEmpty = useStore(
    ask.question.state,
    ({ text }) => text.trim() === '',
  );
  const isTruncated = useStore(ask.isTruncated);
  const hasAnswer = useStore(ask.state, ({ result }) => result !== null);
  const canPaste = useStore(core.clipboard.copiedText, clip => clip !== null);

  return (
    <View className={`shrink px-2 ${isCompact ? '' : 'gap-2 pt-1'}`}>
      <View
        className={`shrink gap-2 ${isCompact ? 'flex-row items-center' : ''}`}
      >
        <BufferView
          buffer={ask.question}
          label={t('ask.question')}
          placeholder={t('ask.placeholder')}
          className={isCompact ? 'h-10 flex-1' : 'h-[72px] shrink'}
        />
        <FittedRow minWidth={BUTTON_ROW_WIDTH} className="gap-2">
          <Button
            variant="secondary"
            size="chip"
            glyph={hasAnswer ? undefined : ClipboardPaste}
            label={t('ask.paste')}
            isDisabled={!canPaste}
            onPress={ask.paste}
          />
          {!isEmpty && (
            <Button
              variant="secondary"
              size="chip"
              label={t('ask.clear')}
              onPress={() => ask.question.setText('')}
            />
          )}
          {hasAnswer && (
            <Button
              variant="secondary"
              size="chip"
              className="shrink"
              label={t('common.cancel')}
              onPress={ask.cancelEditing}
            />
          )}
          <Button
            size="chip"
            className="ml-auto"
            label={t('feature.ask')}
            accessibilityLabel={t('ask.submit')}
            isDisabled={isEmpty}
            onPress={ask.submit}
          >
            <Icon glyph={ArrowRight} size={16} tone="onAccent" />
          </Button>
        </FittedRow>
      </View>
      {(isTruncated || !isCompact) && (
        <PanelNote
          feature="ask"
          isWarning={isTruncated}
          text={t(isTruncated ? 'ai.truncated' : 'ask.mistakes')}
        />
      )}
    </View>
  );
}
