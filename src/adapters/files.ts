/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous failure into a rejection. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { DirectoryName, FileStore } from '../services/FileStore';

/** Creates the directory on each use, because the system may purge the cache at any time. */
function ensureDirectory(name: DirectoryName): Directory {
  const directory = new Directory(name === 'kept' ? Paths.document : Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export const files: FileStore = {
  getUri: (directory, fileName) => new File(ensureDirectory(directory), fileName).uri,
  listFileNames: async (directory) =>
    ensureDirectory(directory)
      .list()
      .map(({ name }) => name),
  writeFile: async (uri, bytes) => new File(uri).write(bytes),
  appendToFile: async (uri, bytes) => new File(uri).write(bytes, { append: true }),
  readFile: async (uri) => new File(uri).bytes(),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),

  async readFileRange(uri, offset, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async emptyDirectory(directory) {
    for (const entry of ensureDirectory(directory).list()) entry.delete();
  },
};
