import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useKeyboardMetrics } from '../../metrics';
import { ScrollCard } from './ScrollCard';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  detail?: string;
  /** Buttons. */
  children: ReactNode;
}

/** Fills a panel that has no result to show. */
export function StatusCard({ icon, title, detail, children }: StatusCardProps) {
  const { isCompact } = useKeyboardMetrics();
  useAnnouncement(title);
  return (
    <ScrollCard>
      <View className="grow items-center justify-center gap-1">
        {!isCompact && <View className="mb-1">{icon}</View>}
        <AppText weight="semibold" className="text-center">
          {title}
        </AppText>
        {detail && (
          <AppText size="caption" tone="mutedText" className="text-center">
            {detail}
          </AppText>
        )}
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">
          {children}
        </View>
      </View>
    </ScrollCard>
  );
}
