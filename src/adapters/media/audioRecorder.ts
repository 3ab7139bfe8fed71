import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder as NativeRecorder,
  type RecordingStatus as CompletionEvent,
} from 'expo-audio';
import type { AudioRecorder, Recording, RecordingStatus } from '../../services/AudioRecorder';
import type { CacheFiles } from './CacheFiles';

/** On iOS and on Android. */
const CACHE_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];
const MIN_LEVEL_DB = -160;

interface RecorderPlatform {
  cacheFiles: CacheFiles;
  mimeType: string;
  createRecorder: () => NativeRecorder;
}

/** On Android a request pauses the activity, even when the permission is already granted. */
async function requestPermission(): Promise<boolean> {
  const { granted } = await getRecordingPermissionsAsync();
  return granted || (await requestRecordingPermissionsAsync()).granted;
}

/** `canRecord` stays true while the recorder is paused, and turns false when it stops. */
function readStatus(recorder: NativeRecorder): RecordingStatus {
  const { isRecording, canRecord, durationMillis, metering } = recorder.getStatus();
  const inactiveState = canRecord ? 'interrupted' : 'finished';
  return {
    state: isRecording ? 'recording' : inactiveState,
    durationMs: durationMillis,
    levelDb: metering ?? MIN_LEVEL_DB,
  };
}

export function createAudioRecorder({
  cacheFiles,
  mimeType,
  createRecorder,
}: RecorderPlatform): AudioRecorder {
  async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
    const { uri } = recorder;
    recorder.release();
    if (uri) await cacheFiles.deleteFile(uri);
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  async function beginRecording(recorder: NativeRecorder, forDuration: number): Promise<Recording> {
    const completion = new Promise<CompletionEvent>((resolve) => {
      recorder.addListener('recordingStatusUpdate', resolve);
    });
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration });

    async function readAudio(): Promise<Uint8Array> {
      // iOS may report no completion after an interruption, so only a native stop waits for it.
      if (readStatus(recorder).state === 'finished') {
        const { hasError, error } = await completion;
        if (hasError) throw new Error(`The recorder failed: ${error}`);
      } else {
        await recorder.stop();
      }
      if (!recorder.uri) throw new Error('The stopped recorder has no uri');
      return cacheFiles.readFile(recorder.uri);
    }

    return {
      mimeType,
      getStatus: () => readStatus(recorder),
      stopRecording: () => readAudio().finally(() => releaseRecorder(recorder)),
    };
  }

  return {
    requestPermission,
    deleteCacheFiles: () => CACHE_DIRECTORY_NAMES.forEach(cacheFiles.deleteDirectory),

    async startRecording(maxDurationSec) {
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      const recorder = createRecorder();
      try {
        return await beginRecording(recorder, maxDurationSec);
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
    },
  };
}
