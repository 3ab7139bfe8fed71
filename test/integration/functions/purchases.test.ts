import { ENDED_EXPIRES_AT } from '../../../contract/entitlement';
import { RENEWAL_GRACE_PERIOD_MS } from '../../../contract/limits';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createPairId, createReceipt } from '../../emulator/sampleValues';
import { createHandlerServer } from './handlerServer';

const ENTITLEMENT = {
  plan: 'monthly',
  expiresAt: Date.parse('2027-02-09'),
  trialEnds: Date.parse('2027-01-16'),
} as const;
const PURCHASE = { ...ENTITLEMENT, purchaseId: 'purchase-1' };
const PAIR_EXPIRES_AT = PURCHASE.expiresAt + RENEWAL_GRACE_PERIOD_MS;
const receipt = createReceipt(PURCHASE);

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

it('returns the entitlement', async () => {
  expect(await server.createCaller().callFunction('verifyPurchase', { receipt })).toEqual(
    ENTITLEMENT,
  );
});

it('keeps the stored entitlement when repeated', async () => {
  const { creator } = await server.createPremiumPair(receipt);

  await creator.callFunction('verifyPurchase', { receipt });

  expect(await server.readDocument(`entitlements/${creator.uid}`)).toEqual(PURCHASE);
});

it('refuses a receipt that the verifier rejects', async () => {
  const call = server.createCaller().callFunction('verifyPurchase', { receipt: 'invalid' });

  await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});

it("writes premiumExpiresAt to the buyer's pair", async () => {
  const { pairId, creator } = await server.createPremiumPair(receipt);

  expect(await server.readPairField(pairId, 'premiumExpiresAt')).toEqual({
    [creator.uid]: PAIR_EXPIRES_AT,
  });
});

it('copies an earlier purchase on createPair', async () => {
  const pairId = createPairId();
  const buyer = server.createCaller();
  await buyer.callFunction('verifyPurchase', { receipt });

  await buyer.callFunction('createPair', { pairId });

  expect(await server.readPairField(pairId, 'premiumExpiresAt')).toEqual({
    [buyer.uid]: PAIR_EXPIRES_AT,
  });
});

it('copies an earlier purchase on joinPair', async () => {
  const { pairId } = await server.createInvite();
  const buyer = server.createCaller();
  await buyer.callFunction('verifyPurchase', { receipt });

  await buyer.callFunction('joinPair', { pairId });

  expect(await server.readPairField(pairId, 'premiumExpiresAt')).toEqual({
    [buyer.uid]: PAIR_EXPIRES_AT,
  });
});

it('moves premiumExpiresAt into the past for an expired receipt', async () => {
  const { pairId, creator } = await server.createPremiumPair(receipt);
  const expiresAt = server.clock.getNowMs() - 1;

  await creator.callFunction('verifyPurchase', {
    receipt: createReceipt({ ...PURCHASE, expiresAt }),
  });

  const premiumExpiresAt = await server.readPairField(pairId, 'premiumExpiresAt');
  expect(premiumExpiresAt[creator.uid]).toBeLessThan(server.clock.getNowMs());
});

describe('a restore by another uid', () => {
  it("deletes the former owner's entitlement", async () => {
    const { creator } = await server.createPremiumPair(receipt);

    await server.createCaller().callFunction('verifyPurchase', { receipt });

    expect(await server.readDocument(`entitlements/${creator.uid}`)).toBeUndefined();
  });

  it("clears premiumExpiresAt in the former owner's pair", async () => {
    const { pairId } = await server.createPremiumPair(receipt);

    await server.createCaller().callFunction('verifyPurchase', { receipt });

    expect(await server.readPairField(pairId, 'premiumExpiresAt')).toEqual({});
  });

  it('moves premiumExpiresAt between the members of one pair', async () => {
    const { pairId, joiner } = await server.createPremiumPair(receipt);

    await joiner.callFunction('verifyPurchase', { receipt });

    expect(await server.readPairField(pairId, 'premiumExpiresAt')).toEqual({
      [joiner.uid]: PAIR_EXPIRES_AT,
    });
  });

  it('leaves one owner when two restores are concurrent', async () => {
    const buyers = [server.createCaller(), server.createCaller()];

    await Promise.all(buyers.map((buyer) => buyer.callFunction('verifyPurchase', { receipt })));

    expect(await server.firestore.collection('entitlements').listDocuments()).toHaveLength(1);
  });
});

describe('a refresh by another uid', () => {
  const request = { receipt, isRefresh: true };

  it('reports the purchase as ended', async () => {
    await server.createPremiumPair(receipt);

    const entitlement = await server.createCaller().callFunction('verifyPurchase', request);

    expect(entitlement.expiresAt).toBe(ENDED_EXPIRES_AT);
  });

  it("keeps the owner's entitlement", async () => {
    const { creator } = await server.createPremiumPair(receipt);

    await server.createCaller().callFunction('verifyPurchase', request);

    expect(await server.readDocument(`entitlements/${creator.uid}`)).toEqual(PURCHASE);
  });
});
