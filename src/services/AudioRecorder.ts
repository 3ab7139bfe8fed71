export interface RecordingStatus {
  /** `interrupted`: the system paused it, as for a call. `finished`: it reached `maxDurationSec`. */
  state: 'recording' | 'interrupted' | 'finished';
  /** Not valid once `state` is `finished`. */
  durationMs: number;
  /** In dBFS, so 0 is the maximum. */
  levelDb: number;
}

export interface Recording {
  mimeType: string;
  getStatus: () => RecordingStatus;
  /** Returns the audio and deletes its file. Call it exactly once, in any state. */
  stopRecording: () => Promise<Uint8Array>;
}

export interface AudioRecorder {
  /** Prompts if necessary, and resolves with whether the app may use the microphone. */
  requestPermission: () => Promise<boolean>;
  startRecording: (maxDurationSec: number) => Promise<Recording>;
  /** Deletes the cache files that a terminated process left. */
  deleteCacheFiles: () => void;
}
