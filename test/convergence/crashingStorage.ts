import type { RecordVersion } from '../../src/domain/records';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export interface CrashPoint {
  /** The number of storage writes that still complete. */
  writeCount: number;
  /** The number of keys that the interrupted write still stores. */
  keyCount: number;
}

/**
 * One process's view of `storage`. From the crash point on, no write settles or changes anything,
 * so no code that follows it runs. Each record version that reaches storage goes to `versionLog`.
 */
export function createCrashingStorage(storage: KeyValueStorage, versionLog: RecordVersion[]) {
  let crashPoint: CrashPoint | null = null;
  let hasCrashed = false;
  let reportCrash = () => {};
  const crash = new Promise<void>((resolve) => (reportCrash = resolve));

  function crashNow() {
    hasCrashed = true;
    reportCrash();
  }

  async function runWrite<Item>(items: readonly Item[], write: (items: Item[]) => Promise<void>) {
    if (!hasCrashed && crashPoint && crashPoint.writeCount-- === 0) {
      void write(items.slice(0, crashPoint.keyCount));
      crashNow();
    }
    if (!hasCrashed) await write([...items]);
    if (hasCrashed) await new Promise(() => {});
  }

  function writeAndLogItems(entries: [string, string][]) {
    const rowEntries = entries.filter(([key]) => key.startsWith('record:'));
    versionLog.push(...rowEntries.map(([, json]) => JSON.parse(json).record));
    return storage.writeItems(entries);
  }

  return {
    ...storage,
    writeItems: (entries: [string, string][]) => runWrite(entries, writeAndLogItems),
    removeItems: (keys: readonly string[]) => runWrite(keys, storage.removeItems),
    crash,
    crashNow,
    hasCrashed: () => hasCrashed,
    setCrashPoint(point: CrashPoint | null) {
      crashPoint = point && { ...point };
    },
  };
}
