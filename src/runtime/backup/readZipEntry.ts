import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { ImportError } from './ImportError';
import { createDataView, readExactRange, type ByteSource, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER_BYTES = 30;
/** Bounds the work spent on an entry that inflates to more than it declares. */
const INFLATE_CHUNK_BYTES = 16_384;

function inflateEntry(entry: ZipEntry, packedBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.byteCount);
  let writtenByteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError once the output exceeds `entry.byteCount`.
    bytes.set(chunk, writtenByteCount);
    writtenByteCount += chunk.length;
  });
  try {
    for (let start = 0; start < packedBytes.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(packedBytes.subarray(start, end), end >= packedBytes.length);
    }
  } catch {
    throw new ImportError('damagedFile', entry.name);
  }
  return bytes;
}

/** Returns the entry's content after verifying its checksum. The caller limits the entry's size. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const header = createDataView(
    await readExactRange(source, entry.localHeaderOffset, LOCAL_HEADER_BYTES),
  );
  const nameByteCount = header.getUint16(26, true);
  const extraByteCount = header.getUint16(28, true);
  const contentOffset =
    entry.localHeaderOffset + LOCAL_HEADER_BYTES + nameByteCount + extraByteCount;

  const packedBytes = await readExactRange(source, contentOffset, entry.packedByteCount);
  const bytes = entry.isDeflated ? inflateEntry(entry, packedBytes) : packedBytes;
  if (computeCrc32(bytes) !== entry.checksum) throw new ImportError('damagedFile', entry.name);
  return bytes;
}
