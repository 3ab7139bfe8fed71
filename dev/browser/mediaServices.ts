import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';
import { audioPlayer } from '../../src/adapters/media/audioPlayer';
import { createAudioRecorder } from '../../src/adapters/media/audioRecorder';
import type { CacheFiles } from '../../src/adapters/media/CacheFiles';
import { createPhotos } from '../../src/adapters/media/photos';
import type { PlaybackOptions } from '../../src/services/AudioPlayer';
import { readBlob } from './files';

/** expo-audio's types describe its native module only. */
interface WebAudioModule {
  AudioRecorderWeb: new (
    options: Partial<RecordingOptions>,
  ) => AudioRecorder & { clearTimeouts: () => void };
}

/** In a browser the media libraries return object URLs, which do not outlive the page. */
const cacheFiles: CacheFiles = {
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  deleteDirectory: () => undefined,
};

function createRecorder(): AudioRecorder {
  const { AudioRecorderWeb } = AudioModule as unknown as WebAudioModule;
  const recorder = new AudioRecorderWeb({ bitRate: 48_000, isMeteringEnabled: true });
  // The timer of `forDuration` outlives an earlier stop, and would then throw.
  recorder.addListener('recordingStatusUpdate', () => recorder.clearTimeouts());
  return recorder;
}

/** An audio element cannot load a URI of the browser's `FileStore`. */
async function playFile(uri: string, options: PlaybackOptions) {
  const objectUrl = URL.createObjectURL(await readBlob(uri));
  return audioPlayer.playFile(objectUrl, options).finally(() => URL.revokeObjectURL(objectUrl));
}

/** The production adapters, on object URLs instead of cache files. */
export const mediaServices = {
  audioPlayer: { playFile },
  audioRecorder: createAudioRecorder({ cacheFiles, mimeType: 'audio/webm', createRecorder }),
  photos: createPhotos(cacheFiles),
};
