import { COUPLE_RECORD_ID, isPrivateRecord, type RecordVersion } from '../../domain/records';
import { splitIntoChunks } from '../../domain/splitIntoChunks';
import type { BackupContext } from './BackupContext';
import { adoptIdentity, type Exporter } from './exporterIdentity';
import type { ProgressListener } from './exportFormat';
import { mergeImportedRecord } from './mergeImportedRecord';
import type { ExportedMedia, ExportFile } from './openExportFile';

const RECORD_BATCH_SIZE = 200;

function mergeRecords(
  { services, store }: BackupContext,
  records: readonly RecordVersion[],
): RecordVersion[] {
  const nowMs = services.clock.getNowMs();
  return records.flatMap((record) => {
    const localRecord = store.records.getRow(record.id)?.record;
    return mergeImportedRecord(localRecord, record, store.getDeviceId(), nowMs) ?? [];
  });
}

/** The partner's private plans stay the partner's. */
function listImportableRecords({ data }: ExportFile, exporter: Exporter): RecordVersion[] {
  return data.records.filter((record) => exporter === 'self' || !isPrivateRecord(record));
}

/** Returns the versions that importing `file` would store. */
export function listChangedRecords(
  context: BackupContext,
  file: ExportFile,
  exporter: Exporter,
): RecordVersion[] {
  return mergeRecords(context, listImportableRecords(file, exporter));
}

/** Only its keeper holds a kept file, so the partner's export adds none. */
export function listImportableMedia(file: ExportFile, exporter: Exporter): ExportedMedia[] {
  return exporter === 'self' ? file.media : [];
}

/** Every step only adds, so running it again completes an import that was interrupted. */
export async function applyImport(
  context: BackupContext,
  file: ExportFile,
  exporter: Exporter,
  onProgress: ProgressListener,
): Promise<void> {
  const { store, keptFiles } = context;
  const media = listImportableMedia(file, exporter);
  const records = listImportableRecords(file, exporter);
  // The couple is written last, because its existence marks onboarding as complete.
  const batches = [
    ...splitIntoChunks(
      records.filter(({ id }) => id !== COUPLE_RECORD_ID),
      RECORD_BATCH_SIZE,
    ),
    records.filter(({ id }) => id === COUPLE_RECORD_ID),
  ];
  const stepCount = media.length + batches.length;

  await adoptIdentity(context, file.data, exporter);
  for (const [index, { recordId, readBytes }] of media.entries()) {
    await keptFiles.saveKeptFile(recordId, await readBytes());
    onProgress((index + 1) / stepCount);
  }
  for (const [index, batch] of batches.entries()) {
    await store.records.applyChanges(() => ({
      rows: mergeRecords(context, batch).map((record) => ({
        record,
        isPending: !isPrivateRecord(record),
      })),
    }));
    onProgress((media.length + index + 1) / stepCount);
  }
}
