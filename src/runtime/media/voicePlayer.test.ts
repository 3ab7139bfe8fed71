import {
  deliverVoiceNote,
  listMediaStates,
  pairWithSentMedia,
} from '../../../test/devices/mediaDevices';
import {
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { setForeground } from '../../../test/devices/partnerDevices';
import { VOICE_BYTES } from '../../../test/fakes/fakeAudioRecorder';
import { MEDIA_VIEWING_PERIOD_MS } from '../../domain/expiry';

async function toggleVoiceNote(device: FakeDevice, id: string) {
  device.runtime.media.toggleVoiceNote(id);
  await waitUntilSynced(device);
  return device.services.audioPlayer.playbacks.at(-1)!;
}

async function pairWithPlayback() {
  const pair = await pairWithSentMedia(deliverVoiceNote);
  return { ...pair, playback: await toggleVoiceNote(pair.ren, pair.id) };
}

function listTemporaryFiles({ services }: FakeDevice) {
  return services.files.listFileNames('temporary');
}

it('plays the decrypted audio', async () => {
  const { ren, playback } = await pairWithPlayback();

  expect(await ren.services.files.readFile(playback.uri)).toEqual(VOICE_BYTES);
});

it('starts the viewing period once audio is output', async () => {
  const { mia, playback } = await pairWithPlayback();

  playback.onProgress(100);
  await waitUntilSynced(mia);

  expect(listMediaStates(mia)).toEqual(['opened']);
});

it('reports a decoding failure as corrupt', async () => {
  const { ren, playback } = await pairWithPlayback();

  playback.reject(new Error('Unsupported format'));
  await waitUntilSynced(ren);

  expect(ren.runtime.media.player.getState().failure).toBe('corrupt');
});

it('does not start the viewing period when decoding fails', async () => {
  const { ren, playback } = await pairWithPlayback();

  playback.reject(new Error('Unsupported format'));
  await waitUntilSynced(ren);

  expect(listMediaStates(ren)).toEqual(['sent']);
});

it('stops when the viewing period cannot be stored', async () => {
  const { ren, playback } = await pairWithPlayback();
  ren.services.storage.isFull = true;

  playback.onProgress(100);
  await waitUntilSynced(ren);

  expect(playback.signal.aborted).toBe(true);
});

it('resumes at the position of the pause', async () => {
  const { ren, id, playback } = await pairWithPlayback();
  playback.onProgress(1500);
  await toggleVoiceNote(ren, id);

  const resumedPlayback = await toggleVoiceNote(ren, id);

  expect(resumedPlayback.startMs).toBe(1500);
});

describe('the plaintext file', () => {
  it('is deleted at the end', async () => {
    const { ren, playback } = await pairWithPlayback();

    playback.resolve('finished');
    await waitUntilSynced(ren);

    expect(await listTemporaryFiles(ren)).toEqual([]);
  });

  it('is deleted at expiry during playback', async () => {
    const { ren, playback, advanceTime } = await pairWithPlayback();
    playback.onProgress(100);
    await waitUntilSynced(ren);

    await advanceTime(MEDIA_VIEWING_PERIOD_MS);

    expect(await listTemporaryFiles(ren)).toEqual([]);
  });

  it('is deleted when the app leaves the foreground', async () => {
    const { ren } = await pairWithPlayback();

    await setForeground(ren, false);

    expect(await listTemporaryFiles(ren)).toEqual([]);
  });

  it('is deleted at the launch after a kill', async () => {
    const { ren } = await pairWithPlayback();

    await restartDevice(ren);

    expect(await listTemporaryFiles(ren)).toEqual([]);
  });
});

it.each(['photos', 'audioRecorder'] as const)(
  'deletes the cache files of %s at launch',
  async (name) => {
    const { mia } = await pairWithSentMedia();
    mia.services[name].hasCacheFiles = true;

    await restartDevice(mia);

    expect(mia.services[name].hasCacheFiles).toBe(false);
  },
);
