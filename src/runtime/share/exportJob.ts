export type ExportType = 'image' | 'video';

export type ExportFailureReason = 'unsupported' | 'failed' | 'timeout';

/** A request to the WebView to encode the card that it shows. */
export interface ExportJob {
  id: number;
  type: ExportType;
  pixelWidth: number;
}

/** The WebView's report on a job. The bridge carries only JSON, so a file arrives as Base64. */
export type ExportEvent =
  | { type: 'progress'; progress: number }
  | { type: 'success'; base64: string }
  | { type: 'failure'; reason: ExportFailureReason; message: string };

export const FULL_PIXEL_WIDTH = 1080;
