export function createFakeStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));

  function recordWrite() {
    if (storage.isFull) throw new Error('Fake storage is full');
    storage.writeCount += 1;
  }

  const storage = {
    items,
    /** While true, every write and removal rejects. */
    isFull: false,
    writeCount: 0,
    listKeys: async () => [...items.keys()],
    readItems: async (keys: readonly string[]) =>
      new Map(keys.filter((key) => items.has(key)).map((key) => [key, items.get(key)!])),
    async writeItems(entries: [string, string][]) {
      recordWrite();
      entries.forEach(([key, value]) => items.set(key, value));
    },
    async removeItems(keys: readonly string[]) {
      recordWrite();
      keys.forEach((key) => items.delete(key));
    },
  };
  return storage;
}
