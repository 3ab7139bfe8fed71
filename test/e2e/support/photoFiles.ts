import type { Page } from '@playwright/test';
import type { PhotoSize } from '../../../src/domain/photoSize';

export const EXIF_IDENTIFIER = Buffer.from('Exif\0\0');

const JPEG_SIGNATURE_LENGTH = 2;
const TIFF_DATA = Buffer.from(
  [
    '4d4d 002a 00000008', // Big-endian header
    '0002', // Two entries
    '0112 0003 00000001 00060000', // Orientation: rotate 90° clockwise
    '8825 0004 00000001 00000026', // Offset of the GPS entries
    '00000000',
    '0002', // Two GPS entries
    '0001 0002 00000002 4e000000', // GPSLatitudeRef: N
    '0002 0005 00000003 00000044', // Offset of GPSLatitude
    '00000000',
    '00000034 00000001 0000001f 00000001 0000000c 00000001', // 52° 31′ 12″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Runs in the page. Draws a bright sky over dark ground, with grain that compresses like detail. */
function drawSunset({ width, height, isSideways }: PhotoSize & { isSideways: boolean }): string {
  const size = isSideways ? { width: height, height: width } : { width, height };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d')!;
  if (isSideways) context.transform(0, -1, 1, 0, 0, width);
  context.scale(width / 300, height / 400);

  const sky = context.createLinearGradient(0, 0, 0, 290);
  ['#5a55c8', '#d9608c', '#ffb877'].forEach((color, index) => sky.addColorStop(index / 2, color));
  const layers = [
    [sky, 'M0 0H300V400H0Z'],
    ['#ffe9bd', 'M170 225a36 36 0 1 0 72 0a36 36 0 1 0-72 0'],
    ['#4c3059', 'M0 285L100 190H134L300 315V400H0Z'],
    ['#221a32', 'M0 335Q90 300 170 335T300 315V400H0Z'],
  ] as const;
  for (const [fillStyle, path] of layers) {
    context.fillStyle = fillStyle;
    context.fill(new Path2D(path));
  }
  context.fillStyle = '#ffffff18';
  for (let index = 0; index < 40_000; index += 1) {
    context.fillRect(Math.random() * 300, Math.random() * 400, 0.6, 0.6);
  }
  return canvas.toDataURL('image/jpeg', 0.92);
}

export function decodeDataUri(dataUri: string): Buffer {
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

export async function createJpeg(page: Page, size = { width: 600, height: 800 }) {
  return decodeDataUri(await page.evaluate(drawSunset, { ...size, isSideways: false }));
}

/** As a camera stores a portrait photo: sideways pixels, an orientation tag and a position. */
export async function createTaggedJpeg(page: Page, uprightSize: PhotoSize) {
  const jpeg = decodeDataUri(await page.evaluate(drawSunset, { ...uprightSize, isSideways: true }));
  const segmentLength = 2 + EXIF_IDENTIFIER.length + TIFF_DATA.length;
  return Buffer.concat([
    jpeg.subarray(0, JPEG_SIGNATURE_LENGTH),
    Buffer.from([0xff, 0xe1, 0, segmentLength]),
    EXIF_IDENTIFIER,
    TIFF_DATA,
    jpeg.subarray(JPEG_SIGNATURE_LENGTH),
  ]);
}

/** Runs in the page, on a picture from `drawSunset`. */
export async function describeSunset(image: HTMLImageElement) {
  await image.decode();
  const context = new OffscreenCanvas(1, 10).getContext('2d')!;
  context.drawImage(image, 0, 0, 1, 10);
  const getBlue = (y: number) => context.getImageData(0, y, 1, 1).data[2];
  const isUpright = getBlue(0) > 2 * getBlue(9);
  return { width: image.naturalWidth, height: image.naturalHeight, isUpright };
}
