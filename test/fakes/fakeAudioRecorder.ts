import type { Recording, RecordingStatus } from '../../src/services/AudioRecorder';

export const VOICE_BYTES = Uint8Array.from(Buffer.from('voice plaintext'));

export function createFakeAudioRecorder() {
  const audioRecorder = {
    isPermitted: true,
    isMicrophoneInUse: false,
    hasCacheFiles: false,
    /** What every recording reports, from its start. */
    status: { state: 'recording', durationMs: 4000, levelDb: -25 } as RecordingStatus,
    requestPermission: async () => audioRecorder.isPermitted,
    async startRecording(): Promise<Recording> {
      audioRecorder.isMicrophoneInUse = true;
      return {
        mimeType: 'audio/mp4',
        getStatus: () => audioRecorder.status,
        async stopRecording() {
          audioRecorder.isMicrophoneInUse = false;
          return VOICE_BYTES;
        },
      };
    },
    deleteCacheFiles() {
      audioRecorder.hasCacheFiles = false;
    },
  };
  return audioRecorder;
}
