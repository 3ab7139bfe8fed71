import { z } from 'zod';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  exportDataSchema,
  exportHeaderSchema,
  MAX_RECORD_COUNT,
  type ExportData,
} from './exportFormat';
import { ImportError } from './ImportError';

const recordListSchema = z.object({ records: z.array(z.unknown()) });

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const hasFormatName = new TextDecoder().decode(bytes).includes(`"${EXPORT_FORMAT_NAME}"`);
    throw new ImportError(hasFormatName ? 'damagedFile' : 'foreignFile');
  }
}

/** Parses the content of `data.json`, or throws an `ImportError`. */
export function parseExportData(bytes: Uint8Array): ExportData {
  const json = decodeJson(bytes);

  const header = exportHeaderSchema.safeParse(json).data;
  if (!header) throw new ImportError('foreignFile');
  if (header.formatVersion > EXPORT_FORMAT_VERSION) throw new ImportError('newerFormat');

  const recordCount = recordListSchema.safeParse(json).data?.records.length ?? 0;
  if (recordCount > MAX_RECORD_COUNT) throw new ImportError('tooManyRecords');

  const result = exportDataSchema.safeParse(json);
  if (result.success) return result.data;
  throw new ImportError('invalidField', result.error.issues[0]?.path.join('.'));
}
