export interface PlaybackOptions {
  startMs: number;
  signal: AbortSignal;
  /** Called repeatedly, and only once audio has been output. */
  onProgress: (positionMs: number) => void;
}

/** `stopped`: `signal` was aborted, or the system paused the playback. */
export type PlaybackResult = 'finished' | 'stopped';

export interface AudioPlayer {
  /** Settles once the file is no longer in use. Rejects when it cannot be decoded. */
  playFile: (uri: string, options: PlaybackOptions) => Promise<PlaybackResult>;
}
