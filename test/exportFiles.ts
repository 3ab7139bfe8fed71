import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import type { Exporter } from '../src/runtime/backup/exporterIdentity';

/** Mia's export: every record type, a private plan, and a snap that she kept. Ren is her partner. */
export const EXPORT_PATH = path.join(__dirname, 'fixtures/format-1/export.zip');
export const EXPORT_BYTES = new Uint8Array(readFileSync(EXPORT_PATH));
export const SNAP_BYTES = new Uint8Array(
  readFileSync(path.join(__dirname, 'fixtures/format-1/snap.jpg')),
);

export function readExportData(zipBytes: Uint8Array = EXPORT_BYTES) {
  return JSON.parse(strFromU8(unzipSync(zipBytes)['data.json']));
}

export function encodeJson(value: unknown) {
  return strToU8(JSON.stringify(value));
}

export async function openFileBytes({ runtime, services }, bytes: Uint8Array) {
  services.documentPicker.nextBytes = bytes;
  return runtime.backup.openFile(await services.documentPicker.pickFile(), () => undefined);
}

export async function importBytes(device, bytes: Uint8Array, exporter: Exporter = 'self') {
  await device.runtime.backup.applyImport(
    await openFileBytes(device, bytes),
    exporter,
    () => undefined,
  );
}

export async function exportBytes({ runtime, services }): Promise<Uint8Array> {
  await runtime.backup.shareExport();
  return services.shareSheet.sharedFiles.at(-1).bytes;
}

/** Returns the live records in id order. */
export function listLiveRecords({ runtime }) {
  return runtime.store.records
    .listRows()
    .map(({ record }) => record)
    .filter(({ data }) => data !== null)
    .sort((left, right) => left.id.localeCompare(right.id));
}

export function findRecordByTitle(device, title: string) {
  return listLiveRecords(device).find(({ data }) => data.title === title);
}
