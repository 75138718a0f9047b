import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { MaxFontScaleContext } from '../../../components/AppText';
import { useKeyboardMetrics } from '../../metrics';

interface FittedRowProps {
  /** The keyboard width in dp that the row needs at the default font size. */
  minWidth: number;
  className?: string;
  children: ReactNode;
}

/** A full row of controls, whose labels grow with the system font size only as far as they fit. */
export function FittedRow({
  minWidth,
  className = '',
  children,
}: FittedRowProps) {
  const { width } = useKeyboardMetrics();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaxFontScaleContext
      value={Math.max(1, Math.min(maxFontScale, width / minWidth))}
    >
      <View
        testID="fitted-row"
        className={`flex-row items-center ${className}`}
      >
        {children}
      </View>
    </MaxFontScaleContext>
  );
}
