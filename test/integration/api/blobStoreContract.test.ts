import { randomBytes } from 'node:crypto';
import { MAX_BLOB_BYTES, MAX_BLOB_TTL_MS, OPENED_BLOB_TTL_MS } from '../../../contract/limits';
import { createFakeBlobStore } from '../../../dev/fakes/fakeBlobStore';
import type { BlobStore } from '../../../src/services/BlobStore';
import { closeAdminDatabases, expireBlob } from '../../emulator/adminDatabase';
import { closeEmulatorClients } from '../../emulator/emulatorClient';
import { createPairedClients } from '../../emulator/pairedClients';
import { createReceipt } from '../../emulator/sampleValues';

interface Fixture {
  sender: BlobStore;
  recipient: BlobStore;
  forceExpiry: (blobRef: string) => Promise<void>;
}

const OPTIONS = { ttlMs: MAX_BLOB_TTL_MS };
const NOT_FOUND_ERROR = { name: 'ServerError', code: 'not-found' };
const INVALID_ARGUMENT_ERROR = { name: 'ServerError', code: 'invalid-argument' };

async function createFakeFixture(): Promise<Fixture> {
  const blobStore = createFakeBlobStore({ getNowMs: Date.now });
  return {
    sender: blobStore,
    recipient: blobStore,
    async forceExpiry(blobRef) {
      blobStore.blobs.get(blobRef)!.expiresAt = 1;
    },
  };
}

async function createFunctionsFixture(): Promise<Fixture> {
  const { pairId, creator, joiner } = await createPairedClients();
  await creator.purchaseApi.verifyPurchase(createReceipt());
  return {
    sender: creator.blobStore,
    recipient: joiner.blobStore,
    forceExpiry: (blobRef) => expireBlob(pairId, blobRef),
  };
}

afterAll(() => Promise.all([closeEmulatorClients(), closeAdminDatabases()]));

describe.each([
  ['in memory', createFakeFixture],
  ['on Cloud Functions', createFunctionsFixture],
])('BlobStore %s', (_, createFixture) => {
  let sender: BlobStore;
  let recipient: BlobStore;
  let forceExpiry: Fixture['forceExpiry'];

  beforeAll(async () => {
    ({ sender, recipient, forceExpiry } = await createFixture());
  });

  it.each([1, 900_000, 900_001, MAX_BLOB_BYTES])(
    'returns %i bytes unchanged',
    async (byteCount) => {
      const bytes = randomBytes(byteCount);

      const blobRef = await sender.putBlob(bytes, OPTIONS);

      expect(bytes.equals(await recipient.getBlob(blobRef))).toBe(true);
    },
  );

  it('returns the same blobRef for a repeated upload', async () => {
    const bytes = randomBytes(100);
    const blobRef = await sender.putBlob(bytes, OPTIONS);

    expect(await sender.putBlob(bytes, OPTIONS)).toBe(blobRef);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await sender.putBlob(randomBytes(100), { ...OPTIONS, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('refuses more than MAX_BLOB_BYTES', async () => {
    const upload = sender.putBlob(randomBytes(MAX_BLOB_BYTES + 1), OPTIONS);

    await expect(upload).rejects.toMatchObject(INVALID_ARGUMENT_ERROR);
  });

  it('refuses a ttlMs over MAX_BLOB_TTL_MS', async () => {
    const upload = sender.putBlob(randomBytes(100), { ttlMs: MAX_BLOB_TTL_MS + 1 });

    await expect(upload).rejects.toMatchObject(INVALID_ARGUMENT_ERROR);
  });

  describe('with a stored blob', () => {
    let blobRef: string;

    beforeEach(async () => {
      blobRef = await sender.putBlob(randomBytes(100), OPTIONS);
    });

    it('sets the expiry to 20 minutes after startBlobExpiry', async () => {
      const startMs = Date.now();

      const { expiresAt } = await recipient.startBlobExpiry(blobRef);

      expect(expiresAt).toBeGreaterThanOrEqual(startMs + OPENED_BLOB_TTL_MS);
      expect(expiresAt).toBeLessThanOrEqual(Date.now() + OPENED_BLOB_TTL_MS);
    });

    it('starts the expiry only once', async () => {
      const expiry = await recipient.startBlobExpiry(blobRef);

      expect(await recipient.startBlobExpiry(blobRef)).toEqual(expiry);
    });

    it('returns it again after it was opened', async () => {
      await recipient.startBlobExpiry(blobRef);

      expect(await recipient.getBlob(blobRef)).toHaveLength(100);
    });

    it('rejects with not-found after its expiry', async () => {
      await forceExpiry(blobRef);

      await expect(recipient.getBlob(blobRef)).rejects.toMatchObject(NOT_FOUND_ERROR);
    });

    it('rejects with not-found after its deletion', async () => {
      await recipient.deleteBlob(blobRef);

      await expect(recipient.getBlob(blobRef)).rejects.toMatchObject(NOT_FOUND_ERROR);
    });

    it('accepts a repeated deletion', async () => {
      await recipient.deleteBlob(blobRef);

      await expect(recipient.deleteBlob(blobRef)).resolves.toBeUndefined();
    });
  });
});
