import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import type { Notice } from './keyboard-model';
import { useAnnouncement } from '../components/hooks/useAnnouncement';

interface NoticeBarProps {
  notice: Notice;
}

export function NoticeBar({ notice: { message, action } }: NoticeBarProps) {
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="mx-2 min-h-9 flex-row items-center gap-2 rounded-xl bg-control pl-3"
    >
      <Icon glyph={CircleAlert} size={17} tone="warning" />
      <AppText
        size="label"
        weight="medium"
        numberOfLines={2}
        className="flex-1"
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="link"
          size="chip"
          label={action.label}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}
