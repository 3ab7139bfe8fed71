/** Persistent string storage. A write of several keys is not atomic; a write of one key is. */
export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  /** Returns the values of the `keys` that exist. */
  readItems: (keys: readonly string[]) => Promise<Map<string, string>>;
  writeItems: (entries: [key: string, value: string][]) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
}
