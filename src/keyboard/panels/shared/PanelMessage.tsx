import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { useKeyboardMetrics } from '../../metrics';

interface PanelMessageProps {
  /** An `Icon` or a `Spinner`. A low window omits it. */
  icon: ReactNode;
  title: string;
  detail?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a panel that has no content to show. */
export function PanelMessage({
  icon,
  title,
  detail,
  children,
}: PanelMessageProps) {
  const { isCompact } = useKeyboardMetrics();
  useAnnouncement(title);
  return (
    <View className="grow items-center justify-center gap-1 px-2">
      {!isCompact && (
        <View className="mb-1 h-10 w-10 items-center justify-center rounded-full bg-control">
          {icon}
        </View>
      )}
      <AppText role="heading" weight="semibold" className="text-center">
        {title}
      </AppText>
      {detail && (
        <AppText
          size="caption"
          tone="mutedText"
          className="max-w-[300px] text-center"
        >
          {detail}
        </AppText>
      )}
      {children && (
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">
          {children}
        </View>
      )}
    </View>
  );
}
