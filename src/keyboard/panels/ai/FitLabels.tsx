import { type ReactNode, useContext } from 'react';
import { MaxFontScaleContext } from '../../../components/AppText';
import { useKeyboardMetrics } from '../../metrics';

interface FitLabelsProps {
  /** The keyboard width in dp that the row needs at the default font size. */
  minWidth: number;
  children: ReactNode;
}

/** Lets the labels of a full row grow with the system font size only as far as they fit. */
export function FitLabels({ minWidth, children }: FitLabelsProps) {
  const { width } = useKeyboardMetrics();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaxFontScaleContext
      value={Math.max(1, Math.min(maxFontScale, width / minWidth))}
    >
      {children}
    </MaxFontScaleContext>
  );
}
