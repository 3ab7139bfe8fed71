import { memoizeAsync } from '../../async/memoizeAsync';
import type { Ephemeral } from '../../domain/records';
import { selectAvailableMedia } from '../../store/mediaSelectors';
import { requireBackend } from '../../sync/requireBackend';
import { decryptMedia } from './mediaCipher';
import type { MediaContent } from './MediaContent';
import type { MediaContext } from './MediaContext';
import { MediaError } from './mediaFailure';

/** Decrypts received media. A download is cached in memory, and never written to a file. */
export interface ContentLoader {
  /** Does not start the viewing period. */
  loadContent: (id: string) => Promise<MediaContent>;
  evictDownloads: (shouldEvict: (id: string) => boolean) => void;
}

export function createContentLoader({ services, store, keptFiles }: MediaContext): ContentLoader {
  const downloads = new Map<string, () => Promise<Uint8Array | null>>();

  function requireAvailableMedia(id: string): Ephemeral {
    const media = selectAvailableMedia(store, id, services.clock.getNowMs());
    if (!media) throw new MediaError('expired');
    return media;
  }

  async function downloadBytes({ data }: Ephemeral): Promise<Uint8Array | null> {
    if (!(await services.network.isOnline())) throw new MediaError('offline');
    const { blobStore } = await requireBackend(services);
    return decryptMedia(await blobStore.getBlob(data.blobRef), data.blobKey);
  }

  function downloadBytesOnce(media: Ephemeral): Promise<Uint8Array | null> {
    const download = downloads.get(media.id) ?? memoizeAsync(() => downloadBytes(media));
    downloads.set(media.id, download);
    return download();
  }

  async function readKeptBytes({ id }: Ephemeral): Promise<Uint8Array | null> {
    if (!(await keptFiles.listKeptIds()).includes(id)) throw new MediaError('missingFile');
    return keptFiles.readKeptFile(id);
  }

  return {
    async loadContent(id) {
      const media = requireAvailableMedia(id);
      const bytes = await (media.data.kept ? readKeptBytes(media) : downloadBytesOnce(media));
      if (bytes === null) throw new MediaError('corrupt');
      // The media may have expired during the download.
      const { kind, mimeType, durationSec } = requireAvailableMedia(id).data;
      return { kind, mimeType, durationSec, bytes };
    },

    evictDownloads(shouldEvict) {
      for (const id of downloads.keys()) {
        if (shouldEvict(id)) downloads.delete(id);
      }
    },
  };
}
