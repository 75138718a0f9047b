import { Pressable } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Suggestion } from '../../editor/suggestions';
import { t } from '../../i18n';
import { useKeyboard } from '../keyboard-context';
import { playHaptic, playKeyFeedback } from '../keys/key-feedback';
import { forgetSuggestion } from './forget-suggestion';

function getSpokenLabel({ kind, text }: Suggestion): string {
  return kind === 'correction' || kind === 'typed'
    ? t(`suggestions.${kind}`, { word: text })
    : text;
}

export type SuggestionSize = 'title' | 'body' | 'label' | 'caption';

interface SuggestionButtonProps {
  suggestion: Suggestion;
  isBest: boolean;
  size: SuggestionSize;
}

export function SuggestionButton({
  suggestion,
  isBest,
  size,
}: SuggestionButtonProps) {
  const keyboard = useKeyboard();
  const { core, editor, keypad } = keyboard;
  const { kind, text } = suggestion;
  // While a word is being typed, the accent means only that Space will commit it.
  const isMarked = kind === 'correction' || (kind === 'nextWord' && isBest);
  const canForget = kind !== 'typed' && kind !== 'emoji';

  function accept() {
    editor.acceptSuggestion(suggestion);
    keypad.releaseShift();
    playKeyFeedback(core, 'character');
  }

  function forget() {
    playHaptic(core);
    forgetSuggestion(keyboard, text);
  }

  return (
    <Pressable
      role="button"
      aria-label={getSpokenLabel(suggestion)}
      aria-live={kind === 'correction' ? 'polite' : 'off'}
      accessibilityActions={
        canForget ? [{ name: 'longpress', label: t('suggestions.forget') }] : []
      }
      onAccessibilityAction={forget}
      onPress={accept}
      onLongPress={canForget ? forget : undefined}
      className="m-0.5 flex-1 justify-center rounded-lg active:bg-control"
    >
      <AppText
        size={size}
        weight={isMarked ? 'semibold' : 'regular'}
        tone={isMarked ? 'accent' : 'text'}
        numberOfLines={1}
        ellipsizeMode="middle"
        className="text-center"
      >
        {kind === 'typed' ? t('suggestions.quoted', { word: text }) : text}
      </AppText>
    </Pressable>
  );
}
