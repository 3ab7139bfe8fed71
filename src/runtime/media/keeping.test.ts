import {
  getLoadFailure,
  listMedia,
  listMediaStates,
  listSentEventKinds,
  pairWithOpenedSnap,
} from '../../../test/devices/mediaDevices';
import {
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { setOnline } from '../../../test/devices/partnerDevices';
import { PHOTO_BYTES } from '../../../test/fakes/fakePhotos';
import { DAY_MS, HOUR_MS } from '../../domain/durations';
import { StorageWriteError } from '../../store/storeErrors';

async function pairWithKeptSnap() {
  const pair = await pairWithOpenedSnap();
  await pair.ren.runtime.media.keepMedia(pair.id);
  await waitUntilSynced(pair.ren);
  return pair;
}

async function loadBytes({ runtime }: FakeDevice, id: string) {
  return (await runtime.media.loadContent(id)).bytes;
}

describe('keeping', () => {
  it("marks the sender's record as kept", async () => {
    const { mia } = await pairWithKeptSnap();

    expect(listMediaStates(mia)).toEqual(['kept']);
  });

  it('sends a kept event', async () => {
    const { ren } = await pairWithKeptSnap();

    expect(listSentEventKinds(ren)).toEqual(['kept']);
  });

  it('deletes the blob', async () => {
    const { server } = await pairWithKeptSnap();

    expect(server.blobStore.blobs.size).toBe(0);
  });

  it("erases the sender's copy of the blob key", async () => {
    const { mia } = await pairWithKeptSnap();

    expect(listMedia(mia)[0].data.blobKey).toBe('');
  });

  it('stores one encrypted file', async () => {
    const { ren } = await pairWithKeptSnap();

    const contents = [...ren.services.files.bytesByUri.values()].map((bytes) => Buffer.from(bytes));

    expect(contents.map((content) => content.includes(Buffer.from(PHOTO_BYTES)))).toEqual([false]);
  });

  it('works offline, and reaches the sender after the viewing period', async () => {
    const { mia, ren, id, advanceTime } = await pairWithOpenedSnap();
    await setOnline(ren, false);

    await ren.runtime.media.keepMedia(id);
    await advanceTime(HOUR_MS);
    await setOnline(ren, true);

    expect(listMediaStates(mia)).toEqual(['kept']);
  });

  it('is refused after expiry', async () => {
    const { ren, id, advanceTime } = await pairWithOpenedSnap();
    await advanceTime(HOUR_MS);

    await expect(ren.runtime.media.keepMedia(id)).rejects.toMatchObject({ failure: 'expired' });
  });

  it('leaves the blob on the server when the file cannot be written', async () => {
    const { server, ren, id } = await pairWithOpenedSnap();
    jest.spyOn(ren.services.files, 'writeFile').mockRejectedValue(new Error('The disk is full'));

    await expect(ren.runtime.media.keepMedia(id)).rejects.toThrow(StorageWriteError);
    await waitUntilSynced(ren);

    expect(server.blobStore.blobs.size).toBe(1);
  });
});

describe('kept media', () => {
  it('opens after unpairing and a restart', async () => {
    const { ren, id } = await pairWithKeptSnap();

    await ren.runtime.sync.pairing.leavePair();
    await restartDevice(ren);

    expect(await loadBytes(ren, id)).toEqual(PHOTO_BYTES);
  });

  it('reports a file that is not on this device', async () => {
    const { ren, id } = await pairWithKeptSnap();

    await ren.services.files.emptyDirectory('kept');

    expect(await getLoadFailure(ren, id)).toBe('missingFile');
  });

  it('loses its file when its record is deleted', async () => {
    const { ren, id } = await pairWithKeptSnap();

    await ren.runtime.store.deleteRecord(id);

    expect(await ren.services.files.listFileNames('kept')).toEqual([]);
  });
});

describe('a launch', () => {
  it('deletes a kept file whose record has a tombstone', async () => {
    const { ren, id } = await pairWithKeptSnap();
    ren.runtime.stopRuntime();
    await ren.runtime.store.deleteRecord(id);

    await restartDevice(ren);

    expect(await ren.services.files.listFileNames('kept')).toEqual([]);
  });

  it('preserves a kept file whose row is corrupt, until sync restores the row', async () => {
    const { ren, id } = await pairWithKeptSnap();
    ren.services.storage.items.set(`record:${id}`, '{');

    await restartDevice(ren);

    expect(await loadBytes(ren, id)).toEqual(PHOTO_BYTES);
  });

  it('syncs although the temporary directory cannot be emptied', async () => {
    const { ren } = await pairWithKeptSnap();
    jest.spyOn(ren.services.files, 'emptyDirectory').mockRejectedValue(new Error('A file is busy'));

    await restartDevice(ren);

    expect(ren.runtime.sync.status.getState().isCaughtUp).toBe(true);
  });
});

it('does not replace a device key that one read failed to find', async () => {
  const { ren, id } = await pairWithKeptSnap();
  jest.spyOn(ren.services.keyStore, 'getSecret').mockResolvedValueOnce(null);

  await getLoadFailure(ren, id);

  expect(await loadBytes(ren, id)).toEqual(PHOTO_BYTES);
});

describe('a crash while keeping', () => {
  /** A write that never settles runs no later code, as in a terminated process. */
  const neverSettle = () => new Promise<void>(() => {});

  async function keepUntilCrash(device: FakeDevice, id: string) {
    void device.runtime.media.keepMedia(id);
    await waitUntilSynced(device);
    device.runtime.stopRuntime();
    jest.restoreAllMocks();
  }

  it.each(['writeFile', 'moveFile'] as const)(
    'at %s leaves the snap to be kept again',
    async (method) => {
      const { ren, id } = await pairWithOpenedSnap();
      jest.spyOn(ren.services.files, method).mockImplementation(neverSettle);

      await keepUntilCrash(ren, id);
      await restartDevice(ren);

      expect(ren.services.files.bytesByUri.size).toBe(0);
      expect(await loadBytes(ren, id)).toEqual(PHOTO_BYTES);
    },
  );

  describe.each([
    ['queueing deleteBlob', '"deleteBlob"'],
    ['queueing the event', '"sendEvent"'],
    ['saving the record', '"kept":true'],
  ])('at %s, followed by a launch ten days later', (_step, storedText) => {
    async function crashAndRestart() {
      const pair = await pairWithOpenedSnap();
      const { storage } = pair.ren.services;
      const { writeItems } = storage;
      jest
        .spyOn(storage, 'writeItems')
        .mockImplementation((entries) =>
          entries.some(([, json]) => json.includes(storedText))
            ? neverSettle()
            : writeItems(entries),
        );
      await keepUntilCrash(pair.ren, pair.id);
      await pair.advanceTime(10 * DAY_MS);
      await restartDevice(pair.ren);
      return pair;
    }

    it('keeps the snap', async () => {
      const { ren, id } = await crashAndRestart();

      expect(await loadBytes(ren, id)).toEqual(PHOTO_BYTES);
    });

    it('notifies the sender', async () => {
      const { mia } = await crashAndRestart();

      expect(mia.runtime.notifier.banner.getState()).toMatchObject({ kind: 'photoKept' });
    });

    it('deletes the blob', async () => {
      const { server } = await crashAndRestart();

      expect(server.blobStore.blobs.size).toBe(0);
    });
  });
});
