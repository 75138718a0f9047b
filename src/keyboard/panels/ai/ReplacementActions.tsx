import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';
import { CheckMeaningButton } from '../translate/CheckMeaningButton';
import { useAi } from './ai-context';
import { FittedRow } from '../shared/FittedRow';
import { UndoButton } from './UndoButton';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';

/** In dp: the width that both buttons and the short reminder need. */
const FULL_ROW_WIDTH = 360;

interface ReplacementActionsProps {
  undoExpiresAt: number | null;
  canCheckMeaning: boolean;
}

/** The strip after AI output has replaced the user's text. */
export function ReplacementActions({
  undoExpiresAt,
  canCheckMeaning,
}: ReplacementActionsProps) {
  const { replacements } = useAi();
  const { width } = useKeyboardMetrics();
  const hasBothButtons = undoExpiresAt !== null && canCheckMeaning;
  useAnnouncement(t('ai.replaced'));
  return (
    <FittedRow minWidth={FULL_ROW_WIDTH} className="gap-2 px-2">
      {undoExpiresAt !== null && (
        <UndoButton
          key={undoExpiresAt}
          expiresAt={undoExpiresAt}
          onPress={replacements.restore}
        />
      )}
      {canCheckMeaning && <CheckMeaningButton />}
      {(!hasBothButtons || width >= FULL_ROW_WIDTH) && (
        <AppText
          size="micro"
          tone="mutedText"
          numberOfLines={2}
          className="flex-1 pr-1 text-right"
        >
          {t(hasBothButtons ? 'ai.review' : 'ai.mistakes')}
        </AppText>
      )}
    </FittedRow>
  );
}
