import Delete from 'lucide-react-native/icons/delete';
import { View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useKeyboard } from '../keyboard-context';
import { clamp, type Frame } from './key-geometry';
import { toDisplayText } from './key-labels';
import { KeyLabel } from './KeyLabel';
import type { Popup } from './popup-geometry';

const SURFACE_CLASS = 'absolute rounded-xl border border-mutedText bg-key';
const BUBBLE_HEIGHT = 52;
const BUBBLE_OVERHANG = 5;
const DELETION_HEIGHT = 40;
const MAX_DELETION_LENGTH = 32;

function toStyle({ x, y, width, height }: Frame): ViewStyle {
  return { left: x, top: y, width, height };
}

interface KeyTextProps {
  text: string;
  keyFrame: Frame;
}

function Bubble({
  text,
  keyFrame,
  gridWidth,
  labelScale,
}: KeyTextProps & KeyOverlayProps) {
  const width = keyFrame.width + 2 * BUBBLE_OVERHANG;
  const x = clamp(keyFrame.x - BUBBLE_OVERHANG, 0, gridWidth - width);
  const y = keyFrame.y - BUBBLE_HEIGHT;
  return (
    <View
      testID="key-bubble"
      className={`${SURFACE_CLASS} items-center justify-center`}
      style={toStyle({ x, y, width, height: BUBBLE_HEIGHT })}
    >
      <KeyLabel text={toDisplayText(text)} fontSize={28 * labelScale} />
    </View>
  );
}

interface ChoicesProps {
  popup: Popup;
  selectedIndex: number;
  labelScale: number;
}

function Choices({ popup, selectedIndex, labelScale }: ChoicesProps) {
  return (
    <>
      <View className={SURFACE_CLASS} style={toStyle(popup.frame)} />
      {popup.choices.map(({ text, frame }, index) => (
        <View
          key={text}
          testID={`choice-${text}`}
          className={`absolute items-center justify-center rounded-lg ${
            index === selectedIndex ? 'bg-accent' : 'bg-key'
          }`}
          style={toStyle(frame)}
        >
          <KeyLabel
            text={toDisplayText(text)}
            fontSize={(text.length > 2 ? 16 : 21) * labelScale}
            tone={index === selectedIndex ? 'onAccent' : 'text'}
          />
        </View>
      ))}
    </>
  );
}

function DeletionPreview({ text, keyFrame }: KeyTextProps) {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  // The start is the part that changes as the finger moves.
  const shownText =
    characters.slice(0, MAX_DELETION_LENGTH).join('') +
    (characters.length > MAX_DELETION_LENGTH ? '…' : '');
  return (
    <View
      testID="deletion-preview"
      className={`${SURFACE_CLASS} right-1 max-w-[96%] flex-row items-center gap-2 px-3`}
      style={{ top: keyFrame.y - DELETION_HEIGHT, height: DELETION_HEIGHT }}
    >
      <AppText numberOfLines={1} className="shrink line-through">
        {shownText}
      </AppText>
      <Icon glyph={Delete} size={18} tone="danger" />
    </View>
  );
}

interface KeyOverlayProps {
  gridWidth: number;
  labelScale: number;
}

/** What the newest finger shows above the keys. */
export function KeyOverlay(props: KeyOverlayProps) {
  const overlay = useStore(useKeyboard().touches.overlay);
  switch (overlay?.kind) {
    case 'bubble':
      return <Bubble {...overlay} {...props} />;
    case 'popup':
      return <Choices {...overlay} labelScale={props.labelScale} />;
    case 'deletion':
      return <DeletionPreview {...overlay} />;
    default:
      return null;
  }
}
