import { createStore } from 'zustand/vanilla';
import type { PreferenceService } from '../services/storage';
import type { ReadonlyStore } from '../services/store';
import { createTaskQueue } from '../services/task-queue';

export type Validators<State> = {
  [Key in keyof State]: (value: unknown) => boolean;
};

export interface StoredState<State> extends ReadonlyStore<State> {
  /** Resolves when the stored values have replaced the defaults. Never rejects. */
  whenLoaded: Promise<void>;
  /** Applies `changes` at once and stores them. `hasWriteFailed` reports the outcome. */
  update(changes: Partial<State>): void;
  hasWriteFailed: ReadonlyStore<boolean>;
}

interface StoredStateOptions<State> {
  preferences: PreferenceService;
  key: string;
  defaults: State;
  validators: Validators<State>;
}

const FORMAT_VERSION = 1;

function parseValues<State>(
  json: string | null,
  validators: Validators<State>,
): Partial<State> {
  try {
    const { values } = JSON.parse(json ?? '');
    const validKeys = (Object.keys(validators) as (keyof State)[]).filter(
      key => key in values && validators[key](values[key]),
    );
    return Object.fromEntries(
      validKeys.map(key => [key, values[key]]),
    ) as Partial<State>;
  } catch {
    return {};
  }
}

/**
 * A store kept in `preferences` as `{version, values}`. Only changed values are
 * stored, and one that fails its validator falls back to its default alone.
 */
export function createStoredState<State extends object>({
  preferences,
  key,
  defaults,
  validators,
}: StoredStateOptions<State>): StoredState<State> {
  const store = createStore<State>(() => defaults);
  const hasWriteFailed = createStore(() => false);
  const enqueue = createTaskQueue();
  let values: Partial<State> = {};
  let isLoaded = false;

  async function loadValues(): Promise<void> {
    const storedValues = parseValues(
      await preferences.getItem(key),
      validators,
    );
    values = { ...storedValues, ...values };
    isLoaded = true;
    store.setState(values);
  }

  async function writeValues(): Promise<void> {
    try {
      // Writing before a successful read would erase the stored values.
      if (!isLoaded) {
        await loadValues();
      }
      await preferences.setItem(
        key,
        JSON.stringify({ version: FORMAT_VERSION, values }),
      );
      hasWriteFailed.setState(false);
    } catch {
      hasWriteFailed.setState(true);
    }
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    hasWriteFailed,
    whenLoaded: loadValues().catch(() => {}),
    update(changes) {
      values = { ...values, ...changes };
      store.setState(changes);
      enqueue(writeValues);
    },
  };
}
