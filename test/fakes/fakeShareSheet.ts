import type { FileStore } from '../../src/services/FileStore';

/** Copies each shared file, as the receiving app would. */
export function createFakeShareSheet(files: FileStore) {
  const sharedTexts: string[] = [];
  const sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text: string) {
      sharedTexts.push(text);
    },
    async shareFile(uri: string, mimeType: string) {
      sharedFiles.push({ uri, mimeType, bytes: await files.readFile(uri) });
    },
  };
}
