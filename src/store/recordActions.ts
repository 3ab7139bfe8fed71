import { recordDataSchemas, type RecordData, type RecordType } from '../domain/recordData';
import {
  countPayloadBytes,
  FINAL_UPDATED_AT,
  getNextUpdatedAt,
  isPrivateRecord,
  MAX_PAYLOAD_BYTES,
  type RecordVersion,
} from '../domain/records';
import type { Services } from '../services/Services';
import { createId } from './createId';
import type { RecordStore } from './recordStore';
import type { Row } from './rowStorage';
import { RecordNotFoundError, RecordTooLargeError } from './storeErrors';

/** Local edits. Each is one storage write, stamped above the version that it replaces. */
export interface RecordActions {
  /** Builds the first version of a record under a new id, for a change of several rows. */
  buildNewRow: <Type extends RecordType>(type: Type, data: RecordData<Type>) => Row;
  /** Returns the new record's id. */
  createRecord: <Type extends RecordType>(type: Type, data: RecordData<Type>) => Promise<string>;
  /** Writes `data` under `id`, whether the record is live, deleted or new. */
  saveRecord: <Type extends RecordType>(
    type: Type,
    id: string,
    data: RecordData<Type>,
  ) => Promise<void>;
  /** Changes some fields of a live record. */
  updateRecord: <Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordData<Type>>,
  ) => Promise<void>;
  /** Leaves a tombstone, unless the record is private. Does nothing if the record is not live. */
  deleteRecord: (id: string) => Promise<void>;
}

export function createRecordActions(
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  records: RecordStore,
  getDeviceId: () => string,
): RecordActions {
  function buildRow(type: string, id: string, data: RecordVersion['data']): Row {
    const previousUpdatedAt = records.getRow(id)?.record.updatedAt ?? 0;
    if (previousUpdatedAt === FINAL_UPDATED_AT) {
      throw new RecordNotFoundError(`Record ${id} has a final tombstone`);
    }
    const updatedAt = getNextUpdatedAt(clock.getNowMs(), previousUpdatedAt);
    const record = { id, type, deviceId: getDeviceId(), updatedAt, data };
    const byteCount = countPayloadBytes(record);
    if (byteCount > MAX_PAYLOAD_BYTES) {
      throw new RecordTooLargeError(
        `byteCount ${byteCount} exceeds MAX_PAYLOAD_BYTES (${MAX_PAYLOAD_BYTES})`,
      );
    }
    return { record, isPending: !isPrivateRecord(record) };
  }

  function buildEditedRow(type: RecordType, id: string, fields: object): Row {
    const data = { ...records.getRecord(type, id)?.data, ...fields };
    // `data` may hold fields from a newer app, which the schema strips.
    return buildRow(type, id, { ...data, ...recordDataSchemas[type].parse(data) });
  }

  function saveRecord(type: RecordType, id: string, data: object): Promise<void> {
    return records.applyChanges(() => ({ rows: [buildEditedRow(type, id, data)] }));
  }

  return {
    saveRecord,
    buildNewRow: (type, data) => buildEditedRow(type, createId(random), data),

    async createRecord(type, data) {
      const id = createId(random);
      await saveRecord(type, id, data);
      return id;
    },

    updateRecord: (type, id, fields) =>
      records.applyChanges(() => {
        if (!records.getRecord(type, id)) {
          throw new RecordNotFoundError(`No live record of type ${type} has id ${id}`);
        }
        return { rows: [buildEditedRow(type, id, fields)] };
      }),

    deleteRecord: (id) =>
      records.applyChanges(() => {
        const record = records.getRow(id)?.record;
        if (!record?.data) return {};
        return isPrivateRecord(record)
          ? { removedIds: [id] }
          : { rows: [buildRow(record.type, id, null)] };
      }),
  };
}
