import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { encodeJson, EXPORT_BYTES, readExportData, SNAP_BYTES } from '../../../test/exportFiles';
import {
  MAX_DATA_BYTES,
  MAX_MEDIA_BYTES,
  MAX_RECORD_COUNT,
  MAX_UNPACKED_BYTES,
} from './exportFormat';
import { ImportError } from './ImportError';
import { openExportFile } from './openExportFile';

const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;
const BYTE_COUNT_OFFSET = 24;

const data = readExportData();
const entries = unzipSync(EXPORT_BYTES);
const mediaName = Object.keys(entries).find((name) => name.startsWith('media/'));

function openBytes(bytes) {
  const readRange = async (offset, byteCount) => bytes.slice(offset, offset + byteCount);
  const options = { isMediaNeeded: async () => true, onProgress: () => undefined };
  return openExportFile({ byteCount: bytes.length, readRange }, options);
}

function renameEntries(getName) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));
}

function reverseKeys(_, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

/** Overwrites a field of the central directory's entry for `data.json`. */
function patchDirectoryEntry(fieldOffset, value, byteCount) {
  const archive = Buffer.from(zipSync({ 'data.json': entries['data.json'] }));
  archive.writeUIntLE(value, archive.indexOf('PK\x01\x02') + fieldOffset, byteCount);
  return new Uint8Array(archive);
}

describe.each([
  ['a byte order mark', `\uFEFF${JSON.stringify(data)}`],
  ['CRLF line ends and tabs', JSON.stringify(data, null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(data, reverseKeys)],
])('data.json with %s', (_, json) => {
  it('opens with the same data', async () => {
    expect((await openBytes(strToU8(json))).data).toEqual(data);
  });
});

describe.each([
  [
    'macOS',
    {
      'Our story/': new Uint8Array(),
      ...renameEntries((name) => `Our story/${name}`),
      '__MACOSX/Our story/._data.json': strToU8('attributes'),
    },
  ],
  ['Windows', renameEntries((name) => `Our story/${name}`.replaceAll('/', '\\'))],
])('a ZIP repacked by %s', (_, repackedEntries) => {
  it('opens with the same data', async () => {
    expect((await openBytes(zipSync(repackedEntries))).data).toEqual(data);
  });

  it('opens with the same media', async () => {
    const { media } = await openBytes(zipSync(repackedEntries));

    expect(await media[0].readBytes()).toEqual(SNAP_BYTES);
  });
});

it.each([
  ['an empty file', 'foreignFile', () => new Uint8Array()],
  ['a photo', 'foreignFile', () => SNAP_BYTES],
  ["another app's JSON", 'foreignFile', () => encodeJson({ records: [] })],
  ['a ZIP without data.json', 'foreignFile', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['a truncated ZIP', 'damagedFile', () => EXPORT_BYTES.slice(0, -30)],
  ['truncated JSON', 'damagedFile', () => entries['data.json'].slice(0, -30)],
  [
    'an entry larger than it declares',
    'damagedFile',
    () => patchDirectoryEntry(BYTE_COUNT_OFFSET, 10, 4),
  ],
  ['a newer format', 'newerFormat', () => encodeJson({ format: 'twoglow', formatVersion: 2 })],
  ['a ZIP with a password', 'encryptedArchive', () => patchDirectoryEntry(FLAGS_OFFSET, 1, 2)],
  ['an LZMA entry', 'unsupportedArchive', () => patchDirectoryEntry(METHOD_OFFSET, 14, 2)],
  ['two exports in one ZIP', 'multipleExports', () => zipSync({ first: entries, second: entries })],
  ['an entry named ../x', 'unsafeEntryName', () => zipSync({ ...entries, '../x': strToU8('x') })],
  [
    '20,001 records',
    'tooManyRecords',
    () => encodeJson({ ...data, records: Array(MAX_RECORD_COUNT + 1).fill({}) }),
  ],
  ['oversized JSON', 'dataTooLarge', () => new Uint8Array(MAX_DATA_BYTES + 1)],
  [
    'oversized JSON in a ZIP',
    'dataTooLarge',
    () => patchDirectoryEntry(BYTE_COUNT_OFFSET, MAX_DATA_BYTES + 1, 4),
  ],
  [
    'oversized media',
    'mediaTooLarge',
    () => zipSync({ ...entries, [mediaName]: new Uint8Array(MAX_MEDIA_BYTES + 1) }),
  ],
  [
    'an oversized ZIP',
    'archiveTooLarge',
    () => patchDirectoryEntry(BYTE_COUNT_OFFSET, MAX_UNPACKED_BYTES + 1, 4),
  ],
])('refuses %s with the code %s', async (_, code, buildBytes) => {
  await expect(openBytes(buildBytes())).rejects.toMatchObject({ code });
});

it('names a media entry whose content changed', async () => {
  const archive = Buffer.from(EXPORT_BYTES);
  archive[archive.indexOf(SNAP_BYTES) + 100] ^= 1;

  await expect(openBytes(new Uint8Array(archive))).rejects.toMatchObject({
    code: 'damagedFile',
    location: mediaName,
  });
});

it('names the path of an invalid record', async () => {
  const moment = data.records.find(({ type }) => type === 'moment');
  const records = [{ ...moment, data: { ...moment.data, date: '01/02/2024' } }];

  await expect(openBytes(encodeJson({ ...data, records }))).rejects.toMatchObject({
    code: 'invalidField',
    location: 'records.0.data.date',
  });
});

it('refuses two records with one id', async () => {
  const records = [data.records[0], data.records[0]];

  await expect(openBytes(encodeJson({ ...data, records }))).rejects.toMatchObject({
    location: 'records.1.id',
  });
});

it.each([
  ['ZIP', EXPORT_BYTES],
  ['JSON', entries['data.json']],
])('fails only with an ImportError on a mutated %s', async (_, originalBytes) => {
  const mutation = fc.tuple(fc.nat(originalBytes.length - 1), fc.nat(255));

  const property = fc.asyncProperty(
    fc.array(mutation, { minLength: 1, maxLength: 4 }),
    (mutations) => {
      const bytes = originalBytes.slice();
      for (const [index, value] of mutations) bytes[index] = value;
      return openBytes(bytes).then(
        () => true,
        (error) => error instanceof ImportError,
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
