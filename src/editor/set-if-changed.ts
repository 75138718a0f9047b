import type { StoreApi } from 'zustand/vanilla';

/** Replaces a store's small JSON value unless it is equal, so that nothing renders in vain. */
export function setIfChanged<State>(
  store: StoreApi<State>,
  state: State,
): void {
  if (JSON.stringify(state) !== JSON.stringify(store.getState())) {
    store.setState(state, true);
  }
}
