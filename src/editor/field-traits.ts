/* eslint-disable no-bitwise -- inputType and imeOptions are bit masks. */
import type { EditorInfo } from '../services/editor';
import {
  IME_ACTION,
  IME_FLAG,
  INPUT_CLASS,
  INPUT_FLAG,
  INPUT_VARIATION,
} from './input-type';
import {
  isPasswordField,
  isProtectedField,
  isRawField,
} from './protected-field';
import type { TextBuffer } from './text-buffer';

/** `decimal` also serves a signed integer, which needs its minus key. */
export type NumericKind = 'number' | 'decimal' | 'phone' | 'pin' | 'date';

export type FieldKind = 'text' | 'email' | 'url' | NumericKind;

export type CapitalizationMode = 'none' | 'sentences' | 'words' | 'characters';

const ACTION_NAMES = [
  'go',
  'search',
  'send',
  'next',
  'done',
  'previous',
] as const;

export type EnterAction =
  /** Types a line break. */
  | { name: 'lineBreak' }
  /** Sends an Enter key event. */
  | { name: 'enter' }
  | { name: (typeof ACTION_NAMES)[number]; actionId: number }
  | { name: 'custom'; actionId: number; label: string };

/** How the keys behave in the focused field or buffer. */
export interface FieldTraits {
  kind: FieldKind;
  enterAction: EnterAction;
  capitalization: CapitalizationMode;
  isPassword: boolean;
  /** Suggestions and punctuation shortcuts apply. */
  isProse: boolean;
  /** False where suggestions are only offered, as in a field for a name. */
  allowsCorrection: boolean;
  /** Nothing typed here is learned. */
  isProtected: boolean;
  /** The content is usually ASCII, so typing starts on a Latin layout. */
  prefersLatin: boolean;
}

function getKind(info: EditorInfo): FieldKind {
  const variation = info.inputType & INPUT_VARIATION.mask;
  switch (info.inputType & INPUT_CLASS.mask) {
    case INPUT_CLASS.number:
      if (isPasswordField(info)) {
        return 'pin';
      }
      return info.inputType &
        (INPUT_FLAG.numberDecimal | INPUT_FLAG.numberSigned)
        ? 'decimal'
        : 'number';
    case INPUT_CLASS.phone:
      return 'phone';
    case INPUT_CLASS.dateTime:
      return 'date';
  }
  switch (variation) {
    case INPUT_VARIATION.email:
    case INPUT_VARIATION.webEmail:
      return 'email';
    case INPUT_VARIATION.uri:
      return 'url';
    default:
      return 'text';
  }
}

function getEnterAction(info: EditorInfo): EnterAction {
  if (!(info.imeOptions & IME_FLAG.noEnterAction)) {
    if (info.customAction) {
      const { id, label } = info.customAction;
      return { name: 'custom', actionId: id, label };
    }
    const actionId = info.imeOptions & IME_ACTION.mask;
    const name = ACTION_NAMES.find(key => IME_ACTION[key] === actionId);
    if (name) {
      return { name, actionId };
    }
  }
  const isMultiLine = (info.inputType & INPUT_FLAG.multiLine) !== 0;
  return { name: isMultiLine && !isRawField(info) ? 'lineBreak' : 'enter' };
}

function getCapitalization({ inputType }: EditorInfo): CapitalizationMode {
  if (inputType & INPUT_FLAG.capCharacters) {
    return 'characters';
  }
  if (inputType & INPUT_FLAG.capWords) {
    return 'words';
  }
  return inputType & INPUT_FLAG.capSentences ? 'sentences' : 'none';
}

function allowsCorrection({ inputType }: EditorInfo): boolean {
  switch (inputType & INPUT_VARIATION.mask) {
    case INPUT_VARIATION.personName:
    case INPUT_VARIATION.postalAddress:
    case INPUT_VARIATION.filter:
      return false;
    case INPUT_VARIATION.webText:
      // A browser omits the flag for `autocorrect="off"`. Apps omit it by default, so only here does it count.
      return (inputType & INPUT_FLAG.autoCorrect) !== 0;
    default:
      // A message box that completes mentions also sets `autoComplete`.
      return (
        (inputType & INPUT_FLAG.autoComplete) === 0 ||
        (inputType & INPUT_FLAG.multiLine) !== 0
      );
  }
}

const UNBOUND_TRAITS: FieldTraits = {
  kind: 'text',
  enterAction: { name: 'enter' },
  capitalization: 'none',
  isPassword: false,
  isProse: false,
  allowsCorrection: true,
  isProtected: false,
  prefersLatin: false,
};

export function getHostTraits(info: EditorInfo | null): FieldTraits {
  if (info === null) {
    return UNBOUND_TRAITS;
  }
  const kind = getKind(info);
  const isPassword = isPasswordField(info);
  const isPlainText = kind === 'text' && !isPassword && !isRawField(info);
  return {
    kind,
    enterAction: getEnterAction(info),
    capitalization: isPlainText ? getCapitalization(info) : 'none',
    isPassword,
    isProse: isPlainText && !(info.inputType & INPUT_FLAG.noSuggestions),
    allowsCorrection: allowsCorrection(info),
    isProtected: isProtectedField(info),
    prefersLatin: !isPlainText,
  };
}

/** A buffer inherits `isProtected` from the host field that its panel was opened in. */
export function getBufferTraits(
  buffer: TextBuffer,
  hostTraits: FieldTraits,
): FieldTraits {
  const isProse = buffer.kind === 'prose';
  const submitName = isProse ? 'go' : 'search';
  return {
    ...UNBOUND_TRAITS,
    enterAction:
      isProse && !buffer.onSubmit
        ? { name: 'lineBreak' }
        : { name: submitName, actionId: IME_ACTION[submitName] },
    capitalization: isProse ? 'sentences' : 'none',
    isProse,
    isProtected: hostTraits.isProtected,
    prefersLatin: !isProse,
  };
}
