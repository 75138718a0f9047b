import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Spinner } from '../../../components/Spinner';
import { createTextBuffer } from '../../../editor/text-buffer';
import type { Emoji } from '../../../emoji/types';
import { useKeyboard } from '../../keyboard-context';
import { playHaptic, playKeyFeedback } from '../../keys/key-feedback';
import { EmojiGrid } from './EmojiGrid';
import { EmojiSearch } from './EmojiSearch';
import { SkinTonePicker } from './SkinTonePicker';
import { useEmojiLibrary } from './use-emoji-library';

export function EmojiPanel() {
  const { core, editor } = useKeyboard();
  const library = useEmojiLibrary();
  const [buffer] = useState(() =>
    createTextBuffer({
      kind: 'search',
      onSubmit: () => editor.focusBuffer(null),
    }),
  );
  const isSearching = useStore(editor.focusedBuffer) === buffer;
  const [skinToneEmoji, setSkinToneEmoji] = useState<Emoji | null>(null);

  const insertEmoji = useCallback(
    (emoji: Emoji, variant: string) => {
      editor.insertIntoHost(variant);
      playKeyFeedback(core, 'character');
      library?.recordUse(emoji, variant);
      setSkinToneEmoji(null);
    },
    [core, editor, library],
  );

  const openSkinTones = useCallback(
    (emoji: Emoji) => {
      playHaptic(core);
      setSkinToneEmoji(emoji);
    },
    [core],
  );

  function openSearch(): void {
    buffer.setText('');
    editor.focusBuffer(buffer);
  }

  if (library === null) {
    return (
      <View className="flex-1 justify-center">
        <Spinner />
      </View>
    );
  }
  return (
    <View testID="emoji-panel" className={isSearching ? '' : 'flex-1'}>
      {isSearching ? (
        <EmojiSearch
          library={library}
          buffer={buffer}
          onSelect={insertEmoji}
          onOpenSkinTones={openSkinTones}
          onClose={() => editor.focusBuffer(null)}
        />
      ) : (
        <EmojiGrid
          library={library}
          onSelect={insertEmoji}
          onOpenSkinTones={openSkinTones}
          onOpenSearch={openSearch}
        />
      )}
      {skinToneEmoji && (
        <SkinTonePicker
          emoji={skinToneEmoji}
          onSelect={insertEmoji}
          onClose={() => setSkinToneEmoji(null)}
        />
      )}
    </View>
  );
}
