import { startBillingDevice } from '../../../test/devices/billingDevice';
import {
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { DAY_MS, MINUTE_MS } from '../../domain/durations';
import { selectIsPremium } from '../../store/selectors';

beforeEach(() => {
  jest.useFakeTimers();
});

async function isPremium(device: FakeDevice) {
  await waitUntilSynced(device);
  return selectIsPremium(device.runtime.store, device.services.clock.getNowMs());
}

it('loads no backend when nothing was bought', async () => {
  const device = await startBillingDevice();

  const outcome = await device.runtime.premium.restorePurchase();

  expect(outcome).toBe('notFound');
  expect(device.services.loadBackend).not.toHaveBeenCalled();
});

it.each(['monthly', 'lifetime'] as const)('unlocks after a verified %s purchase', async (plan) => {
  const device = await startBillingDevice();

  await device.runtime.premium.purchasePlan(plan);

  expect(await isPremium(device)).toBe(true);
});

it.each(['cancelled', 'refused'] as const)('stays locked after a %s purchase', async (scenario) => {
  const device = await startBillingDevice();
  device.billingSettings.setState({ billingScenario: scenario });

  await device.runtime.premium.purchasePlan('monthly');

  expect(await isPremium(device)).toBe(false);
});

it('does not send a verified receipt again after a restart', async () => {
  const device = await startBillingDevice();
  const verifyPurchase = jest.spyOn(device.backend.purchaseApi, 'verifyPurchase');
  await device.runtime.premium.purchasePlan('monthly');

  await restartDevice(device);

  expect(verifyPurchase).toHaveBeenCalledTimes(1);
});

it('verifies an offline purchase when the device is online again', async () => {
  const device = await startBillingDevice();
  device.services.network.setOnline(false);
  await device.runtime.premium.purchasePlan('monthly');

  device.services.network.setOnline(true);

  expect(await isPremium(device)).toBe(true);
});

describe('when verifyPurchase fails', () => {
  async function purchaseWithFailure(failureCode: 'unavailable' | 'invalid-argument') {
    const device = await startBillingDevice();
    device.backend.session.failureCode = failureCode;
    await device.runtime.premium.purchasePlan('monthly');
    await waitUntilSynced(device);
    device.backend.session.failureCode = null;
    return device;
  }

  it('stays locked, although the store reports Premium', async () => {
    const device = await purchaseWithFailure('unavailable');

    expect(await isPremium(device)).toBe(false);
  });

  it('reports the verification as pending', async () => {
    const device = await purchaseWithFailure('unavailable');

    expect(device.runtime.premium.verification.getState()).toBe('pending');
  });

  it('retries after a back-off', async () => {
    const device = await purchaseWithFailure('unavailable');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await isPremium(device)).toBe(true);
  });

  it('retries after a restart', async () => {
    const device = await purchaseWithFailure('unavailable');

    await restartDevice(device);

    expect(await isPremium(device)).toBe(true);
  });

  it('does not retry a refused receipt', async () => {
    const device = await purchaseWithFailure('invalid-argument');

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(device.runtime.premium.verification.getState()).toBe('refused');
  });

  it('sends a refused receipt again on a restore', async () => {
    const device = await purchaseWithFailure('invalid-argument');

    await device.runtime.premium.restorePurchase();

    expect(await isPremium(device)).toBe(true);
  });
});

describe('after the 7-day trial', () => {
  it('verifies the renewal', async () => {
    const device = await startBillingDevice();
    await device.runtime.premium.purchasePlan('monthly');

    device.services.clock.advanceTime(20 * DAY_MS);

    expect(await isPremium(device)).toBe(true);
  });

  it.each([
    [9, true],
    [10, false],
  ])('on day %i offline, isPremium is %s', async (dayCount, expected) => {
    const device = await startBillingDevice();
    await device.runtime.premium.purchasePlan('monthly');
    device.services.network.setOnline(false);

    device.services.clock.advanceTime(dayCount * DAY_MS);

    expect(await isPremium(device)).toBe(expected);
  });
});
