import { t } from '../../i18n';
import type { KeyboardModel } from '../keyboard-model';

/** Stops suggesting `word` and offers to undo that. */
export async function forgetSuggestion(
  { core, showNotice }: KeyboardModel,
  word: string,
): Promise<void> {
  const showFailure = () =>
    showNotice({ message: t('suggestions.saveFailed') });
  try {
    const undo = await core.vocabulary.forgetWord(word);
    showNotice({
      message: t('suggestions.forgotten', { word }),
      action: {
        label: t('common.undo'),
        onPress() {
          showNotice(null);
          undo().catch(showFailure);
        },
      },
    });
  } catch {
    showFailure();
  }
}
