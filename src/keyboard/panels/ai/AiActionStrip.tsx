import type { ReactNode } from 'react';

export function AiActionStrip({ children }: { children: ReactNode }) {
  return children;
}
