import { MAX_BLOB_BYTES } from '../../../contract/limits';
import {
  listMedia,
  listSentEventKinds,
  pairWithSentMedia,
  pickSnapDraft,
} from '../../../test/devices/mediaDevices';
import { waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import { pairMiaAndRen, setOnline } from '../../../test/devices/partnerDevices';
import { PHOTO_BYTES } from '../../../test/fakes/fakePhotos';

async function pairWithDraft({ isPremium = true, bytes = PHOTO_BYTES } = {}) {
  const pair = await pairMiaAndRen({ isPremium });
  pair.mia.services.photos.encodedBytes = bytes;
  return { ...pair, draft: await pickSnapDraft(pair.mia) };
}

describe('a sent snap', () => {
  it('decrypts on the device of the recipient', async () => {
    const { ren, id } = await pairWithSentMedia();

    const content = await ren.runtime.media.loadContent(id);

    expect(content).toMatchObject({ kind: 'photo', mimeType: 'image/jpeg', bytes: PHOTO_BYTES });
  });

  it('is ciphertext on the server', async () => {
    const { server } = await pairWithSentMedia();

    const [{ bytes }] = server.blobStore.blobs.values();

    expect(Buffer.from(bytes).includes(Buffer.from(PHOTO_BYTES))).toBe(false);
  });

  it('notifies the recipient', async () => {
    const { mia } = await pairWithSentMedia();

    expect(listSentEventKinds(mia)).toEqual(['media']);
  });
});

it('reports the progress of the upload', async () => {
  const { draft } = await pairWithDraft();

  await draft.sendDraft();

  expect(draft.getState().progress).toBe(1);
});

it('refuses to send without Premium', async () => {
  const { draft } = await pairWithDraft({ isPremium: false });

  await draft.sendDraft();

  expect(draft.getState().failure).toBe('premiumRequired');
});

it('refuses to send more than MAX_BLOB_BYTES', async () => {
  const { draft } = await pairWithDraft({ bytes: new Uint8Array(MAX_BLOB_BYTES) });

  await draft.sendDraft();

  expect(draft.getState().failure).toBe('tooLarge');
});

it('refuses to send offline', async () => {
  const { mia, draft } = await pairWithDraft();
  await setOnline(mia, false);

  await draft.sendDraft();

  expect(draft.getState().failure).toBe('offline');
});

it('queues no record offline', async () => {
  const { mia, draft } = await pairWithDraft();
  await setOnline(mia, false);

  await draft.sendDraft();

  expect(listMedia(mia)).toEqual([]);
});

it.each([
  ['unavailable', 'unreachable'],
  ['failed-precondition', 'premiumRequired'],
  ['internal', 'unknown'],
] as const)('reports the server error %s as %s', async (failureCode, failure) => {
  const { server, draft } = await pairWithDraft();
  server.blobStore.failureCode = failureCode;

  await draft.sendDraft();

  expect(draft.getState()).toMatchObject({ isSending: false, failure });
});

it('sends the same photo on a retry', async () => {
  const { server, ren, draft } = await pairWithDraft();
  server.blobStore.failureCode = 'unavailable';
  await draft.sendDraft();
  server.blobStore.failureCode = null;

  const id = await draft.sendDraft();
  await waitUntilSynced(ren);

  expect((await ren.runtime.media.loadContent(id!)).bytes).toEqual(PHOTO_BYTES);
});

it('stores one blob when a retry repeats the upload', async () => {
  const { server, mia, draft } = await pairWithDraft();
  mia.services.storage.isFull = true;
  await draft.sendDraft();
  mia.services.storage.isFull = false;

  await draft.sendDraft();

  expect(server.blobStore.blobs.size).toBe(1);
});

it('creates one record for two concurrent sends', async () => {
  const { mia, draft } = await pairWithDraft();

  await Promise.all([draft.sendDraft(), draft.sendDraft()]);

  expect(listMedia(mia)).toHaveLength(1);
});

it('creates no record when it is discarded during the upload', async () => {
  const { mia, draft } = await pairWithDraft();
  const sending = draft.sendDraft();

  draft.discardDraft();
  await sending;

  expect(listMedia(mia)).toEqual([]);
});
