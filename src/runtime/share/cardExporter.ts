import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../../domain/durations';
import type { Services } from '../../services/Services';
import { createCardFiles } from './cardFiles';
import {
  FULL_PIXEL_WIDTH,
  type ExportEvent,
  type ExportFailureReason,
  type ExportJob,
  type ExportType,
} from './exportJob';

/** Some Android encoders accept at most 720p. */
const FALLBACK_PIXEL_WIDTH = 720;
/** The longest interval between a job's events. It also detects a WebView that has crashed. */
export const EVENT_TIMEOUT_MS = 15 * SECOND_MS;

export type ExportState =
  | { status: 'idle' }
  | { status: 'encoding'; job: ExportJob; progress: number }
  | { status: 'sharing'; job: ExportJob }
  | { status: 'failed'; job: ExportJob; reason: ExportFailureReason };

export interface CardExporter {
  state: StoreApi<ExportState>;
  startExport: (type: ExportType) => void;
  /** Ignores the events of a job that was cancelled or replaced. */
  receiveEvent: (jobId: number, event: ExportEvent) => Promise<void>;
  /** Cancels the current job, or clears its failure. */
  resetExport: () => void;
  /** Cancels the current job and deletes the exported files. */
  closeExporter: () => Promise<void>;
}

/** Issues jobs to the card's WebView, and passes each resulting file to the share sheet. */
export function createCardExporter(
  services: Pick<Services, 'files' | 'logger' | 'shareSheet'>,
): CardExporter {
  const state = createStore<ExportState>(() => ({ status: 'idle' }));
  const cardFiles = createCardFiles(services);
  let lastJobId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: ExportState): void {
    clearTimeout(timer);
    if (nextState.status === 'encoding') {
      const message = `No event arrived within EVENT_TIMEOUT_MS (${EVENT_TIMEOUT_MS})`;
      timer = setTimeout(() => failJob(nextState.job, 'timeout', message), EVENT_TIMEOUT_MS);
    }
    state.setState(nextState, true);
  }

  function startJob(type: ExportType, pixelWidth: number): void {
    lastJobId += 1;
    setState({ status: 'encoding', job: { id: lastJobId, type, pixelWidth }, progress: 0 });
  }

  function failJob(job: ExportJob, reason: ExportFailureReason, cause: unknown): void {
    services.logger.logError(`Failed to export the ${job.type} at ${job.pixelWidth} px`, cause);
    const hasFallback = job.type === 'video' && job.pixelWidth > FALLBACK_PIXEL_WIDTH;
    if (hasFallback && state.getState().status === 'encoding') {
      startJob('video', FALLBACK_PIXEL_WIDTH);
    } else {
      setState({ status: 'failed', job, reason });
    }
  }

  async function shareResult(job: ExportJob, base64: string): Promise<void> {
    const sharingState: ExportState = { status: 'sharing', job };
    const isCurrent = () => state.getState() === sharingState;
    setState(sharingState);
    try {
      const { uri, mimeType } = await cardFiles.writeFile(job, base64);
      if (isCurrent()) await services.shareSheet.shareFile(uri, mimeType);
      if (isCurrent()) setState({ status: 'idle' });
    } catch (error) {
      if (isCurrent()) failJob(job, 'failed', error);
    }
  }

  return {
    state,
    startExport: (type) => startJob(type, FULL_PIXEL_WIDTH),
    resetExport: () => setState({ status: 'idle' }),

    async receiveEvent(jobId, event) {
      const current = state.getState();
      if (current.status !== 'encoding' || current.job.id !== jobId) return;
      switch (event.type) {
        case 'progress':
          return setState({ ...current, progress: event.progress });
        case 'success':
          return shareResult(current.job, event.base64);
        case 'failure':
          return failJob(current.job, event.reason, event.message);
      }
    },

    closeExporter() {
      setState({ status: 'idle' });
      return cardFiles.deleteFiles();
    },
  };
}
