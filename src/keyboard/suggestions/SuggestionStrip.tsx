import Lock from 'lucide-react-native/icons/lock';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Suggestion } from '../../editor/suggestions';
import { t } from '../../i18n';
import { isRightToLeft } from '../../languages/scripts';
import { useKeyboard } from '../keyboard-context';
import { useKeyboardMetrics } from '../metrics';
import { SuggestionButton, type SuggestionSize } from './SuggestionButton';

/** The rank shown in each slot, in reading order: the best is in the middle. */
const SLOT_RANKS = [1, 0, 2];

const EMOJI_SLOT_WIDTH = 48;
/** The width in dp that an average character needs at each text size. */
const CHARACTER_WIDTHS = { body: 9.5, label: 8.3 };

/** One size for all words: the largest at which the longest is likely to fit its slot. */
function chooseTextSize(
  words: Suggestion[],
  stripWidth: number,
): SuggestionSize {
  const maxLength = Math.max(1, ...words.map(({ text }) => text.length));
  const characterWidth = stripWidth / SLOT_RANKS.length / maxLength;
  if (characterWidth >= CHARACTER_WIDTHS.body) {
    return 'body';
  }
  return characterWidth >= CHARACTER_WIDTHS.label ? 'label' : 'caption';
}

function Divider({ isVisible }: { isVisible: boolean }) {
  return (
    <View
      className={`h-5 w-px ${isVisible ? 'bg-border' : 'bg-transparent'}`}
    />
  );
}

function PasswordNote() {
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-3">
      <Icon glyph={Lock} size={14} tone="mutedText" />
      <AppText
        size="caption"
        tone="mutedText"
        numberOfLines={1}
        className="shrink"
      >
        {t('suggestions.passwordNote')}
      </AppText>
    </View>
  );
}

export function SuggestionStrip() {
  const { editor } = useKeyboard();
  const { stripHeight, width } = useKeyboardMetrics();
  const suggestions = useStore(editor.suggestions);
  const { language, traits } = useStore(editor.input);
  if (traits.isPassword) {
    return <PasswordNote />;
  }

  const words = suggestions.filter(({ kind }) => kind !== 'emoji');
  const emoji = suggestions.find(({ kind }) => kind === 'emoji');
  const size = chooseTextSize(words, width - (emoji ? EMOJI_SLOT_WIDTH : 0));
  return (
    <View
      testID="suggestion-strip"
      className={`items-center px-1 ${
        isRightToLeft(language) ? 'flex-row-reverse' : 'flex-row'
      }`}
      style={{ height: stripHeight }}
    >
      {SLOT_RANKS.map((rank, index) => (
        <Fragment key={rank}>
          {index > 0 && (
            <Divider
              isVisible={Math.max(rank, SLOT_RANKS[index - 1]) < words.length}
            />
          )}
          <View className="h-full flex-1">
            {words[rank] && (
              <SuggestionButton
                suggestion={words[rank]}
                isBest={rank === 0}
                size={size}
              />
            )}
          </View>
        </Fragment>
      ))}
      {emoji && (
        <>
          <Divider isVisible />
          <View className="h-full" style={{ width: EMOJI_SLOT_WIDTH }}>
            <SuggestionButton suggestion={emoji} isBest={false} size="title" />
          </View>
        </>
      )}
    </View>
  );
}
