import Clipboard from 'lucide-react-native/icons/clipboard';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Smile from 'lucide-react-native/icons/smile';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useStore } from 'zustand';
import type { Glyph } from '../../components/Icon';
import { t } from '../../i18n';
import { useKeyboard } from '../keyboard-context';
import { useKeyboardMetrics } from '../metrics';
import { useAi } from '../panels/ai/ai-context';
import { createFailureNotice } from '../panels/ai/failure-notice';
import { useGate } from '../panels/ai/use-gate';
import { FittedRow } from '../panels/shared/FittedRow';
import { ToolbarButton } from './ToolbarButton';

const MIN_ROW_WIDTH = 340;

function TranslateButton() {
  const { core, activePanel, showNotice } = useKeyboard();
  const { setTranslationMode } = useAi();
  const { reason, runIfOpen } = useGate('translate');
  const isModeOn = useStore(core.languagePair, pair => pair.translationModeOn);
  const panelId = useStore(activePanel);
  const isPickerOpen = panelId === 'theirLanguage' || panelId === 'myLanguage';

  function switchModeOn() {
    activePanel.setState(null);
    setTranslationMode(true);
  }

  function handlePress() {
    if (!isModeOn) {
      runIfOpen(switchModeOn);
    } else if (panelId !== null) {
      activePanel.setState(null);
    } else {
      setTranslationMode(false);
      showNotice(reason && createFailureNotice(core, reason));
    }
  }

  return (
    <ToolbarButton
      testID="toolbar-translate"
      glyph={Languages}
      label={t('feature.translate')}
      isActive={isModeOn && (panelId === null || isPickerOpen)}
      unavailableReason={reason ? t(`failure.${reason}`) : undefined}
      onPress={handlePress}
    />
  );
}

interface AiPanelButtonProps {
  feature: 'grammar' | 'rewrite' | 'ask';
  glyph: Glyph;
}

function AiPanelButton({ feature, glyph }: AiPanelButtonProps) {
  const { activePanel } = useKeyboard();
  const model = useAi();
  const { reason, runIfOpen } = useGate(feature);
  const isActive = useStore(activePanel, panelId => panelId === feature);

  function handlePress() {
    const { isLoading, result } = model[feature].state.getState();
    if (!isActive && result !== null) {
      // Returning to a result sends nothing, so it works after the last request or offline.
      activePanel.setState(feature);
    } else if (!isActive) {
      runIfOpen(() => activePanel.setState(feature));
    } else if (!isLoading) {
      // The second half of a double tap must not cancel the request that the first half sent.
      activePanel.setState(null);
    }
  }

  return (
    <ToolbarButton
      testID={`toolbar-${feature}`}
      glyph={glyph}
      label={t(`feature.${feature}`)}
      isActive={isActive}
      unavailableReason={reason ? t(`failure.${reason}`) : undefined}
      onPress={handlePress}
    />
  );
}

interface PanelButtonProps {
  panelId: 'emoji' | 'clipboard';
  glyph: Glyph;
}

function PanelButton({ panelId, glyph }: PanelButtonProps) {
  const { activePanel, showNotice } = useKeyboard();
  const isActive = useStore(activePanel, activeId => activeId === panelId);

  function handlePress() {
    showNotice(null);
    activePanel.setState(isActive ? null : panelId);
  }

  return (
    <ToolbarButton
      testID={`toolbar-${panelId}`}
      glyph={glyph}
      label={t(`toolbar.${panelId}`)}
      isActive={isActive}
      onPress={handlePress}
    />
  );
}

export function Toolbar() {
  const { isCompact } = useKeyboardMetrics();
  return (
    <FittedRow
      minWidth={MIN_ROW_WIDTH}
      className={`px-1 ${isCompact ? 'py-0.5' : 'py-1'}`}
    >
      <TranslateButton />
      <AiPanelButton feature="grammar" glyph={SpellCheck} />
      <AiPanelButton feature="rewrite" glyph={WandSparkles} />
      <AiPanelButton feature="ask" glyph={MessageCircleQuestionMark} />
      <PanelButton panelId="emoji" glyph={Smile} />
      <PanelButton panelId="clipboard" glyph={Clipboard} />
    </FittedRow>
  );
}
