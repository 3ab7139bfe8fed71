import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../files';
import { audioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import type { CacheFiles } from './CacheFiles';
import { createPhotos } from './photos';

/** Mono AAC, which both platforms play. The constructor takes the platform's options flattened. */
function getRecordingOptions() {
  return {
    extension: '.m4a',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 48_000,
    isMeteringEnabled: true,
    ...(Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
  };
}

const cacheFiles: CacheFiles = {
  readFile: files.readFile,
  deleteFile: files.deleteFile,

  deleteDirectory(name) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  },
};

export const mediaServices = {
  audioPlayer,
  audioRecorder: createAudioRecorder({
    cacheFiles,
    mimeType: 'audio/mp4',
    createRecorder: () => new AudioModule.AudioRecorder(getRecordingOptions()),
  }),
  photos: createPhotos(cacheFiles),
};
