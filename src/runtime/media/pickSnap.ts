import type { PhotoSource } from '../../services/Photos';
import type { MediaContext } from './MediaContext';
import { createMediaDraft, type MediaDraft } from './mediaDraft';
import { MediaError } from './mediaFailure';

/** Resolves with `null` when the user cancels. Rejects with a `MediaError`. */
export async function pickSnap(
  context: MediaContext,
  source: PhotoSource,
): Promise<MediaDraft | null> {
  const { photos, logger } = context.services;

  function throwUnreadableError(cause: unknown): never {
    logger.logError(`Failed to read a photo from source ${source}`, cause);
    throw new MediaError('unreadablePhoto', cause);
  }

  const result = await photos.pickPhoto(source).catch(throwUnreadableError);
  if (result.status === 'cancelled') return null;
  if (result.status === 'denied') throw new MediaError('cameraDenied');
  const bytes = await photos.encodePhoto(result.uri).catch(throwUnreadableError);
  return createMediaDraft(context, {
    kind: 'photo',
    mimeType: 'image/jpeg',
    durationSec: 0,
    bytes,
  });
}
