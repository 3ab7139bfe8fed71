import { listMedia } from '../../../test/devices/mediaDevices';
import { waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import { pairMiaAndRen, setForeground, setOnline } from '../../../test/devices/partnerDevices';
import { buildWaveform } from '../../domain/waveform';
import { SAMPLE_INTERVAL_MS } from './voiceCapture';

beforeEach(() => jest.useFakeTimers());

async function pairWithComposer() {
  const pair = await pairMiaAndRen({ isPremium: true });
  const { services, runtime } = pair.mia;
  return { ...pair, recorder: services.audioRecorder, composer: runtime.media.composer };
}

async function pairWhileRecording() {
  const pair = await pairWithComposer();
  await pair.composer.startRecording('held');
  return pair;
}

it('sends the duration and the waveform', async () => {
  const { ren, composer } = await pairWhileRecording();

  await composer.stopAndSendRecording();
  await waitUntilSynced(ren);

  expect(listMedia(ren)).toMatchObject([
    { data: { kind: 'voice', durationSec: 4, waveform: buildWaveform([50]) } },
  ]);
});

it('records 15 seconds when the recorder stopped at its limit', async () => {
  const { mia, recorder, composer } = await pairWhileRecording();
  recorder.status = { state: 'finished', durationMs: 0, levelDb: -160 };

  await composer.stopAndSendRecording();

  expect(listMedia(mia)).toMatchObject([{ data: { durationSec: 15 } }]);
});

it('does not send by itself at the limit', async () => {
  const { mia, recorder } = await pairWhileRecording();

  recorder.status.state = 'finished';
  await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);

  expect(listMedia(mia)).toEqual([]);
});

it('discards a recording that is too short', async () => {
  const { recorder, composer } = await pairWhileRecording();
  recorder.status.durationMs = 300;

  await composer.stopAndSendRecording();

  expect(composer.getState()).toEqual({ status: 'idle', failure: 'tooShort' });
});

it('releases the microphone when it is reset before the recording has started', async () => {
  const { recorder, composer } = await pairWithComposer();

  await Promise.all([composer.startRecording('held'), composer.resetComposer()]);

  expect(recorder.isMicrophoneInUse).toBe(false);
});

it('does not record offline', async () => {
  const { mia, composer } = await pairWithComposer();
  await setOnline(mia, false);

  await composer.startRecording('held');

  expect(composer.getState()).toEqual({ status: 'idle', failure: 'offline' });
});

it('sends the same recording on a retry', async () => {
  const { server, mia, composer } = await pairWhileRecording();
  server.blobStore.failureCode = 'unavailable';
  await composer.stopAndSendRecording();
  server.blobStore.failureCode = null;

  await composer.sendDraft();

  expect(listMedia(mia)).toMatchObject([{ data: { durationSec: 4 } }]);
});

it('discards a draft on unpairing', async () => {
  const { mia, composer } = await pairWhileRecording();
  await composer.stopRecording();

  await mia.runtime.sync.pairing.leavePair();
  await waitUntilSynced(mia);

  expect(composer.getState().status).toBe('idle');
});

describe('an interruption', () => {
  const INTERRUPTED_STATE = { status: 'recorded', wasInterrupted: true };

  it('by a call leaves a draft', async () => {
    const { recorder, composer } = await pairWhileRecording();

    recorder.status.state = 'interrupted';
    await jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);

    expect(composer.getState()).toMatchObject(INTERRUPTED_STATE);
  });

  it('by backgrounding leaves a draft', async () => {
    const { mia, composer } = await pairWhileRecording();

    await setForeground(mia, false);

    expect(composer.getState()).toMatchObject(INTERRUPTED_STATE);
  });

  it('prevents the release of the button from sending', async () => {
    const { mia, recorder, composer } = await pairWhileRecording();
    recorder.status.state = 'interrupted';

    await composer.stopAndSendRecording();

    expect(listMedia(mia)).toEqual([]);
  });
});
