import { expect, type Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

export const EXPECTED_VIDEO_FORMAT = {
  codec: 'avc',
  width: 1080,
  height: 1920,
  durationSeconds: expect.closeTo(10, 3),
  frameCount: 300,
  frameRate: expect.closeTo(30, 3),
};

export function readPngFormat(file: Buffer) {
  return {
    signature: file.toString('ascii', 1, 4),
    width: file.readUInt32BE(16),
    height: file.readUInt32BE(20),
  };
}

export async function readVideoFormat(file: Buffer) {
  const input = new Input({ source: new BufferSource(file), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('The file has no video track');
  const { packetCount, averagePacketRate } = await track.computePacketStats();
  return {
    codec: await track.getCodec(),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSeconds: await track.computeDuration(),
    frameCount: packetCount,
    frameRate: averagePacketRate,
  };
}

/** Returns the RGBA values of a thumbnail of the frame at `timeSeconds`. */
export function decodeVideoFrame(page: Page, file: Buffer, timeSeconds: number): Promise<number[]> {
  return page.evaluate(
    async ({ src, currentTime }) => {
      const video = Object.assign(document.createElement('video'), { src });
      await new Promise((resolve) => video.addEventListener('loadeddata', resolve));
      video.currentTime = currentTime;
      await new Promise((resolve) => video.addEventListener('seeked', resolve));
      const context = new OffscreenCanvas(54, 96).getContext('2d')!;
      context.drawImage(video, 0, 0, 54, 96);
      return [...context.getImageData(0, 0, 54, 96).data];
    },
    { src: `data:video/mp4;base64,${file.toString('base64')}`, currentTime: timeSeconds },
  );
}

/** Counts the values that differ by more than compression noise. */
export function countChangedValues(left: number[], right: number[]): number {
  return left.filter((value, index) => Math.abs(value - right[index]!) > 48).length;
}
