import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { IconButton } from './IconButton';

export interface SnackbarContent {
  message: string;
  action: { label: string; onPress: () => void };
}

interface SnackbarProps extends SnackbarContent {
  onDismiss: () => void;
}

/** Takes its own space below a screen's scrolling content, so that it covers no row. */
export function Snackbar({ message, action, onDismiss }: SnackbarProps) {
  useAnnouncement(message);
  return (
    <View className="w-full max-w-2xl self-center px-4 py-2">
      <View
        role="alert"
        className="flex-row flex-wrap items-center justify-end rounded-2xl border border-border bg-control pl-4"
      >
        <AppText
          size="label"
          numberOfLines={3}
          className="shrink grow basis-28 py-3"
        >
          {message}
        </AppText>
        <View className="flex-row items-center">
          <Button variant="link" {...action} />
          <IconButton glyph={X} label={t('common.close')} onPress={onDismiss} />
        </View>
      </View>
    </View>
  );
}
