import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../i18n';
import { useKeyboard } from './keyboard-context';
import type { PanelId } from './keyboard-model';
import { KeyGrid } from './keys/KeyGrid';
import { useKeyboardMetrics } from './metrics';
import { NoticeBar } from './NoticeBar';
import { AiActionStrip } from './panels/ai/AiActionStrip';
import { AskPanel } from './panels/ask/AskPanel';
import { ClipboardPanel } from './panels/clipboard/ClipboardPanel';
import { PasteChip } from './panels/clipboard/PasteChip';
import { EmojiPanel } from './panels/emoji/EmojiPanel';
import { GrammarPanel } from './panels/grammar/GrammarPanel';
import { RewritePanel } from './panels/rewrite/RewritePanel';
import { LanguagePicker } from './panels/translate/LanguagePicker';
import { TranslationBar } from './panels/translate/TranslationBar';
import { SuggestionStrip } from './suggestions/SuggestionStrip';
import { Toolbar } from './toolbar/Toolbar';

/** In dp: an answer gets about the height that its question and the keys had. */
const ANSWER_EXTRA_HEIGHT = 100;

/** A switch rather than a table, so that Metro evaluates a panel's modules on first use. */
function renderPanel(panelId: PanelId | null): ReactNode {
  switch (panelId) {
    case 'grammar':
      return <GrammarPanel />;
    case 'rewrite':
      return <RewritePanel />;
    case 'ask':
      return <AskPanel />;
    case 'emoji':
      return <EmojiPanel />;
    case 'clipboard':
      return <ClipboardPanel />;
    case 'theirLanguage':
      return <LanguagePicker side="theirLang" />;
    case 'myLanguage':
      return <LanguagePicker side="myLang" />;
    case null:
      return <TranslationBar />;
  }
}

export function KeyboardBody() {
  const { editor, activePanel, notice, showNotice } = useKeyboard();
  const { isCompact, panelHeight, stripHeight } = useKeyboardMetrics();
  const panelId = useStore(activePanel);
  const currentNotice = useStore(notice);
  const focusedBuffer = useStore(editor.focusedBuffer);
  const areKeysVisible = panelId === null || focusedBuffer !== null;
  const isStripVisible = areKeysVisible && focusedBuffer?.kind !== 'search';
  const height = panelHeight + (panelId === 'ask' ? ANSWER_EXTRA_HEIGHT : 0);

  function handlePanelError() {
    activePanel.setState(null);
    showNotice({ message: t('toolbar.panelFailed') });
  }

  return (
    <>
      <ErrorBoundary fallback={null} resetKeys={[panelId]}>
        <Toolbar />
      </ErrorBoundary>
      <View
        className={isCompact && areKeysVisible ? 'shrink-0' : 'shrink'}
        style={areKeysVisible ? undefined : { height }}
      >
        <ErrorBoundary key={panelId} fallback={null} onError={handlePanelError}>
          {renderPanel(panelId)}
        </ErrorBoundary>
        {!isStripVisible && currentNotice && (
          <View className="absolute left-0 right-0 top-0">
            <NoticeBar notice={currentNotice} />
          </View>
        )}
      </View>
      {isStripVisible && (
        <View className="justify-center" style={{ minHeight: stripHeight }}>
          {currentNotice ? (
            <NoticeBar notice={currentNotice} />
          ) : (
            <ErrorBoundary fallback={null} resetKeys={[panelId]}>
              <AiActionStrip>
                <PasteChip>
                  <SuggestionStrip />
                </PasteChip>
              </AiActionStrip>
            </ErrorBoundary>
          )}
        </View>
      )}
      {areKeysVisible && <KeyGrid />}
    </>
  );
}
