import {
  BufferTarget,
  canEncodeVideo,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';
import type { PaintFrame } from './cardPainter';
import { FRAME_COUNT, FRAME_RATE, VIDEO_DURATION_MS } from './timeline';

/** 3.75 MB for the whole video, which leaves an encoder room to overshoot below 5 MB. */
const BITS_PER_SECOND = 3_000_000;
const FRAMES_PER_PROGRESS_REPORT = 3;

interface EncodingOptions {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

function createQuality(): Quality {
  return new Quality({ bitrate: BITS_PER_SECOND });
}

export function isVideoSupported({ width, height }: HTMLCanvasElement): Promise<boolean> {
  return canEncodeVideo('avc', { width, height, quality: createQuality() });
}

/** Returns an H.264 MP4. Each frame awaits the encoder's backpressure, so none accumulate. */
export async function encodeVideo(
  canvas: HTMLCanvasElement,
  paintFrame: PaintFrame,
  { signal, onProgress }: EncodingOptions,
): Promise<Blob> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new CanvasSource(canvas, { codec: 'avc', quality: createQuality() });
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  // A listener also releases a stalled encoder, for which `source.add` never settles.
  signal.addEventListener('abort', () => {
    if (output.state === 'started') void Promise.allSettled([output.cancel()]);
  });

  await output.start();
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    signal.throwIfAborted();
    const progress = index / (FRAME_COUNT - 1);
    paintFrame(progress * VIDEO_DURATION_MS);
    await source.add(index / FRAME_RATE, 1 / FRAME_RATE);
    if (index % FRAMES_PER_PROGRESS_REPORT === 0) onProgress(progress);
  }
  await output.finalize();
  if (!target.buffer) throw new Error('target.buffer is null after output.finalize()');
  return new Blob([target.buffer]);
}
