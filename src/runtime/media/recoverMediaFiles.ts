import { reconcileKeptFiles } from './keeping';
import type { MediaContext } from './MediaContext';

/** Cleans up after the previous process. A step that fails is logged, and blocks no other. */
export async function recoverMediaFiles(context: MediaContext): Promise<void> {
  const { audioRecorder, files, logger, photos } = context.services;

  async function runStep(description: string, step: () => Promise<void> | void): Promise<void> {
    try {
      await step();
    } catch (error) {
      logger.logError(`Failed to ${description}`, error);
    }
  }

  await runStep('empty the temporary directory', () => files.emptyDirectory('temporary'));
  await runStep('delete the photo cache files', photos.deleteCacheFiles);
  await runStep('delete the recorder cache files', audioRecorder.deleteCacheFiles);
  await runStep('reconcile the kept files', () => reconcileKeptFiles(context));
}
