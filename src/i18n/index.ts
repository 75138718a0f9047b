import { en } from './locales/en';

export type StringKey = keyof typeof en;

/** Returns the text for `key`, with each `{name}` replaced by `values[name]`. */
export function t(
  key: StringKey,
  values: Record<string, string | number> = {},
): string {
  return en[key].replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );
}
