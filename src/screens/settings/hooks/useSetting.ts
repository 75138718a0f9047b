import { useStore } from 'zustand';
import { useCore } from '../../../core/CoreProvider';
import type { Settings } from '../../../settings/settings';

/** Returns a setting and a function that changes and stores it. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings } = useCore();
  const value = useStore(settings, state => state[key]);
  const setValue = (nextValue: Settings[Key]) =>
    settings.update({ [key]: nextValue });
  return [value, setValue] as const;
}
