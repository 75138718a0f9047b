import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Check from 'lucide-react-native/icons/check';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Space from 'lucide-react-native/icons/space';
import { memo } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from '../../components/Icon';
import type { EnterAction } from '../../editor/field-traits';
import { useTheme } from '../../theme/ThemeProvider';
import { toDisplayText } from './key-labels';
import type { KeyAppearance } from './key-styles';
import type { CharacterKey, KeyContent } from './key-types';
import { KeyLabel } from './KeyLabel';

const LETTER = /[\p{L}\p{M}]/u;

const ENTER_GLYPHS: Record<Exclude<EnterAction['name'], 'custom'>, Glyph> = {
  lineBreak: CornerDownLeft,
  enter: CornerDownLeft,
  go: ArrowRight,
  search: Search,
  send: SendHorizontal,
  next: ArrowRightToLine,
  previous: ArrowLeftToLine,
  done: Check,
};

interface FaceProps<Content> {
  content: Content;
  appearance: KeyAppearance;
}

function CharacterFace({
  content: { label, text, shiftedText, hint },
  appearance: { shift, letterSize, symbolSize, isNumberPad },
}: FaceProps<CharacterKey>) {
  const displayText = label ?? (shift === 'off' ? text : shiftedText);
  const fontSize = LETTER.test(displayText) ? letterSize : symbolSize;
  const hasRoomForHint = !useTheme().hasOutlines || isNumberPad;
  const hintClass = isNumberPad ? 'right-2 top-1' : 'right-[3px] top-0';
  return (
    <>
      <KeyLabel text={toDisplayText(displayText)} fontSize={fontSize} />
      {hint && hasRoomForHint ? (
        <KeyLabel
          text={hint}
          fontSize={9}
          tone="mutedText"
          className={`absolute ${hintClass}`}
        />
      ) : null}
    </>
  );
}

function ShiftFace({ shift, iconSize }: KeyAppearance) {
  const { accent } = useTheme().colors;
  const Arrow = shift === 'locked' ? ArrowBigUpDash : ArrowBigUp;
  return shift === 'off' ? (
    <Icon glyph={Arrow} size={iconSize} />
  ) : (
    <Arrow size={iconSize} color={accent} fill={accent} aria-hidden />
  );
}

const KeyFace = memo(function KeyFaceView({
  content,
  appearance,
}: FaceProps<KeyContent>) {
  const { enterAction, iconSize } = appearance;
  switch (content.kind) {
    case 'character':
      return <CharacterFace content={content} appearance={appearance} />;
    case 'shift':
      return <ShiftFace {...appearance} />;
    case 'backspace':
      return <Icon glyph={Delete} size={iconSize} />;
    case 'globe':
      return <Icon glyph={Globe} size={iconSize - 2} />;
    case 'enter':
      return enterAction.name === 'custom' ? (
        <KeyLabel
          text={enterAction.label}
          fontSize={12}
          tone="onAccent"
          isStrong
          isWord
        />
      ) : (
        <Icon
          glyph={ENTER_GLYPHS[enterAction.name]}
          size={iconSize}
          tone="onAccent"
        />
      );
    case 'space':
      return content.label ? (
        <KeyLabel text={content.label} fontSize={13} tone="mutedText" isWord />
      ) : (
        <Icon glyph={Space} size={iconSize} />
      );
    default:
      return (
        <KeyLabel text={content.label ?? ''} fontSize={14} isStrong isWord />
      );
  }
});

function getFillClass({ kind }: KeyContent): string {
  if (kind === 'enter') {
    return 'bg-accent';
  }
  return kind === 'character' || kind === 'space' ? 'bg-key' : 'bg-modifierKey';
}

interface KeyCapProps extends FaceProps<KeyContent> {
  isPressed: boolean;
}

/** The drawn part of a key, which fills its cell apart from a margin. */
export function KeyCap({ content, appearance, isPressed }: KeyCapProps) {
  const { hasOutlines, name } = useTheme();
  const shadowClass = name === 'light' ? 'border-b border-border' : '';
  const edgeClass =
    hasOutlines && content.kind !== 'enter'
      ? 'border-2 border-border'
      : shadowClass;
  const marginClass = appearance.hasLowRows ? 'my-[2px]' : 'my-[4px]';
  const opacityClass = isPressed ? 'opacity-50' : 'opacity-100';
  return (
    <View
      // Otherwise Fabric reparents the label each time that the opacity leaves or returns to 1.
      collapsable={false}
      className={`mx-[2.5px] flex-1 items-center justify-center rounded-lg ${getFillClass(
        content,
      )} ${marginClass} ${edgeClass} ${opacityClass}`}
    >
      <KeyFace content={content} appearance={appearance} />
    </View>
  );
}
