import { startBillingDevice } from '../../../test/devices/billingDevice';
import {
  pairDevices,
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { createFakeServer, type FakeServer } from '../../../test/fakes/fakeBackend';
import { DAY_MS } from '../../domain/durations';
import { getPremiumSource } from '../../domain/entitlement';
import { runBackgroundRefresh } from '../backgroundRefresh';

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

async function restoreOnNewDevice(server: FakeServer) {
  const device = await startBillingDevice(server, {
    billingScenario: 'restorable',
    storeAccountId: 'account',
  });
  await device.runtime.premium.restorePurchase();
  return device;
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

it('stays locked when the clock is set back after the subscription ended', async () => {
  const { server, buyer, partner } = await startPremiumPair();
  buyer.billingSettings.setState({ billingScenario: 'expired' });
  await waitUntilSynced(buyer, partner);

  server.clock.advanceTime(-30 * DAY_MS);

  expect(await listSources(buyer, partner)).toEqual([null, null]);
});

describe("at the end of the 7-day trial, while the buyer's app is closed", () => {
  it.each([
    [9, 'partner'],
    [10, null],
  ])("on day %i the partner's source is %s", async (dayCount, expected) => {
    const { server, buyer, partner } = await startPremiumPair();
    buyer.runtime.stopRuntime();

    server.clock.advanceTime(dayCount * DAY_MS);

    expect(await listSources(partner)).toEqual([expected]);
  });

  it('an offline partner stays unlocked past the known expiry', async () => {
    const { server, buyer, partner } = await startPremiumPair();
    buyer.runtime.stopRuntime();
    partner.services.network.setOnline(false);

    server.clock.advanceTime(11 * DAY_MS);

    expect(await listSources(partner)).toEqual(['partner']);
  });

  it('a background refresh reports a renewal that could not be sent before', async () => {
    const { server, buyer, partner } = await startPremiumPair();
    buyer.services.lifecycle.setForeground(false);
    buyer.backend.session.failureCode = 'unavailable';
    server.clock.advanceTime(20 * DAY_MS);
    await waitUntilSynced(buyer);
    buyer.backend.session.failureCode = null;

    await runBackgroundRefresh(buyer.runtime);

    expect(await listSources(partner)).toEqual(['partner']);
  });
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
  it('moves the purchase out of the former pair', async () => {
    const { server, partner } = await startPremiumPair();

    const newDevice = await restoreOnNewDevice(server);

    expect(await listSources(newDevice, partner)).toEqual(['own', null]);
  });

  it('unlocks the partner once they pair again', async () => {
    const { server, partner } = await startPremiumPair();
    const newDevice = await restoreOnNewDevice(server);
    await partner.runtime.sync.pairing.leavePair();

    await pairDevices(partner, newDevice);

    expect(await listSources(newDevice, partner)).toEqual(['own', 'partner']);
  });
});

describe('a renewal on the former device, after a restore on a new one', () => {
  async function renewOnFormerDevice() {
    const server = createFakeServer();
    const formerDevice = await startBillingDevice(server, { storeAccountId: 'account' });
    await formerDevice.runtime.premium.purchasePlan('monthly');
    const newDevice = await restoreOnNewDevice(server);
    const partner = await startBillingDevice(server);
    await pairDevices(newDevice, partner);
    server.clock.advanceTime(8 * DAY_MS);
    await waitUntilSynced(formerDevice);
    return { formerDevice, partner };
  }

  it('does not move the purchase back', async () => {
    const { formerDevice, partner } = await renewOnFormerDevice();

    expect(await listSources(formerDevice, partner)).toEqual([null, 'partner']);
  });

  it('does not prevent a restore on the former device', async () => {
    const { formerDevice } = await renewOnFormerDevice();

    await formerDevice.runtime.premium.restorePurchase();

    expect(await listSources(formerDevice)).toEqual(['own']);
  });
});
