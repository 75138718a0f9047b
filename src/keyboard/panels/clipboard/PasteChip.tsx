import type { ReactNode } from 'react';

export function PasteChip({ children }: { children: ReactNode }) {
  return children;
}
