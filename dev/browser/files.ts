import type { DirectoryName, FileStore } from '../../src/services/FileStore';

/** The Cache API stores the files. It requires HTTP URLs as keys, and never requests them. */
function openCache(): Promise<Cache> {
  return caches.open('files');
}

function getUri(directory: DirectoryName, fileName: string): string {
  return `${location.origin}/files/${directory}/${encodeURIComponent(fileName)}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await (await openCache()).match(uri);
  if (!response) throw new Error(`No file exists at ${uri}`);
  return response.blob();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openCache()).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  await (await openCache()).delete(uri);
}

async function listUris(directory: DirectoryName): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(getUri(directory, '')));
}

export const files: FileStore = {
  getUri,
  deleteFile,
  listFileNames: async (directory) => (await listUris(directory)).map(getFileName),
  writeFile: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  appendToFile: async (uri, bytes) =>
    writeBlob(uri, new Blob([await readBlob(uri), bytes.slice()])),
  readFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

  async readFileRange(uri, offset, byteCount) {
    const range = (await readBlob(uri)).slice(offset, offset + byteCount);
    return new Uint8Array(await range.arrayBuffer());
  },

  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await deleteFile(sourceUri);
  },

  async emptyDirectory(directory) {
    await Promise.all((await listUris(directory)).map(deleteFile));
  },
};
