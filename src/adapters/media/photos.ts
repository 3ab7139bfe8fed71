import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { limitPhotoSize, TARGET_PHOTO_BYTES } from '../../domain/photoSize';
import type { Photos, PhotoSource, PickResult } from '../../services/Photos';
import type { CacheFiles } from './CacheFiles';

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
const PREFERRED_QUALITIES = [0.8, 0.6];
const MIN_QUALITY = 0.4;

/** The system's gallery picker needs no permission. */
async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

/** Measures the decoded image, which is upright. The picker's size may be zero. */
async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = limitPhotoSize(original);
    original.release();
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

export function createPhotos(cacheFiles: CacheFiles): Photos {
  async function encodeJpeg(image: ImageRef, quality: number): Promise<Uint8Array> {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return cacheFiles.readFile(uri).finally(() => cacheFiles.deleteFile(uri));
  }

  async function encodeWithinTarget(image: ImageRef): Promise<Uint8Array> {
    for (const quality of PREFERRED_QUALITIES) {
      const bytes = await encodeJpeg(image, quality);
      if (bytes.length < TARGET_PHOTO_BYTES) return bytes;
    }
    return encodeJpeg(image, MIN_QUALITY);
  }

  return {
    pickPhoto,
    deleteCacheFiles: () => CACHE_DIRECTORY_NAMES.forEach(cacheFiles.deleteDirectory),

    async encodePhoto(uri) {
      const image = await renderResizedImage(uri).finally(() => cacheFiles.deleteFile(uri));
      return encodeWithinTarget(image).finally(() => image.release());
    },
  };
}
