import type { ComponentProps } from 'react';
import { PanelMessage } from '../shared/PanelMessage';
import { ScrollCard } from './ScrollCard';

/** Stands where the result's card would be. */
export function StatusCard(props: ComponentProps<typeof PanelMessage>) {
  return (
    <ScrollCard>
      <PanelMessage {...props} />
    </ScrollCard>
  );
}
