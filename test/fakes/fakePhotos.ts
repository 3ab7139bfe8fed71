import type { PickResult } from '../../src/services/Photos';

export const PHOTO_BYTES = Uint8Array.from(Buffer.from('photo plaintext'));

export function createFakePhotos() {
  const photos = {
    pickResult: { status: 'picked', uri: 'file:///cache/photo.jpg' } as PickResult,
    /** `null` makes the photo unreadable. */
    encodedBytes: PHOTO_BYTES as Uint8Array | null,
    hasCacheFiles: false,
    pickPhoto: async () => photos.pickResult,
    async encodePhoto() {
      if (!photos.encodedBytes) throw new Error('The fake photo is unreadable');
      return photos.encodedBytes;
    },
    deleteCacheFiles() {
      photos.hasCacheFiles = false;
    },
  };
  return photos;
}
