import {
  getLoadFailure,
  listMedia,
  listMediaStates,
  openSnap,
  pairWithOpenedSnap,
  pairWithSentMedia,
} from '../../../test/devices/mediaDevices';
import { restartDevice } from '../../../test/devices/pairedRuntimes';
import { setForeground, setOnline } from '../../../test/devices/partnerDevices';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { MEDIA_VIEWING_PERIOD_MS, UNOPENED_MEDIA_TTL_MS } from '../../domain/expiry';

afterEach(() => jest.useRealTimers());

describe('the viewing period', () => {
  it('ends 20 minutes after opening, on the device of the sender too', async () => {
    const { mia, ren, id, advanceTime } = await pairWithSentMedia();
    await advanceTime(HOUR_MS);

    await openSnap(ren, id);

    const openedAt = ren.services.clock.getNowMs();
    expect(listMedia(mia)[0].data).toMatchObject({
      openedAt,
      expiresAt: openedAt + 20 * MINUTE_MS,
    });
  });

  it('does not start with the download', async () => {
    const { ren, id } = await pairWithSentMedia();

    await ren.runtime.media.loadContent(id);

    expect(listMediaStates(ren)).toEqual(['sent']);
  });

  it('does not start after a failed download', async () => {
    const { server, ren, id, advanceTime } = await pairWithSentMedia();
    server.blobStore.failureCode = 'unavailable';
    await getLoadFailure(ren, id);
    server.blobStore.failureCode = null;

    await advanceTime(HOUR_MS);

    expect(await getLoadFailure(ren, id)).toBeNull();
  });

  it('is not extended by reopening', async () => {
    const { ren, id, advanceTime } = await pairWithOpenedSnap();
    await advanceTime(19 * MINUTE_MS);

    await openSnap(ren, id);
    await advanceTime(MINUTE_MS);

    expect(listMediaStates(ren)).toEqual(['expired']);
  });

  it('ends on time between two minute ticks', async () => {
    jest.useFakeTimers();
    const { ren, id, advanceTime } = await pairWithSentMedia();
    await advanceTime(10 * SECOND_MS);
    await openSnap(ren, id);
    await advanceTime(MEDIA_VIEWING_PERIOD_MS - SECOND_MS);
    const expiresAt = listMedia(ren)[0].data.expiresAt!;
    jest.spyOn(ren.services.clock, 'getNowMs').mockReturnValue(expiresAt);

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(ren.runtime.time.getState().now.toMillis()).toBe(expiresAt);
  });
});

describe('an opened snap', () => {
  it('reopens offline, from memory', async () => {
    const { ren, id } = await pairWithOpenedSnap();

    await setOnline(ren, false);

    expect(await getLoadFailure(ren, id)).toBeNull();
  });

  it('reopens after a restart', async () => {
    const { ren, id } = await pairWithOpenedSnap();

    await restartDevice(ren);

    expect(await getLoadFailure(ren, id)).toBeNull();
  });

  it('is in no file of either device', async () => {
    const { mia, ren } = await pairWithOpenedSnap();

    expect([mia, ren].map(({ services }) => services.files.bytesByUri.size)).toEqual([0, 0]);
  });
});

describe('expiry', () => {
  it('deletes the blob', async () => {
    const { server, advanceTime } = await pairWithOpenedSnap();

    await advanceTime(MEDIA_VIEWING_PERIOD_MS);

    expect(server.blobStore.blobs.size).toBe(0);
  });

  it('erases both copies of the blob key', async () => {
    const { mia, ren, advanceTime } = await pairWithOpenedSnap();

    await advanceTime(MEDIA_VIEWING_PERIOD_MS);

    expect([mia, ren].flatMap(listMedia).map(({ data }) => data.blobKey)).toEqual(['', '']);
  });

  it('is not undone by setting the clock back and restarting', async () => {
    const { ren, id, advanceTime } = await pairWithOpenedSnap();
    await advanceTime(MEDIA_VIEWING_PERIOD_MS);

    ren.services.clock.advanceTime(-MEDIA_VIEWING_PERIOD_MS);
    await restartDevice(ren);

    expect(listMediaStates(ren)).toEqual(['expired']);
    expect(await getLoadFailure(ren, id)).toBe('expired');
  });

  it('is decided by the server when the clock was held back in the background', async () => {
    const { server, ren, id } = await pairWithOpenedSnap();
    await setForeground(ren, false);

    server.clock.advanceTime(MEDIA_VIEWING_PERIOD_MS);
    await setForeground(ren, true);

    expect(await getLoadFailure(ren, id)).toBe('expired');
  });

  it('occurs after seven days for unopened media', async () => {
    const { ren, id, advanceTime } = await pairWithSentMedia();

    await advanceTime(UNOPENED_MEDIA_TTL_MS);

    expect(await getLoadFailure(ren, id)).toBe('expired');
  });
});

it('does not load media for its sender', async () => {
  const { mia, id } = await pairWithSentMedia();

  expect(await getLoadFailure(mia, id)).toBe('expired');
});

it('reports a modified blob as corrupt', async () => {
  const { server, ren, id } = await pairWithSentMedia();

  server.blobStore.blobs.forEach(({ bytes }) => bytes.reverse());

  expect(await getLoadFailure(ren, id)).toBe('corrupt');
});
