import { concatBytes } from '@noble/hashes/utils.js';

export function createFakeFileStore() {
  const bytesByUri = new Map<string, Uint8Array>();

  const getUri = (directory: string, fileName: string) => `file:///${directory}/${fileName}`;

  function listUris(directory: string) {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(getUri(directory, '')));
  }

  async function readFile(uri: string) {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  async function writeFile(uri: string, bytes: Uint8Array) {
    bytesByUri.set(uri, bytes);
  }

  return {
    bytesByUri,
    getUri,
    readFile,
    writeFile,
    listFileNames: async (directory: string) =>
      listUris(directory).map((uri) => uri.slice(getUri(directory, '').length)),
    appendToFile: async (uri: string, bytes: Uint8Array) =>
      writeFile(uri, concatBytes(await readFile(uri), bytes)),
    readFileRange: async (uri: string, offset: number, byteCount: number) =>
      (await readFile(uri)).slice(offset, offset + byteCount),
    async moveFile(sourceUri: string, destinationUri: string) {
      await writeFile(destinationUri, await readFile(sourceUri));
      bytesByUri.delete(sourceUri);
    },
    async deleteFile(uri: string) {
      bytesByUri.delete(uri);
    },
    async emptyDirectory(directory: string) {
      listUris(directory).forEach((uri) => bytesByUri.delete(uri));
    },
  };
}
