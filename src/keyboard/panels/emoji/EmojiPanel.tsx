import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { createTextBuffer } from '../../../editor/text-buffer';
import type { Emoji } from '../../../emoji/types';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { useKeyboard } from '../../keyboard-context';
import { BottomRow } from '../picker/BottomRow';
import { EmojiGrid } from './EmojiGrid';
import { EmojiSearch } from './EmojiSearch';
import { SkinTonePicker } from './SkinTonePicker';
import { useEmojiLibrary } from './use-emoji-library';

interface SearchButtonProps {
  onPress: () => void;
}

function SearchButton({ onPress }: SearchButtonProps) {
  const { hasOutlines } = useTheme();
  const outlineClass = hasOutlines ? 'border border-border' : '';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      hitSlop={{ top: 4, bottom: 4 }}
      className={`h-[42px] flex-1 flex-row items-center justify-center gap-2 rounded-lg bg-key px-3 active:opacity-70 ${outlineClass}`}
    >
      <Icon glyph={Search} size={16} tone="mutedText" />
      <AppText size="label" tone="mutedText" numberOfLines={1}>
        {t('emoji.search')}
      </AppText>
    </Pressable>
  );
}

export function EmojiPanel() {
  const { editor } = useKeyboard();
  const library = useEmojiLibrary();
  const [buffer] = useState(() =>
    createTextBuffer({
      kind: 'search',
      onSubmit: () => editor.focusBuffer(null),
    }),
  );
  const isSearching = useStore(editor.focusedBuffer) === buffer;
  const [skinToneEmoji, setSkinToneEmoji] = useState<Emoji | null>(null);

  useEffect(
    () => () => {
      if (editor.focusedBuffer.getState() === buffer) {
        editor.focusBuffer(null);
      }
    },
    [editor, buffer],
  );

  const insertEmoji = useCallback(
    (emoji: Emoji, variant: string) => {
      editor.insertIntoHost(variant);
      library?.recordUse(emoji, variant);
      setSkinToneEmoji(null);
    },
    [editor, library],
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
          onOpenSkinTones={setSkinToneEmoji}
          onClose={() => editor.focusBuffer(null)}
        />
      ) : (
        <>
          <EmojiGrid
            library={library}
            onSelect={insertEmoji}
            onOpenSkinTones={setSkinToneEmoji}
          />
          <BottomRow>
            <SearchButton onPress={openSearch} />
          </BottomRow>
        </>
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
