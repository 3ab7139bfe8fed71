import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileStore } from '../../services/FileStore';

export interface ZipWriter {
  addDeflatedEntry: (name: string, bytes: Uint8Array) => Promise<void>;
  /** For content that is already compressed. */
  addStoredEntry: (name: string, bytes: Uint8Array) => Promise<void>;
  countUnpackedBytes: () => number;
  closeArchive: () => Promise<void>;
}

/** Writes an archive to `uri` one entry at a time, so memory holds a single entry. */
export async function createZipWriter(files: FileStore, uri: string): Promise<ZipWriter> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let unpackedByteCount = 0;

  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await files.appendToFile(uri, chunk);
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    unpackedByteCount += bytes.length;
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  await files.writeFile(uri, new Uint8Array());
  return {
    addDeflatedEntry: (name, bytes) => addEntry(new ZipDeflate(name), bytes),
    addStoredEntry: (name, bytes) => addEntry(new ZipPassThrough(name), bytes),
    countUnpackedBytes: () => unpackedByteCount,

    closeArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
