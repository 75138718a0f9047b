import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isIdle } from '../../../ai/request-flow';
import { findMissingDetails } from '../../../ai/translate/detail-check';
import { Button } from '../../../components/Button';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import {
  getLanguageName,
  isTypingLanguage,
} from '../../../languages/language-table';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { CopyButton } from '../ai/CopyButton';
import { PanelNote } from '../ai/PanelNote';
import { useGate } from '../ai/use-gate';
import { ClipOffer } from './ClipOffer';
import { MessageCard } from './MessageCard';
import { MissingDetails } from './MissingDetails';
import { OtherKeyboardHint } from './OtherKeyboardHint';

function IncomingCard() {
  const { incoming } = useAi();
  const state = useStore(incoming.state);
  const detectedLang = state.result?.detectedLang;
  const language = detectedLang && getLanguageName(detectedLang);
  return (
    <MessageCard
      testID="incoming-card"
      title={
        language
          ? t('translate.incomingFrom', { language })
          : t('translate.incoming')
      }
      state={state}
      onRetry={incoming.retry}
      onDismiss={incoming.dismiss}
    />
  );
}

/** A translation of the reply that arrived after the user had edited the field. */
function LateReplyCard() {
  const { reply } = useAi();
  const state = useStore(reply.state);
  const text = state.result?.output ?? '';
  return (
    <MessageCard
      testID="late-translation-card"
      title={t('translate.late')}
      state={{ ...state, result: { text, isTruncated: false } }}
      onDismiss={reply.reset}
      action={<CopyButton variant="secondary" size="chip" text={text} />}
    />
  );
}

function MeaningCard() {
  const { meaningCheck, replacements } = useAi();
  const state = useStore(meaningCheck.state);
  const myLang = useStore(useCore().languagePair, pair => pair.myLang);
  return (
    <MessageCard
      testID="meaning-card"
      title={t('translate.checkTitle', { language: getLanguageName(myLang) })}
      state={state}
      onRetry={meaningCheck.check}
      onDismiss={meaningCheck.reset}
      action={
        <Button
          variant="secondary"
          size="chip"
          glyph={Undo2}
          label={t('translate.restore')}
          onPress={replacements.restore}
        />
      }
    />
  );
}

function useMissingDetails(): string[] {
  const { replacement } = useStore(useAi().replacements.state);
  return useMemo(
    () =>
      replacement?.request.feature === 'translate'
        ? findMissingDetails(replacement.originalText, replacement.draft.text)
        : [],
    [replacement],
  );
}

/** What Translation Mode has to say. A low window has room for the first item only. */
export function TranslationCards() {
  const { incoming, reply, meaningCheck } = useAi();
  const { isCompact } = useKeyboardMetrics();
  const { reason } = useGate('translate');
  const { languagePair, services } = useCore();
  const myLang = useStore(languagePair, pair => pair.myLang);
  const isScreenLocked = useStore(
    services.keyboardWindow.state,
    state => state.isScreenLocked,
  );
  const hasIncoming = !useStore(incoming.state, isIdle) && !isScreenLocked;
  const hasMeaningCheck = !useStore(meaningCheck.state, isIdle);
  const hasReplyResult = useStore(reply.state, ({ result }) => result !== null);
  const isReplyLate = useStore(reply.isStale) && hasReplyResult;
  const isOffered = useStore(incoming.isOffered);
  const missingDetails = useMissingDetails();
  const isAboutReply = isReplyLate || hasMeaningCheck;

  const items = [
    isReplyLate && <LateReplyCard key="late" />,
    hasMeaningCheck && <MeaningCard key="meaning" />,
    missingDetails.length > 0 && (
      <MissingDetails key="missing" details={missingDetails} />
    ),
    !isAboutReply && isOffered && <ClipOffer key="offer" />,
    !isAboutReply && hasIncoming && <IncomingCard key="incoming" />,
    !isAboutReply && !isTypingLanguage(myLang) && (
      <OtherKeyboardHint key="keyboard" language={myLang} />
    ),
  ].filter(Boolean);

  if (items.length > 0) {
    return isCompact ? items[0] : items;
  }
  return (
    <PanelNote
      feature="translate"
      isWarning={reason !== null}
      text={reason ? t(`failure.${reason}`) : t('translate.hint')}
    />
  );
}
