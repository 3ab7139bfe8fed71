import { ImportError } from './ImportError';

// Offsets and signatures are those of the ZIP specification (PKWARE APPNOTE, section 4.3).
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

/** Random access to a file that may be too large for memory. */
export interface ByteSource {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

export interface ZipEntry {
  /** With forward slashes, whichever separator the archive uses. */
  name: string;
  isDeflated: boolean;
  checksum: number;
  packedByteCount: number;
  byteCount: number;
  localHeaderOffset: number;
}

export function readExactRange(
  source: ByteSource,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > source.byteCount) throw new ImportError('damagedFile');
  return source.readRange(offset, byteCount);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function readDirectoryBytes(source: ByteSource): Promise<Uint8Array> {
  const tailByteCount = Math.min(source.byteCount, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = createDataView(
    await readExactRange(source, source.byteCount - tailByteCount, tailByteCount),
  );

  let offset = tailByteCount - END_RECORD_BYTES;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  if (offset < 0) throw new ImportError('damagedFile');

  const directoryByteCount = tail.getUint32(offset + 12, true);
  const directoryOffset = tail.getUint32(offset + 16, true);
  if (directoryOffset === ZIP64_MARKER) throw new ImportError('unsupportedArchive');
  if (directoryByteCount > MAX_DIRECTORY_BYTES) throw new ImportError('archiveTooLarge');
  return readExactRange(source, directoryOffset, directoryByteCount);
}

function parseEntry(bytes: Uint8Array): { entry: ZipEntry; remainingBytes: Uint8Array } {
  const header = createDataView(bytes);
  if (bytes.length < ENTRY_HEADER_BYTES || header.getUint32(0, true) !== ENTRY_SIGNATURE) {
    throw new ImportError('damagedFile');
  }
  if (header.getUint16(8, true) & ENCRYPTED_FLAG) throw new ImportError('encryptedArchive');

  const method = header.getUint16(10, true);
  const nameEnd = ENTRY_HEADER_BYTES + header.getUint16(28, true);
  const extraByteCount = header.getUint16(30, true);
  const commentByteCount = header.getUint16(32, true);
  const entry = {
    name: new TextDecoder()
      .decode(bytes.subarray(ENTRY_HEADER_BYTES, nameEnd))
      .replaceAll('\\', '/'),
    isDeflated: method === DEFLATED_METHOD,
    checksum: header.getInt32(16, true),
    packedByteCount: header.getUint32(20, true),
    byteCount: header.getUint32(24, true),
    localHeaderOffset: header.getUint32(42, true),
  };
  if (entry.byteCount === ZIP64_MARKER || (!entry.isDeflated && method !== STORED_METHOD)) {
    throw new ImportError('unsupportedArchive');
  }
  return { entry, remainingBytes: bytes.subarray(nameEnd + extraByteCount + commentByteCount) };
}

/**
 * Lists an archive's entries from its central directory. fflate's own readers need the whole archive
 * in memory, or find the end of a stored entry by a signature that a photo can contain.
 */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const entries = [];
  let bytes = await readDirectoryBytes(source);
  while (bytes.length > 0) {
    const { entry, remainingBytes } = parseEntry(bytes);
    entries.push(entry);
    bytes = remainingBytes;
  }
  return entries;
}
