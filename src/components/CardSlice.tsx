import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualised list. Consecutive slices look like a single `Card`. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const { hasOutlines } = useTheme();
  const classes = [
    'overflow-hidden border-border bg-card',
    hasOutlines && 'border-x',
    isFirst && 'rounded-t-2xl',
    isLast && 'rounded-b-2xl',
    (hasOutlines || !isFirst) && 'border-t',
    hasOutlines && isLast && 'border-b',
  ];
  return <View className={classes.filter(Boolean).join(' ')}>{children}</View>;
}
