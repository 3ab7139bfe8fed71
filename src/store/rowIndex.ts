import type { RecordType } from '../domain/recordData';
import { isLiveRecord, type LiveRecord, type RecordVersion } from '../domain/records';
import type { Row } from './rowStorage';

export interface RowQueries {
  getRow: (id: string) => Row | undefined;
  /** Includes tombstones and unknown types. */
  listRows: () => Row[];
  /** The upload queue, in `updatedAt` order. */
  listPendingRows: () => Row[];
  countPendingRows: () => number;
  getRecord: <Type extends RecordType>(type: Type, id: string) => LiveRecord<Type> | null;
  /** In no particular order. Returns the same array until a record of `type` changes. */
  listRecords: <Type extends RecordType>(type: Type) => readonly LiveRecord<Type>[];
}

export interface RowIndex extends RowQueries {
  setRow: (row: Row) => void;
  removeRow: (id: string) => void;
}

/** The in-memory copy of the rows. A change costs the same however many rows exist. */
export function createRowIndex(): RowIndex {
  const rowsById = new Map<string, Row>();
  const pendingRowsById = new Map<string, Row>();
  const cachedRecordsByType = new Map<string, readonly RecordVersion[]>();

  return {
    getRow: (id) => rowsById.get(id),
    listRows: () => [...rowsById.values()],
    countPendingRows: () => pendingRowsById.size,

    listPendingRows: () =>
      [...pendingRowsById.values()].sort(
        (left, right) => left.record.updatedAt - right.record.updatedAt,
      ),

    getRecord(type, id) {
      const record = rowsById.get(id)?.record;
      return record && isLiveRecord(record, type) ? record : null;
    },

    listRecords<Type extends RecordType>(type: Type) {
      if (!cachedRecordsByType.has(type)) {
        const records = Array.from(rowsById.values(), ({ record }) => record);
        cachedRecordsByType.set(
          type,
          records.filter((record) => isLiveRecord(record, type)),
        );
      }
      return cachedRecordsByType.get(type) as readonly LiveRecord<Type>[];
    },

    setRow(row) {
      const { id, type } = row.record;
      const previousRecord = rowsById.get(id)?.record;
      if (previousRecord !== row.record) {
        cachedRecordsByType.delete(type);
        if (previousRecord) cachedRecordsByType.delete(previousRecord.type);
      }
      rowsById.set(id, row);
      if (row.isPending) pendingRowsById.set(id, row);
      else pendingRowsById.delete(id);
    },

    removeRow(id) {
      const previousRecord = rowsById.get(id)?.record;
      if (previousRecord) cachedRecordsByType.delete(previousRecord.type);
      rowsById.delete(id);
      pendingRowsById.delete(id);
    },
  };
}
