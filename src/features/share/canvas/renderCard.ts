import {
  FULL_PIXEL_WIDTH,
  type ExportEvent,
  type ExportJob,
} from '../../../runtime/share/exportJob';
import type { Card } from './Card';
import { loadCardFonts } from './cardFonts';
import { createCardPainter } from './cardPainter';
import { encodeVideo, isVideoSupported } from './encodeVideo';
import { VIDEO_DURATION_MS } from './timeline';

interface RenderOptions {
  card: Card;
  job: ExportJob | null;
  signal: AbortSignal;
  onPaint: () => void;
  onEvent: (event: ExportEvent) => void;
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Failed to read a blob of ${blob.size} bytes`));
    reader.readAsDataURL(blob);
  });
}

function createSuccessEvent(dataUrl: string): ExportEvent {
  return { type: 'success', base64: dataUrl.slice(dataUrl.indexOf(',') + 1) };
}

/** Paints `card`, then runs `job` on the same canvas, so the preview shows each encoded frame. */
export async function renderCard(
  canvas: HTMLCanvasElement,
  { card, job, signal, onPaint, onEvent }: RenderOptions,
): Promise<void> {
  await loadCardFonts(card.fonts);
  if (signal.aborted) return;
  const paintFrame = createCardPainter(canvas, card, job?.pixelWidth ?? FULL_PIXEL_WIDTH);
  paintFrame(VIDEO_DURATION_MS);
  onPaint();
  if (!job) return;

  if (job.type === 'image') {
    onEvent(createSuccessEvent(canvas.toDataURL('image/png')));
  } else if (await isVideoSupported(canvas)) {
    const onProgress = (progress: number) => onEvent({ type: 'progress', progress });
    const video = await encodeVideo(canvas, paintFrame, { signal, onProgress });
    onEvent(createSuccessEvent(await readDataUrl(video)));
  } else {
    const message = `No H.264 encoder supports ${canvas.width}x${canvas.height}`;
    onEvent({ type: 'failure', reason: 'unsupported', message });
  }
}
