import type { Services } from '../../services/Services';
import type { ExportJob } from './exportJob';

const FILE_FORMATS = {
  image: { extension: 'png', mimeType: 'image/png' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
};

/** Uses the engine's `atob`, because a decoder in JavaScript is slow for megabytes on Hermes. */
function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/**
 * On Android the receiving app may read a file after the share sheet has closed. Each job therefore
 * has its own file, which remains until `deleteFiles` or the next launch.
 */
export function createCardFiles({ files, logger }: Pick<Services, 'files' | 'logger'>) {
  const writtenUris: string[] = [];
  return {
    async writeFile(job: ExportJob, base64: string): Promise<{ uri: string; mimeType: string }> {
      const { extension, mimeType } = FILE_FORMATS[job.type];
      const uri = files.getUri('temporary', `twoglow-${job.id}.${extension}`);
      writtenUris.push(uri);
      await files.writeFile(uri, decodeBase64(base64));
      return { uri, mimeType };
    },

    async deleteFiles(): Promise<void> {
      try {
        await Promise.all(writtenUris.splice(0).map((uri) => files.deleteFile(uri)));
      } catch (error) {
        logger.logError('Failed to delete an exported card', error);
      }
    },
  };
}
