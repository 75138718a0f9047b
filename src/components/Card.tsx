import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

interface CardProps {
  /** Hairlines divide the direct children. */
  children: ReactNode;
}

export function Card({ children }: CardProps) {
  const { outlineClass } = useTheme();
  return (
    <View className={`overflow-hidden rounded-2xl bg-card ${outlineClass}`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
