import { t } from '../../i18n';
import { toLowerCase } from '../../languages/casing';
import type { KeyboardModel } from '../keyboard-model';

/** Stops suggesting `word` and offers to undo that. */
export async function forgetSuggestion(
  { core, editor, showNotice }: KeyboardModel,
  word: string,
): Promise<void> {
  const showFailure = () =>
    showNotice({ message: t('suggestions.saveFailed') });
  try {
    const undo = await core.vocabulary.forgetWord(
      toLowerCase(word, editor.input.getState().language),
    );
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
