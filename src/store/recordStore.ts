import { createStore } from 'zustand/vanilla';
import { memoizeAsync } from '../async/memoizeAsync';
import { createSerialQueue } from '../async/serialQueue';
import { splitIntoChunks } from '../domain/splitIntoChunks';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createRowIndex, type RowQueries } from './rowIndex';
import { createRowStorage, type Row } from './rowStorage';

/** Small enough that parsing one batch does not delay input noticeably. */
const LOAD_BATCH_SIZE = 200;

export interface RowChanges {
  rows?: readonly Row[];
  /** Ids of rows to remove without a tombstone, after `rows` are written. */
  removedIds?: readonly string[];
}

export interface RecordStore extends RowQueries {
  /** Loads the rows that the first frame needs. Call it before `loadAllRows`. */
  preloadRows: (ids: readonly string[]) => Promise<void>;
  loadAllRows: () => Promise<void>;
  /** Until this is true, queries see the preloaded rows only. */
  isLoaded: () => boolean;
  /**
   * The only way to change rows. `getChanges` runs once all rows are loaded and every earlier change
   * is stored, so what it reads is current. Storage is written before memory.
   */
  applyChanges: (getChanges: () => RowChanges) => Promise<void>;
  /** Removes every row, corrupt ones included, without tombstones. */
  removeAllRows: () => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createRecordStore(services: Pick<Services, 'storage' | 'logger'>): RecordStore {
  const rowStorage = createRowStorage(services);
  const { setRow, removeRow, ...queries } = createRowIndex();
  const revision = createStore(() => 0);
  const runSerially = createSerialQueue();
  let isLoaded = false;

  function updateMemory({ rows = [], removedIds = [] }: RowChanges): void {
    rows.forEach(setRow);
    removedIds.forEach(removeRow);
    revision.setState(revision.getState() + 1);
  }

  const loadAllRows = memoizeAsync(async () => {
    const ids = await rowStorage.listIds();
    const unreadIds = ids.filter((id) => !queries.getRow(id));
    const rows = [];
    for (const batchIds of splitIntoChunks(unreadIds, LOAD_BATCH_SIZE)) {
      rows.push(...(await rowStorage.readRows(batchIds)));
    }
    isLoaded = true;
    updateMemory({ rows });
  });

  return {
    ...queries,
    loadAllRows,
    isLoaded: () => isLoaded,
    subscribe: revision.subscribe,

    async preloadRows(ids) {
      updateMemory({ rows: await rowStorage.readRows(ids) });
    },

    applyChanges: (getChanges) =>
      runSerially(async () => {
        await loadAllRows();
        const { rows = [], removedIds = [] } = getChanges();
        if (rows.length === 0 && removedIds.length === 0) return;
        await rowStorage.writeRows(rows);
        await rowStorage.removeRows(removedIds);
        updateMemory({ rows, removedIds });
      }),

    removeAllRows: () =>
      runSerially(async () => {
        await loadAllRows();
        const removedIds = await rowStorage.listIds();
        await rowStorage.removeRows(removedIds);
        updateMemory({ removedIds });
      }),
  };
}
