import { isLiveRecord } from '../../domain/records';
import {
  DATA_FILE_NAME,
  MAX_DATA_BYTES,
  MAX_MEDIA_BYTES,
  MAX_UNPACKED_BYTES,
  MEDIA_DIRECTORY,
  type ExportData,
  type ProgressListener,
} from './exportFormat';
import { ImportError } from './ImportError';
import { parseExportData } from './parseExportData';
import { readZipEntry } from './readZipEntry';
import { listZipEntries, type ByteSource, type ZipEntry } from './zipDirectory';

const ZIP_MAGIC = 'PK';

export interface ExportedMedia {
  recordId: string;
  readBytes: () => Promise<Uint8Array>;
}

/** An export that has passed every check. Its media stays in the source until it is read. */
export interface ExportFile {
  data: ExportData;
  media: ExportedMedia[];
}

interface OpenOptions {
  /** The result lists only the media for which this resolves to true. */
  isMediaNeeded: (recordId: string) => Promise<boolean>;
  onProgress: ProgressListener;
}

function exceedsSize(entry: ZipEntry, maxByteCount: number): boolean {
  // Deflating incompressible content enlarges it slightly.
  return entry.byteCount > maxByteCount || entry.packedByteCount > 2 * maxByteCount;
}

function checkEntries(entries: ZipEntry[]): void {
  const unsafeEntry = entries.find(
    ({ name }) => name.startsWith('/') || name.split('/').includes('..'),
  );
  if (unsafeEntry) throw new ImportError('unsafeEntryName', unsafeEntry.name);

  const unpackedByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (unpackedByteCount > MAX_UNPACKED_BYTES) throw new ImportError('archiveTooLarge');
}

/** A desktop system that repacks an export nests it in a directory. */
function findDataEntry(entries: ZipEntry[]): ZipEntry {
  const [dataEntry, otherDataEntry] = entries.filter(
    ({ name }) => name.split('/').at(-1) === DATA_FILE_NAME,
  );
  if (!dataEntry) throw new ImportError('foreignFile');
  if (otherDataEntry) throw new ImportError('multipleExports');
  if (exceedsSize(dataEntry, MAX_DATA_BYTES)) throw new ImportError('dataTooLarge');
  return dataEntry;
}

async function openArchive(
  source: ByteSource,
  { isMediaNeeded, onProgress }: OpenOptions,
): Promise<ExportFile> {
  const entries = await listZipEntries(source);
  checkEntries(entries);
  const dataEntry = findDataEntry(entries);
  const data = parseExportData(await readZipEntry(source, dataEntry));

  const mediaDirectory = dataEntry.name.slice(0, -DATA_FILE_NAME.length) + MEDIA_DIRECTORY;
  const entriesByStem = new Map(entries.map((entry) => [entry.name.replace(/\.\w+$/, ''), entry]));
  const media = data.records.flatMap((record) => {
    const entry = entriesByStem.get(mediaDirectory + record.id);
    if (!entry || !isLiveRecord(record, 'ephemeral')) return [];
    if (exceedsSize(entry, MAX_MEDIA_BYTES)) throw new ImportError('mediaTooLarge', entry.name);
    return [{ recordId: record.id, readBytes: () => readZipEntry(source, entry) }];
  });

  const neededMedia = [];
  for (const [index, item] of media.entries()) {
    // Verifies the checksum now, so that a damaged file cannot fail an import halfway.
    await item.readBytes();
    if (await isMediaNeeded(item.recordId)) neededMedia.push(item);
    onProgress((index + 1) / media.length);
  }
  return { data, media: neededMedia };
}

/** Opens an exported ZIP or a bare `data.json`, or throws an `ImportError`. Writes nothing. */
export async function openExportFile(
  source: ByteSource,
  options: OpenOptions,
): Promise<ExportFile> {
  const magic = String.fromCharCode(...(await source.readRange(0, ZIP_MAGIC.length)));
  if (magic === ZIP_MAGIC) return openArchive(source, options);

  if (source.byteCount > MAX_DATA_BYTES) throw new ImportError('dataTooLarge');
  return { data: parseExportData(await source.readRange(0, source.byteCount)), media: [] };
}
