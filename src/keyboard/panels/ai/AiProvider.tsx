import type { ReactNode } from 'react';

export function AiProvider({ children }: { children: ReactNode }) {
  return children;
}
