import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardMetrics } from '../../metrics';
import { FittedRow } from '../shared/FittedRow';
import { PanelNote } from './PanelNote';

const MIN_ROW_WIDTH = 340;

interface PanelFooterProps extends ComponentProps<typeof PanelNote> {
  /** Buttons. */
  children: ReactNode;
}

/** The note and the buttons under a result; side by side in a low window. */
export function PanelFooter({ children, ...note }: PanelFooterProps) {
  const { isCompact } = useKeyboardMetrics();
  const columnClass = isCompact ? 'flex-1' : '';
  return (
    <View className={`gap-2 ${isCompact ? 'flex-row items-center' : ''}`}>
      <PanelNote {...note} className={columnClass} />
      <FittedRow minWidth={MIN_ROW_WIDTH} className={`gap-2 ${columnClass}`}>
        {children}
      </FittedRow>
    </View>
  );
}
