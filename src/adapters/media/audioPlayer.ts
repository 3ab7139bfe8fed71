import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
} from 'expo-audio';
import { SECOND_MS } from '../../domain/durations';
import type { AudioPlayer, PlaybackOptions, PlaybackResult } from '../../services/AudioPlayer';

const UPDATE_INTERVAL_MS = 100;

/** The status that reports the stop can precede the one with `didJustFinish`. */
function isAtEnd({ currentTime, duration }: AudioStatus): boolean {
  return duration > 0 && (duration - currentTime) * SECOND_MS <= UPDATE_INTERVAL_MS;
}

function runPlayer(
  player: NativePlayer,
  { startMs, signal, onProgress }: PlaybackOptions,
): Promise<PlaybackResult> {
  let phase: 'loading' | 'starting' | 'playing' = 'loading';

  async function startPlayer(): Promise<void> {
    // On iOS the default tolerances are infinite.
    if (startMs > 0) await player.seekTo(startMs / SECOND_MS, 0, 0);
    if (!signal.aborted) player.play();
  }

  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve('stopped'));
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        reject(new Error(`The player failed: ${status.error}`));
      } else if (status.didJustFinish) {
        resolve('finished');
      } else if (phase === 'loading' && status.isLoaded) {
        phase = 'starting';
        startPlayer().catch(reject);
      } else if (status.playing && status.currentTime > 0) {
        phase = 'playing';
        onProgress(status.currentTime * SECOND_MS);
      } else if (phase === 'playing' && !status.isBuffering) {
        resolve(isAtEnd(status) ? 'finished' : 'stopped');
      }
    });
  });
}

export const audioPlayer: AudioPlayer = {
  async playFile(uri, options) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (options.signal.aborted) return 'stopped';
    const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
    try {
      return await runPlayer(player, options);
    } finally {
      // Pausing returns the audio session to other apps.
      player.pause();
      player.remove();
      player.release();
    }
  },
};
