import type { Core } from './src/core/core';
import { CoreProvider } from './src/core/CoreProvider';

export function App({ core }: { core: Core }) {
  return <CoreProvider core={core}>{null}</CoreProvider>;
}
