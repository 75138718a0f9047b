import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useKeyboardMetrics } from '../../metrics';

interface MissingDetailsProps {
  details: readonly string[];
}

export function MissingDetails({ details }: MissingDetailsProps) {
  const { isCompact } = useKeyboardMetrics();
  const message = t('translate.missing', { details: details.join(', ') });
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2 rounded-xl border border-warning px-3 py-1.5"
    >
      <Icon glyph={TriangleAlert} size={16} tone="warning" />
      <AppText
        size="caption"
        numberOfLines={isCompact ? 1 : 3}
        className="flex-1"
      >
        {message}
      </AppText>
    </View>
  );
}
