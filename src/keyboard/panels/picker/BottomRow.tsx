import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { useKeyboard } from '../../keyboard-context';

const REPEAT_INTERVAL_MS = 60;

function RowKey(props: PressableProps) {
  const { hasOutlines } = useTheme();
  const outlineClass = hasOutlines ? 'border border-border' : '';
  return (
    <Pressable
      role="button"
      hitSlop={4}
      className={`h-[42px] w-14 items-center justify-center rounded-lg bg-modifierKey active:opacity-70 ${outlineClass}`}
      {...props}
    />
  );
}

function BackspaceKey() {
  const { editor } = useKeyboard();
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
  const { activePanel } = useKeyboard();
  return (
    <View className="flex-row items-center gap-1.5 px-1.5 py-1">
      <RowKey
        aria-label={t('panelRow.lettersLabel')}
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
