import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../services/store';

/** Mirrors a native value for the life of the runtime. */
export function createNativeStore<State>(
  readState: () => State,
  subscribe: (listener: (state: State) => void) => void,
): ReadonlyStore<State> {
  return createStore<State>(setState => {
    // Subscribing first loses no change that happens during the read. Events are asynchronous.
    subscribe(state => setState(state, true));
    return readState();
  });
}
