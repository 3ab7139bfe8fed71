import { z } from 'zod';
import { parseJson } from '../domain/parseJson';
import { recordVersionSchema } from '../domain/records';
import type { Services } from '../services/Services';
import { throwStorageWriteError } from './storeErrors';

const KEY_PREFIX = 'record:';

const rowSchema = z.object({
  record: recordVersionSchema,
  /** Whether this version awaits upload. One write stores both an edit and its queue entry. */
  isPending: z.boolean(),
});

export type Row = z.infer<typeof rowSchema>;

/** Stores each row as JSON under a key of its own. */
export interface RowStorage {
  listIds: () => Promise<string[]>;
  /** Skips a missing row. Skips a corrupt row too, and leaves it in storage. */
  readRows: (ids: readonly string[]) => Promise<Row[]>;
  writeRows: (rows: readonly Row[]) => Promise<void>;
  removeRows: (ids: readonly string[]) => Promise<void>;
}

function getKey(id: string): string {
  return KEY_PREFIX + id;
}

export function createRowStorage({
  storage,
  logger,
}: Pick<Services, 'storage' | 'logger'>): RowStorage {
  return {
    async listIds() {
      const keys = await storage.listKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },

    async readRows(ids) {
      const rows = [];
      for (const [key, json] of await storage.readItems(ids.map(getKey))) {
        const row = parseJson(json, rowSchema);
        if (row && getKey(row.record.id) === key) rows.push(row);
        else logger.logError(`Stored row "${key}" is corrupt`);
      }
      return rows;
    },

    async writeRows(rows) {
      if (rows.length === 0) return;
      await storage
        .writeItems(rows.map((row) => [getKey(row.record.id), JSON.stringify(row)]))
        .catch(throwStorageWriteError);
    },

    async removeRows(ids) {
      if (ids.length === 0) return;
      await storage.removeItems(ids.map(getKey)).catch(throwStorageWriteError);
    },
  };
}
