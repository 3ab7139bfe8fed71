import type { PlaybackOptions, PlaybackResult } from '../../src/services/AudioPlayer';

interface FakePlayback extends PlaybackOptions {
  uri: string;
  resolve: (result: PlaybackResult) => void;
  reject: (error: Error) => void;
}

/** A playback makes no progress by itself: the test drives it through `playbacks`. */
export function createFakeAudioPlayer() {
  const playbacks: FakePlayback[] = [];
  return {
    playbacks,
    playFile: (uri: string, options: PlaybackOptions) =>
      new Promise<PlaybackResult>((resolve, reject) => {
        if (options.signal.aborted) resolve('stopped');
        options.signal.addEventListener('abort', () => resolve('stopped'));
        playbacks.push({ ...options, uri, resolve, reject });
      }),
  };
}
