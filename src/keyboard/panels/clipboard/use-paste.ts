import { useMemo } from 'react';
import { pasteImage } from '../../../clipboard/paste-image';
import { t } from '../../../i18n';
import type { ImageSource } from '../../../services/images';
import { useKeyboard } from '../../keyboard-context';
import { playHaptic } from '../../keys/key-feedback';

/** The ways to paste into the host field. A successful paste returns to the keys. */
export function usePaste() {
  const { core, editor, activePanel, showNotice } = useKeyboard();

  return useMemo(() => {
    const { clipboard, services } = core;

    function finishPaste(): void {
      playHaptic(core);
      clipboard.dismissPasteOffer();
      activePanel.setState(null);
      showNotice(null);
    }

    return {
      pasteText(text: string): void {
        editor.insertIntoHost(text);
        finishPaste();
      },
      /** For a clip that Keyglot does not hold: the host reads the system clipboard itself. */
      pasteSystemClip(): void {
        const field = services.editor.info.getState();
        if (field !== null) {
          services.editor.pasteSystemClip(field.editorId);
        }
        finishPaste();
      },
      async pasteImage(source: ImageSource) {
        const result = await pasteImage(services, source);
        if (result === 'committed') {
          finishPaste();
        } else {
          showNotice({
            message: t(
              result === 'rejected'
                ? 'clipboard.imageRejected'
                : 'clipboard.imageUnreadable',
            ),
          });
        }
        return result;
      },
    };
  }, [core, editor, activePanel, showNotice]);
}
