import type { StoreApi } from 'zustand/vanilla';

/** A value that only its owner changes. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Unsubscribe = () => void;
