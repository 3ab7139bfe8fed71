import type { ShareSheet } from '../../src/services/ShareSheet';
import { getFileName, readBlob } from './files';

/** Copies shared text to the clipboard, and downloads a shared file. */
export const shareSheet: ShareSheet = {
  shareText: (text) => navigator.clipboard.writeText(text),

  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = getFileName(uri);
    link.click();
  },
};
