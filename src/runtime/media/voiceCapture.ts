import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../domain/durations';
import { MAX_VOICE_DURATION_SEC } from '../../domain/recordData';
import { buildWaveform, normalizeLevel } from '../../domain/waveform';
import type { Services } from '../../services/Services';
import type { Observable } from '../../store/Observable';
import type { MediaContent } from './MediaContent';
import { MediaError } from './mediaFailure';

export const MAX_VOICE_DURATION_MS = MAX_VOICE_DURATION_SEC * SECOND_MS;
export const SAMPLE_INTERVAL_MS = 100;

export interface CaptureState {
  durationMs: number;
  /** One level per sample, oldest first. */
  levels: readonly number[];
}

/** One use of the microphone. */
export interface VoiceCapture extends Observable<CaptureState> {
  /** Call it exactly once. */
  stopCapture: () => Promise<{ content: MediaContent; wasInterrupted: boolean }>;
}

/** Calls `onInterruption` once, when a call arrives or the app leaves the foreground. */
export async function startVoiceCapture(
  { audioRecorder, lifecycle }: Services,
  onInterruption: () => void,
): Promise<VoiceCapture> {
  if (!(await audioRecorder.requestPermission())) throw new MediaError('microphoneDenied');
  const recording = await audioRecorder.startRecording(MAX_VOICE_DURATION_SEC);
  const { setState, ...observable } = createStore<CaptureState>(() => ({
    durationMs: 0,
    levels: [],
  }));
  let wasInterrupted = false;

  function sampleStatus(): void {
    const { state, durationMs, levelDb } = recording.getStatus();
    if (state === 'finished') {
      setState({ durationMs: MAX_VOICE_DURATION_MS });
    } else {
      setState(({ levels }) => ({
        durationMs: Math.min(durationMs, MAX_VOICE_DURATION_MS),
        levels: [...levels, normalizeLevel(levelDb)],
      }));
    }
    if (!wasInterrupted && (state === 'interrupted' || !lifecycle.isForeground())) {
      wasInterrupted = true;
      onInterruption();
    }
  }

  const timer = setInterval(sampleStatus, SAMPLE_INTERVAL_MS);
  const unsubscribe = lifecycle.subscribeToForeground(sampleStatus);

  return {
    ...observable,

    async stopCapture() {
      clearInterval(timer);
      unsubscribe();
      // Stopping resets the recorder's duration.
      sampleStatus();
      const { durationMs, levels } = observable.getState();
      const content: MediaContent = {
        kind: 'voice',
        mimeType: recording.mimeType,
        durationSec: durationMs / SECOND_MS,
        waveform: buildWaveform(levels),
        bytes: await recording.stopRecording(),
      };
      return { content, wasInterrupted };
    },
  };
}
