import { z } from 'zod';
import { MAX_BLOB_BYTES } from '../../../contract/limits';
import { deviceIdSchema } from '../../domain/recordData';
import { countPayloadBytes, MAX_PAYLOAD_BYTES, recordVersionSchema } from '../../domain/records';
import { nameSchema } from '../../domain/text';

const MEGABYTE = 1024 * 1024;

export const EXPORT_FORMAT_NAME = 'twoglow';
export const EXPORT_FORMAT_VERSION = 1;
export const DATA_FILE_NAME = 'data.json';
export const MEDIA_DIRECTORY = 'media/';

export const MAX_RECORD_COUNT = 20_000;
export const MAX_DATA_BYTES = 20 * MEGABYTE;
export const MAX_MEDIA_BYTES = MAX_BLOB_BYTES;
export const MAX_UNPACKED_BYTES = 1024 * MEGABYTE;

/** The fields that every format version has. */
export const exportHeaderSchema = z.object({
  format: z.literal(EXPORT_FORMAT_NAME),
  formatVersion: z.int().positive(),
});

const exportedRecordSchema = recordVersionSchema
  .refine((record) => record.data !== null, { path: ['data'] })
  .refine((record) => countPayloadBytes(record) <= MAX_PAYLOAD_BYTES, { path: ['data'] });

/** The content of `data.json`. */
export const exportDataSchema = exportHeaderSchema.extend({
  exportedAt: z.iso.datetime({ offset: true }),
  deviceId: deviceIdSchema,
  formerDeviceIds: z.array(deviceIdSchema),
  wasPaired: z.boolean(),
  partnerDeviceId: deviceIdSchema.nullable(),
  partnerNickname: nameSchema,
  records: z.array(exportedRecordSchema).superRefine((records, context) => {
    const ids = new Set<string>();
    records.forEach(({ id }, index) => {
      if (ids.has(id)) {
        context.addIssue({ code: 'custom', message: 'id is not unique', path: [index, 'id'] });
      }
      ids.add(id);
    });
  }),
});

export type ExportData = z.infer<typeof exportDataSchema>;

/** Receives the completed fraction of an export or an import, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
