/* eslint-disable @typescript-eslint/require-await -- `async` turns a synchronous failure into a rejection. */
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { yieldToEventLoop } from '../async/yieldToEventLoop';
import type { DirectoryName, FileStore } from '../services/FileStore';

/** Creates the directory on each use, because the system may purge the cache at any time. */
function ensureDirectory(name: DirectoryName): Directory {
  const directory = new Directory(name === 'kept' ? Paths.document : Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

function runWithHandle<Result>(
  uri: string,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = new File(uri).open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export const files: FileStore = {
  getUri: (directory, fileName) => new File(ensureDirectory(directory), fileName).uri,
  listFileNames: async (directory) =>
    ensureDirectory(directory)
      .list()
      .map(({ name }) => name),
  writeFile: async (uri, bytes) => new File(uri).write(bytes),
  // On iOS, `write` with `append` raises an Objective-C exception on a full disk. A handle throws.
  appendToFile: async (uri, bytes) =>
    runWithHandle(uri, FileMode.Append, (handle) => handle.writeBytes(bytes)),
  readFile: async (uri) => new File(uri).bytes(),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),

  async readFileRange(uri, offset, byteCount) {
    // A handle reads synchronously, so a loop of reads would otherwise block rendering and input.
    await yieldToEventLoop();
    return runWithHandle(uri, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    });
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async emptyDirectory(directory) {
    for (const entry of ensureDirectory(directory).list()) entry.delete();
  },
};
