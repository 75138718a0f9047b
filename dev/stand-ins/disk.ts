/** What outlives the app's process: `localStorage` in the preview, a map in tests. */
export type Disk = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryDisk(files = new Map<string, string>()): Disk {
  return {
    getItem: key => files.get(key) ?? null,
    setItem: (key, value) => {
      files.set(key, value);
    },
    removeItem: key => {
      files.delete(key);
    },
  };
}

/** One JSON value on `disk`. */
export function createDiskValue<Value>(
  disk: Disk,
  key: string,
  initialValue: Value,
) {
  return {
    read(): Value {
      const json = disk.getItem(key);
      return json === null ? initialValue : JSON.parse(json);
    },
    write(value: Value): void {
      disk.setItem(key, JSON.stringify(value));
    },
  };
}
