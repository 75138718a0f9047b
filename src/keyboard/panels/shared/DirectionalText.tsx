import type { ComponentProps } from 'react';
import { AppText } from '../../../components/AppText';
import { isRightToLeftText } from '../../../languages/scripts';

interface DirectionalTextProps extends ComponentProps<typeof AppText> {
  /** Decides the direction, and is the content unless there are children. */
  text: string;
}

/** Text in any language, aligned to the side that it is read from. */
export function DirectionalText({
  text,
  children = text,
  className = '',
  ...props
}: DirectionalTextProps) {
  const alignmentClass = isRightToLeftText(text) ? 'text-right' : 'text-left';
  return (
    <AppText className={`${alignmentClass} ${className}`} {...props}>
      {children}
    </AppText>
  );
}
