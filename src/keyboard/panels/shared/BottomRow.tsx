import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { useKeyboard } from '../../keyboard-context';
import { playKeyFeedback } from '../../keys/key-feedback';
import { useKeyboardMetrics } from '../../metrics';

const REPEAT_INTERVAL_MS = 60;

/** A key as high as the row. `className` sets its width and colour. */
export function RowKey({
  className = 'w-14 bg-modifierKey',
  ...props
}: PressableProps) {
  const { outlineClass } = useTheme();
  return (
    <Pressable
      role="button"
      hitSlop={4}
      className={`flex-row items-center justify-center gap-2 self-stretch rounded-lg active:opacity-70 ${className} ${outlineClass}`}
      {...props}
    />
  );
}

function BackspaceKey() {
  const { core, editor } = useKeyboard();
  const [isRepeating, setIsRepeating] = useState(false);

  useEffect(() => {
    if (isRepeating) {
      editor.deleteBackward();
      const timer = setInterval(
        () => editor.deleteBackward(),
        REPEAT_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [editor, isRepeating]);

  return (
    <RowKey
      aria-label={t('panelRow.backspace')}
      onPressIn={() => playKeyFeedback(core, 'backspace')}
      onPress={() => editor.deleteBackward()}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
    >
      <Icon glyph={Delete} size={22} />
    </RowKey>
  );
}

interface BottomRowProps {
  /** Centred between the two keys. */
  children: ReactNode;
}

/** The last row of the Emoji and Clipboard panels: back to the letters, and backspace. */
export function BottomRow({ children }: BottomRowProps) {
  const { core, activePanel } = useKeyboard();
  const { isCompact } = useKeyboardMetrics();
  return (
    <View
      className={`flex-row gap-1.5 px-1.5 py-1 ${
        isCompact ? 'h-11' : 'h-[50px]'
      }`}
    >
      <RowKey
        aria-label={t('panelRow.lettersLabel')}
        onPressIn={() => playKeyFeedback(core, 'letters')}
        onPress={() => activePanel.setState(null)}
      >
        <AppText size="label" weight="semibold" allowFontScaling={false}>
          {t('panelRow.letters')}
        </AppText>
      </RowKey>
      <View className="flex-1 flex-row items-center justify-center gap-1.5">
        {children}
      </View>
      <BackspaceKey />
    </View>
  );
}
