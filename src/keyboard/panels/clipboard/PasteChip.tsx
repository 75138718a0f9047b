import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createPreview } from '../../../clipboard/clip-text';
import { PASTE_OFFER_DURATION_MS } from '../../../clipboard/limits';
import { acceptsMimeType } from '../../../clipboard/paste-image';
import type { ObservedClip } from '../../../clipboard/types';
import { Button } from '../../../components/Button';
import type { Glyph } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useCore } from '../../../core/CoreProvider';
import { isPasswordField } from '../../../editor/protected-field';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import { getEntryImage } from './panel-rows';
import { usePaste } from './use-paste';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  glyph?: Glyph;
  onPress: () => void;
}

function Chip({ glyph = ClipboardPaste, ...buttonProps }: ChipProps) {
  const { dismissPasteOffer } = useCore().clipboard;
  return (
    <View
      testID="paste-chip"
      className="flex-row items-center gap-2 pl-12 pr-2"
    >
      <View className="flex-1 flex-row justify-center">
        <Button
          variant="secondary"
          size="chip"
          glyph={glyph}
          className="shrink"
          {...buttonProps}
        />
      </View>
      <IconButton
        glyph={X}
        size="compact"
        label={t('clipboard.chip.dismiss')}
        onPress={dismissPasteOffer}
      />
    </View>
  );
}

interface OfferProps {
  clip: ObservedClip;
  /** Shown when the clip cannot be pasted here. */
  children: ReactNode;
}

/** An image is pasted from its history entry, since the source app's URI grant expires. */
function ImageChip({ clip, children }: OfferProps) {
  const { history } = useCore().clipboard;
  const { pasteImage } = usePaste();
  const entry = useStore(history.state, ({ pinned, recent }) =>
    [...recent, ...pinned].find(({ createdAt }) => createdAt === clip.copiedAt),
  );
  const image = entry && getEntryImage(entry);

  useEffect(() => {
    history.load();
  }, [history]);

  return image ? (
    <Chip
      glyph={ImageIcon}
      label={t('clipboard.chip.image')}
      onPress={() => pasteImage(image)}
    />
  ) : (
    children
  );
}

function OfferedClip({ clip, children }: OfferProps) {
  const field = useStore(useCore().services.editor.info);
  const { pasteText, pasteSystemClip } = usePaste();
  const { content } = clip;

  if (content.kind === 'image') {
    return acceptsMimeType(field, content.mimeType) ? (
      <ImageChip clip={clip}>{children}</ImageChip>
    ) : (
      children
    );
  }
  if (content.kind === 'private' || (field && isPasswordField(field))) {
    return (
      <Chip label={t('clipboard.chip.hidden')} onPress={pasteSystemClip} />
    );
  }
  const preview = createPreview(content.text);
  if (preview === '') {
    return children;
  }
  return (
    <Chip
      label={preview}
      accessibilityLabel={t('clipboard.chip.label', { content: preview })}
      onPress={content.isCut ? pasteSystemClip : () => pasteText(content.text)}
    />
  );
}

interface PasteChipProps {
  children: ReactNode;
}

/** Shows a fresh clip in place of `children` until the user types, pastes or dismisses it. */
export function PasteChip({ children }: PasteChipProps) {
  const { core, editor } = useKeyboard();
  const { pasteOffer, dismissPasteOffer } = core.clipboard;
  const clip = useStore(pasteOffer);
  const focusedBuffer = useStore(editor.focusedBuffer);
  // Timers stop while the keyboard is hidden, so the age is checked again when it is shown.
  const isVisible = useStore(
    core.services.keyboardWindow.state,
    state => state.isVisible,
  );
  const expiresAt = (clip?.copiedAt ?? 0) + PASTE_OFFER_DURATION_MS;

  useEffect(() => {
    if (clip === null || !isVisible) {
      return;
    }
    const timer = setTimeout(dismissPasteOffer, expiresAt - Date.now());
    const unsubscribe = editor.onHostEdit(origin => {
      // Placing the cursor, or a restart by the host, often comes just before the paste.
      if (origin === 'keyboard') {
        dismissPasteOffer();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clip, expiresAt, isVisible, editor, dismissPasteOffer]);

  if (clip === null || focusedBuffer !== null || Date.now() >= expiresAt) {
    return children;
  }
  return <OfferedClip clip={clip}>{children}</OfferedClip>;
}
