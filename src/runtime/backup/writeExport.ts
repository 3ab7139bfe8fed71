import { getMediaFileName } from '../../domain/mediaFormats';
import { isLiveRecord, type RecordVersion } from '../../domain/records';
import type { AppStore } from '../../store/appStore';
import { isOwnDevice } from '../../store/selectors';
import { hasPartnerData } from '../../sync/membership';
import type { BackupContext } from './BackupContext';
import {
  DATA_FILE_NAME,
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  MAX_DATA_BYTES,
  MAX_RECORD_COUNT,
  MAX_UNPACKED_BYTES,
  MEDIA_DIRECTORY,
  type ExportData,
  type ProgressListener,
} from './exportFormat';
import { createZipWriter } from './zipWriter';

/** A defect of an export that is written nevertheless. Each has a message for the user. */
export type ExportWarning = 'missingMedia' | 'exceedsImportLimits';

/** A note or a snap that was not kept must expire, so an export holds no copy of it or of its key. */
function isExportable(record: RecordVersion): boolean {
  if (isLiveRecord(record, 'nudge') || isLiveRecord(record, 'ephemeral')) return record.data.kept;
  return record.data !== null;
}

export function listExportableRecords(store: AppStore): RecordVersion[] {
  return store.records
    .listRows()
    .map(({ record }) => record)
    .filter(isExportable);
}

function buildExportData(store: AppStore, nowMs: number): ExportData {
  return {
    format: EXPORT_FORMAT_NAME,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    deviceId: store.getDeviceId(),
    formerDeviceIds: store.device.getState().formerDeviceIds,
    wasPaired: hasPartnerData(store),
    partnerDeviceId: store.pairing.getState().partnerDeviceId,
    partnerNickname: store.settings.getState().partnerNickname,
    records: listExportableRecords(store),
  };
}

/** Writes `data.json` and the decrypted kept media to a ZIP at `uri`. */
export async function writeExport(
  { services, store, keptFiles }: BackupContext,
  uri: string,
  onProgress: ProgressListener,
): Promise<ExportWarning[]> {
  const data = buildExportData(store, services.clock.getNowMs());
  const dataBytes = new TextEncoder().encode(JSON.stringify(data, null, 2));
  const keptIds = new Set(await keptFiles.listKeptIds());
  const keptMedia = data.records
    .filter((record) => isLiveRecord(record, 'ephemeral'))
    // The sender of kept media has its record but no file.
    .filter((media) => keptIds.has(media.id) || !isOwnDevice(store, media.data.from));
  const warnings = new Set<ExportWarning>();

  const zip = await createZipWriter(services.files, uri);
  await zip.addDeflatedEntry(DATA_FILE_NAME, dataBytes);
  for (const [index, media] of keptMedia.entries()) {
    const bytes = await keptFiles.readKeptFile(media.id);
    const entryName = MEDIA_DIRECTORY + getMediaFileName(media.id, media.data.mimeType);
    if (bytes) await zip.addStoredEntry(entryName, bytes);
    else warnings.add('missingMedia');
    onProgress((index + 1) / keptMedia.length);
  }
  await zip.closeArchive();

  if (
    data.records.length > MAX_RECORD_COUNT ||
    dataBytes.length > MAX_DATA_BYTES ||
    zip.countUnpackedBytes() > MAX_UNPACKED_BYTES
  ) {
    warnings.add('exceedsImportLimits');
  }
  return [...warnings];
}
