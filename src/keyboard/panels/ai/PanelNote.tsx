import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import type { Feature } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useRemainingLabel } from './use-remaining-label';

interface PanelNoteProps {
  feature: Feature;
  text: string;
  isWarning?: boolean;
  className?: string;
}

/** A line of small print, with the number of requests left when it is low. */
export function PanelNote({
  feature,
  text,
  isWarning = false,
  className = '',
}: PanelNoteProps) {
  const remainingLabel = useRemainingLabel(feature);
  const tone = isWarning ? 'warning' : 'mutedText';
  return (
    <View className={`flex-row items-center gap-1.5 px-1 ${className}`}>
      <Icon glyph={isWarning ? CircleAlert : Info} size={14} tone={tone} />
      <AppText size="caption" tone={tone} className="flex-1">
        {text}
      </AppText>
      {remainingLabel && (
        <AppText size="caption" weight="semibold" tone="warning">
          {remainingLabel}
        </AppText>
      )}
    </View>
  );
}
