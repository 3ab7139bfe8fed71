import { ImageManipulator } from 'expo-image-manipulator';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createPhotos } from './photos';

jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///ImagePicker/photo.heic';

/** The manipulator writes one file per save, of 800,000 bytes times the quality. */
async function setUpPhotos() {
  const files = createFakeFileStore();
  const image = {
    width: 8000,
    height: 6000,
    release: jest.fn(),
    async saveAsync({ compress }: { compress: number }) {
      const uri = files.getUri('ImageManipulator', `${compress}.jpg`);
      await files.writeFile(uri, new Uint8Array(800_000 * compress));
      return { uri };
    },
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  await files.writeFile(PICKED_URI, new Uint8Array(1));
  return { files, context, photos: createPhotos({ ...files, deleteDirectory: jest.fn() }) };
}

it('lowers the quality until the photo is under 500 KB', async () => {
  const { photos } = await setUpPhotos();

  expect(await photos.encodePhoto(PICKED_URI)).toHaveLength(480_000);
});

it('leaves no file of the picker or the manipulator', async () => {
  const { files, photos } = await setUpPhotos();

  await photos.encodePhoto(PICKED_URI);

  expect(files.bytesByUri.size).toBe(0);
});

it('deletes a picked file that cannot be decoded', async () => {
  const { files, context, photos } = await setUpPhotos();
  context.renderAsync.mockRejectedValue(new Error('Corrupt image'));

  await expect(photos.encodePhoto(PICKED_URI)).rejects.toThrow('Corrupt image');

  expect(files.bytesByUri.size).toBe(0);
});
