import { createStore } from 'zustand/vanilla';
import { memoizeAsync } from '../../async/memoizeAsync';
import { getMediaFileName } from '../../domain/mediaFormats';
import type { PlaybackOptions, PlaybackResult } from '../../services/AudioPlayer';
import type { Services } from '../../services/Services';
import { createId } from '../../store/createId';
import type { Observable } from '../../store/Observable';
import { throwStorageWriteError } from '../../store/storeErrors';
import type { MediaContent } from './MediaContent';
import { MediaError, reportMediaFailure, type MediaFailure } from './mediaFailure';

export interface VoiceSource {
  id: string;
  loadContent: () => Promise<MediaContent>;
  /** Runs once audio is audible. A rejection stops the playback. */
  onAudible?: () => Promise<void>;
}

export interface PlayerState {
  sourceId: string | null;
  status: 'stopped' | 'loading' | 'playing';
  positionMs: number;
  failure: MediaFailure | null;
}

/** Plays one voice note at a time. */
export interface VoicePlayer extends Observable<PlayerState> {
  /** Pauses `source` if it is active, and otherwise plays it from where it was paused. */
  togglePlayback: (source: VoiceSource) => void;
  stopPlayback: () => void;
}

export const IDLE_PLAYER_STATE: PlayerState = {
  sourceId: null,
  status: 'stopped',
  positionMs: 0,
  failure: null,
};

/** The plaintext file exists only during playback. After a kill, the next launch removes it. */
async function playContent(
  { audioPlayer, files, random }: Services,
  { bytes, mimeType }: MediaContent,
  options: PlaybackOptions,
): Promise<PlaybackResult> {
  if (options.signal.aborted) return 'stopped';
  const uri = files.getUri('temporary', getMediaFileName(createId(random), mimeType));
  try {
    await files.writeFile(uri, bytes).catch(throwStorageWriteError);
    return await audioPlayer.playFile(uri, options).catch((cause: unknown) => {
      throw new MediaError('corrupt', cause);
    });
  } finally {
    await files.deleteFile(uri);
  }
}

export function createVoicePlayer(services: Services): VoicePlayer {
  const { setState, ...observable } = createStore(() => IDLE_PLAYER_STATE);
  let activeController: AbortController | undefined;

  async function playSource(source: VoiceSource, startMs: number): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const reportAudibleOnce = memoizeAsync(async () => source.onAudible?.());
    activeController = controller;

    function updateState(fields: Partial<PlayerState>): void {
      if (!signal.aborted) setState(fields);
    }

    function failPlayback(error: unknown): void {
      const failure = reportMediaFailure(services.logger, error);
      updateState({ status: 'stopped', positionMs: 0, failure });
      controller.abort();
    }

    function onProgress(positionMs: number): void {
      updateState({ status: 'playing', positionMs });
      reportAudibleOnce().catch(failPlayback);
    }

    updateState({ sourceId: source.id, status: 'loading', positionMs: startMs, failure: null });
    try {
      const content = await source.loadContent();
      const result = await playContent(services, content, { startMs, signal, onProgress });
      updateState(result === 'finished' ? IDLE_PLAYER_STATE : { status: 'stopped' });
    } catch (error) {
      failPlayback(error);
    }
  }

  return {
    ...observable,

    togglePlayback(source) {
      const { sourceId, status, positionMs } = observable.getState();
      activeController?.abort();
      if (sourceId !== source.id) void playSource(source, 0);
      else if (status === 'stopped') void playSource(source, positionMs);
      else setState({ status: 'stopped' });
    },

    stopPlayback() {
      activeController?.abort();
      setState(IDLE_PLAYER_STATE);
    },
  };
}
