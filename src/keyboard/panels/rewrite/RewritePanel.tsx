import Pencil from 'lucide-react-native/icons/pencil';
import { type ComponentProps, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { t } from '../../../i18n';
import { BufferView } from '../../buffer/BufferView';
import { useKeyboard } from '../../keyboard-context';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { CopyButton } from '../ai/CopyButton';
import { PanelFooter } from '../ai/PanelFooter';
import { useBufferFocus } from '../ai/use-buffer-focus';
import { RewriteOptions } from './RewriteOptions';
import { RewriteStatus } from './RewriteStatus';

type UseButtonProps = Pick<ComponentProps<typeof Button>, 'size' | 'className'>;

/** Use, or Copy once the field no longer holds the text that was rewritten. */
function UseButton(props: UseButtonProps) {
  const { editor, activePanel } = useKeyboard();
  const { rewrite } = useAi();
  const isStale = useStore(rewrite.isStale);
  const text = useStore(rewrite.buffer.state, state => state.text);

  async function applyRewrite() {
    if (await rewrite.apply()) {
      activePanel.setState(null);
    } else {
      // The note that explains why is under the unfocused result.
      editor.focusBuffer(null);
    }
  }

  return isStale ? (
    <CopyButton text={text} {...props} />
  ) : (
    <Button
      label={t('rewrite.use')}
      isDisabled={text.trim() === ''}
      onPress={applyRewrite}
      {...props}
    />
  );
}

export function RewritePanel() {
  const { editor } = useKeyboard();
  const { rewrite } = useAi();
  const { isCompact } = useKeyboardMetrics();
  const { isLoading, failure, result } = useStore(rewrite.state);
  const isStale = useStore(rewrite.isStale);
  const isConfirming = useStore(rewrite.isConfirming);
  const isFieldEmpty = useStore(
    rewrite.preview,
    preview => preview.failure === 'emptyField',
  );
  const isEditing = useBufferFocus(rewrite.buffer);
  const isResultShown =
    result !== null && !isLoading && failure === null && !isConfirming;
  const isSingleRow = isEditing && isCompact;
  const editingHeightClass = isCompact ? 'h-10 flex-1' : 'h-[72px] shrink';

  useAnnouncement(result?.output ?? null);
  useLayoutEffect(() => {
    rewrite.open();
    return rewrite.close;
  }, [rewrite]);

  return (
    <View
      className={`gap-2 px-2 ${isEditing ? 'shrink' : 'flex-1 pb-2'} ${
        isSingleRow ? 'flex-row items-center' : 'pt-1'
      }`}
    >
      {!isSingleRow && (
        <RewriteOptions>
          {isEditing ? (
            <UseButton size="chip" className="min-w-20" />
          ) : (
            <Button
              variant={result ? 'secondary' : 'primary'}
              size="chip"
              label={t('feature.rewrite')}
              accessibilityLabel={t('rewrite.submit')}
              isDisabled={isLoading || isFieldEmpty}
              onPress={rewrite.rewrite}
            />
          )}
        </RewriteOptions>
      )}
      {isResultShown ? (
        <BufferView
          buffer={rewrite.buffer}
          label={t('rewrite.result')}
          placeholder={t('rewrite.emptyResult')}
          className={isEditing ? editingHeightClass : 'flex-1'}
        />
      ) : (
        <RewriteStatus />
      )}
      {isSingleRow && <UseButton size="chip" className="min-w-20" />}
      {isResultShown && !isEditing && (
        <PanelFooter
          feature="rewrite"
          isWarning={isStale}
          text={t(isStale ? 'ai.stale' : 'ai.mistakes')}
        >
          <Button
            variant="secondary"
            className="flex-1"
            glyph={Pencil}
            label={t('rewrite.edit')}
            onPress={() => editor.focusBuffer(rewrite.buffer)}
          />
          <UseButton className="flex-1" />
        </PanelFooter>
      )}
    </View>
  );
}
