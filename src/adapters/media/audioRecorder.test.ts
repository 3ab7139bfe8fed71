import { EventEmitter } from 'node:events';
import type { AudioRecorder as NativeRecorder } from 'expo-audio';
import { VOICE_BYTES } from '../../../test/fakes/fakeAudioRecorder';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createAudioRecorder } from './audioRecorder';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));

const STOPPED_STATUS = { isRecording: false, canRecord: false };

function setUpRecorder() {
  const files = createFakeFileStore();
  const uri = files.getUri('Audio', 'recording.m4a');
  const nativeRecorder = Object.assign(new EventEmitter(), {
    uri,
    prepareToRecordAsync: () => files.writeFile(uri, VOICE_BYTES),
    record: jest.fn(),
    getStatus: jest.fn(() => ({ isRecording: true, canRecord: true })),
    stop: jest.fn(),
    release: jest.fn(),
  });
  const { startRecording } = createAudioRecorder({
    cacheFiles: { ...files, deleteDirectory: jest.fn() },
    mimeType: 'audio/mp4',
    createRecorder: () => nativeRecorder as unknown as NativeRecorder,
  });
  return { files, nativeRecorder, startRecording };
}

it('returns the audio and leaves no file', async () => {
  const { files, startRecording } = setUpRecorder();
  const recording = await startRecording(15);

  expect(await recording.stopRecording()).toEqual(VOICE_BYTES);
  expect(files.bytesByUri.size).toBe(0);
});

it('reports a recorder that the system paused as interrupted', async () => {
  const { nativeRecorder, startRecording } = setUpRecorder();
  const recording = await startRecording(15);

  nativeRecorder.getStatus.mockReturnValue({ isRecording: false, canRecord: true });

  expect(recording.getStatus().state).toBe('interrupted');
});

it('does not stop a recorder that has stopped at its limit', async () => {
  const { nativeRecorder, startRecording } = setUpRecorder();
  const recording = await startRecording(15);
  nativeRecorder.getStatus.mockReturnValue(STOPPED_STATUS);
  nativeRecorder.emit('recordingStatusUpdate', { hasError: false });

  await recording.stopRecording();

  expect(nativeRecorder.stop).not.toHaveBeenCalled();
});

it('leaves no file after an encoding error', async () => {
  const { files, nativeRecorder, startRecording } = setUpRecorder();
  const recording = await startRecording(15);
  nativeRecorder.getStatus.mockReturnValue(STOPPED_STATUS);
  nativeRecorder.emit('recordingStatusUpdate', { hasError: true, error: 'Encoding error' });

  await expect(recording.stopRecording()).rejects.toThrow('Encoding error');

  expect(files.bytesByUri.size).toBe(0);
});

it('leaves no file when the recording fails to start', async () => {
  const { files, nativeRecorder, startRecording } = setUpRecorder();
  nativeRecorder.record.mockImplementation(() => {
    throw new Error('The microphone is in use');
  });

  await expect(startRecording(15)).rejects.toThrow('The microphone is in use');

  expect(files.bytesByUri.size).toBe(0);
});
