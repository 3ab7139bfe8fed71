import { startBillingDevice } from '../../../test/fakes/billingDevice';
import { createFakeServer } from '../../../test/fakes/fakeBackend';
import {
  pairDevices,
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/fakes/pairedRuntimes';
import { DAY_MS } from '../../domain/durations';
import { getPremiumSource } from '../../domain/entitlement';

async function listSources(...devices: FakeDevice[]) {
  await waitUntilSynced(...devices);
  return devices.map(({ runtime, services }) =>
    getPremiumSource(runtime.store.premium.getState(), services.clock.getNowMs()),
  );
}

async function startPremiumPair() {
  const server = createFakeServer();
  const buyer = await startBillingDevice(server, { storeAccountId: 'account' });
  const partner = await startBillingDevice(server);
  await pairDevices(buyer, partner);
  await buyer.runtime.premium.purchasePlan('monthly');
  await waitUntilSynced(buyer, partner);
  return { server, buyer, partner };
}

it('unlocks the partner with a purchase made after pairing', async () => {
  const { buyer, partner } = await startPremiumPair();

  expect(await listSources(buyer, partner)).toEqual(['own', 'partner']);
});

it('unlocks the partner with a purchase made before pairing', async () => {
  const server = createFakeServer();
  const buyer = await startBillingDevice(server);
  const partner = await startBillingDevice(server);
  await buyer.runtime.premium.purchasePlan('lifetime');

  await pairDevices(partner, buyer);

  expect(await listSources(buyer, partner)).toEqual(['own', 'partner']);
});

it('keeps the grant across an offline restart', async () => {
  const { partner } = await startPremiumPair();
  partner.services.network.setOnline(false);

  await restartDevice(partner);

  expect(await listSources(partner)).toEqual(['partner']);
});

it('locks both devices when the subscription ends', async () => {
  const { buyer, partner } = await startPremiumPair();

  buyer.billingSettings.setState({ billingScenario: 'expired' });

  expect(await listSources(buyer, partner)).toEqual([null, null]);
});

it.each([
  [true, null],
  [false, 'partner'],
])('a day after the expiry, with isOnline %s, the source is %s', async (isOnline, expected) => {
  const { server, buyer, partner } = await startPremiumPair();
  buyer.runtime.stopRuntime();
  partner.services.network.setOnline(isOnline);

  server.clock.advanceTime(8 * DAY_MS);

  expect(await listSources(partner)).toEqual([expected]);
});

it('locks only the partner on unpairing', async () => {
  const { buyer, partner } = await startPremiumPair();

  await buyer.runtime.sync.pairing.leavePair();

  expect(await listSources(buyer, partner)).toEqual(['own', null]);
});

it('keeps the own purchase after deleteAllData', async () => {
  const { buyer } = await startPremiumPair();

  await buyer.runtime.deleteAllData();

  expect(await listSources(buyer)).toEqual(['own']);
});

describe('after a restore on a new device', () => {
  async function restoreOnNewDevice() {
    const { server, partner } = await startPremiumPair();
    const newDevice = await startBillingDevice(server, {
      billingScenario: 'restorable',
      storeAccountId: 'account',
    });
    await newDevice.runtime.premium.restorePurchase();
    return { newDevice, partner };
  }

  it('moves the purchase out of the former pair', async () => {
    const { newDevice, partner } = await restoreOnNewDevice();

    expect(await listSources(newDevice, partner)).toEqual(['own', null]);
  });

  it('unlocks the partner once they pair again', async () => {
    const { newDevice, partner } = await restoreOnNewDevice();
    await partner.runtime.sync.pairing.leavePair();

    await pairDevices(partner, newDevice);

    expect(await listSources(newDevice, partner)).toEqual(['own', 'partner']);
  });
});
