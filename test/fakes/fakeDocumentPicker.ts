import type { FileStore } from '../../src/services/FileStore';

export function createFakeDocumentPicker(files: FileStore) {
  let pickCount = 0;
  const documentPicker = {
    /** The content of the file that the user picks, or `null` to cancel. */
    nextBytes: null as Uint8Array | null,
    async pickFile() {
      if (!documentPicker.nextBytes) return null;
      const uri = files.getUri('temporary', `picked-${pickCount++}`);
      await files.writeFile(uri, documentPicker.nextBytes);
      return { uri, byteCount: documentPicker.nextBytes.length };
    },
  };
  return documentPicker;
}
