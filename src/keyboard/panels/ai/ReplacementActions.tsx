import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';
import { FittedRow } from '../shared/FittedRow';
import { CheckMeaningButton } from '../translate/CheckMeaningButton';
import { UndoButton } from './UndoButton';

/** In dp: the width that both buttons and the short reminder need. */
const FULL_ROW_WIDTH = 360;

interface ReplacementActionsProps {
  undoExpiresAt: number | null;
  canCheckMeaning: boolean;
  onUndo: () => void;
}

/** The strip after AI output has replaced the user's text. */
export function ReplacementActions({
  undoExpiresAt,
  canCheckMeaning,
  onUndo,
}: ReplacementActionsProps) {
  const { width } = useKeyboardMetrics();
  const hasBothButtons = undoExpiresAt !== null && canCheckMeaning;
  useAnnouncement(t('ai.replaced'));
  return (
    <FittedRow minWidth={FULL_ROW_WIDTH} className="gap-2 px-2">
      {undoExpiresAt !== null && (
        <UndoButton
          key={undoExpiresAt}
          expiresAt={undoExpiresAt}
          onPress={onUndo}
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
