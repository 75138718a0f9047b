import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PanelCard } from '../shared/PanelCard';

interface ScrollCardProps {
  children: ReactNode;
  testID?: string;
}

/** A card that fills the panel and scrolls its content. */
export function ScrollCard({ children, testID }: ScrollCardProps) {
  return (
    <PanelCard className="flex-1" testID={testID}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        persistentScrollbar
        contentContainerClassName="grow px-3.5 py-3"
      >
        {children}
      </ScrollView>
    </PanelCard>
  );
}
