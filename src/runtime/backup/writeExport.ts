import { getMediaFileName } from '../../domain/mediaFormats';
import { isLiveRecord, type RecordVersion } from '../../domain/records';
import type { AppStore } from '../../store/appStore';
import { hasPartnerData } from '../../sync/membership';
import type { BackupContext } from './BackupContext';
import {
  DATA_FILE_NAME,
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  MEDIA_DIRECTORY,
  type ExportData,
  type ProgressListener,
} from './exportFormat';
import { createZipWriter } from './zipWriter';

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
): Promise<void> {
  const data = buildExportData(store, services.clock.getNowMs());
  const zip = await createZipWriter(services.files, uri);
  await zip.addDeflatedEntry(
    DATA_FILE_NAME,
    new TextEncoder().encode(JSON.stringify(data, null, 2)),
  );

  const keptIds = new Set(await keptFiles.listKeptIds());
  const keptMedia = store.records
    .listRecords('ephemeral')
    .filter((media) => media.data.kept && keptIds.has(media.id));
  for (const [index, media] of keptMedia.entries()) {
    const bytes = await keptFiles.readKeptFile(media.id);
    const entryName = MEDIA_DIRECTORY + getMediaFileName(media.id, media.data.mimeType);
    // One unreadable file must not prevent exporting the rest.
    if (bytes) await zip.addStoredEntry(entryName, bytes);
    else services.logger.logError(`Kept file ${media.id} failed decryption`);
    onProgress((index + 1) / keptMedia.length);
  }
  await zip.closeArchive();
}
