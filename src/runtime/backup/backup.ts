import { getLocalDate } from '../../domain/calendarDate';
import type { PickedFile } from '../../services/DocumentPicker';
import type { SyncClient } from '../../sync/syncClient';
import type { KeptFiles } from '../media/keptFiles';
import type { RuntimeCore } from '../runtimeCore';
import type { Exporter } from './exporterIdentity';
import type { ProgressListener } from './exportFormat';
import { applyImport } from './importChanges';
import { previewImport, type ImportPreview } from './importPreview';
import { openExportFile, type ExportFile } from './openExportFile';
import { writeExport, type ExportWarning } from './writeExport';

export interface Backup {
  /** Writes an export and passes it to the share sheet. */
  shareExport: (onProgress?: ProgressListener) => Promise<ExportWarning[]>;
  /**
   * Checks the whole file and writes nothing. The result omits media that this device can read.
   * Rejects with an `ImportError` that names the cause.
   */
  openFile: (pickedFile: PickedFile, onProgress: ProgressListener) => Promise<ExportFile>;
  previewImport: (file: ExportFile, exporter: Exporter) => ImportPreview;
  applyImport: (
    file: ExportFile,
    exporter: Exporter,
    onProgress: ProgressListener,
  ) => Promise<void>;
}

export function createBackup(
  { services, store, time }: RuntimeCore,
  sync: SyncClient,
  keptFiles: KeptFiles,
): Backup {
  const { files, shareSheet } = services;
  const context = { services, store, sync, keptFiles };

  return {
    async shareExport(onProgress = () => undefined) {
      await store.records.loadAllRows();
      const uri = files.getUri('temporary', `twoglow-${getLocalDate(time.getState().now)}.zip`);
      const warnings = await writeExport(context, uri, onProgress);
      // The file stays until the next launch, since on Android the receiving app may read it later.
      await shareSheet.shareFile(uri, 'application/zip');
      return warnings;
    },

    async openFile({ uri, byteCount }, onProgress) {
      await store.records.loadAllRows();
      const readRange = (offset: number, length: number) =>
        files.readFileRange(uri, offset, length);
      const keptIds = new Set(await keptFiles.listKeptIds());
      const isMediaNeeded = async (id: string) =>
        !keptIds.has(id) || (await keptFiles.readKeptFile(id)) === null;
      return openExportFile({ byteCount, readRange }, { isMediaNeeded, onProgress });
    },

    previewImport: (file, exporter) => previewImport(context, file, exporter),
    applyImport: (file, exporter, onProgress) => applyImport(context, file, exporter, onProgress),
  };
}
