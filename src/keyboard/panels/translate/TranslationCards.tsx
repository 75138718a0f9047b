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

/** The one card to show: a late reply, else the meaning check, else the incoming message. */
function useCard() {
  const { incoming, reply, meaningCheck, replacements } = useAi();
  const myLang = useStore(useCore().languagePair, pair => pair.myLang);
  const incomingState = useStore(incoming.state);
  const checkState = useStore(meaningCheck.state);
  const replyState = useStore(reply.state);
  const isReplyStale = useStore(reply.isStale);

  if (replyState.result !== null && isReplyStale) {
    const text = replyState.result.output;
    return (
      <MessageCard
        key="late"
        testID="late-translation-card"
        title={t('translate.late')}
        state={{ ...replyState, result: { text, isTruncated: false } }}
        onDismiss={reply.reset}
        action={<CopyButton variant="secondary" size="chip" text={text} />}
      />
    );
  }
  if (!isIdle(checkState)) {
    return (
      <MessageCard
        key="check"
        testID="meaning-card"
        title={t('translate.checkTitle', { language: getLanguageName(myLang) })}
        state={checkState}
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
  if (isIdle(incomingState)) {
    return null;
  }
  const detectedLang = incomingState.result?.detectedLang;
  return (
    <MessageCard
      key="incoming"
      testID="incoming-card"
      title={
        detectedLang
          ? t('translate.incomingFrom', {
              language: getLanguageName(detectedLang),
            })
          : t('translate.incoming')
      }
      state={incomingState}
      onRetry={incoming.retry}
      onDismiss={incoming.dismiss}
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
  const { isCompact } = useKeyboardMetrics();
  const { reason } = useGate('translate');
  const myLang = useStore(useCore().languagePair, pair => pair.myLang);
  const isOffered = useStore(useAi().incoming.isOffered);
  const missingDetails = useMissingDetails();
  const card = useCard();

  const warning = missingDetails.length > 0 && (
    <MissingDetails key="missing" details={missingDetails} />
  );
  const offer = isOffered && <ClipOffer key="offer" />;
  const hint = !isTypingLanguage(myLang) && (
    <OtherKeyboardHint key="keyboard" language={myLang} />
  );
  const isReplyCard = card !== null && card.key !== 'incoming';
  const items = (
    isReplyCard ? [card, warning] : [warning, offer, card, hint]
  ).filter(Boolean);

  if (items.length > 0) {
    return isCompact ? items[0] : items;
  }
  return (
    <PanelNote
      feature="translate"
      isWarning={reason !== null}
      text={
        reason
          ? t(`failure.${reason}`)
          : t('translate.hint', { language: getLanguageName(myLang) })
      }
    />
  );
}
