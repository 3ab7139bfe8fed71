import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { getPlanCard } from './support/planScreens';

const PREMIUM_SCREEN = { path: '/premium' };

test('an expiry locks both devices and keeps the plans', async ({ openPair }) => {
  const [mia, ren] = await openPair({ ...PREMIUM_SCREEN, data: 'full' }, PREMIUM_SCREEN);
  await mia.page.getByRole('button', { name: 'Start 7 days free' }).tap();
  await expect(ren.page.getByText('Covered by partner')).toBeVisible();

  await mia.updateDevSettings({ billingScenario: 'expired' });

  for (const device of [mia, ren]) {
    await expect(device.page.getByText('Premium has ended')).toBeVisible();
    await device.navigateTo('/plans');
    await expect(getPlanCard(device.page, 'Tokyo, at last')).toBeVisible();
  }
});

test('unpairing locks only the partner', async ({ openPair }) => {
  const [mia, ren] = await openPair({ ...PREMIUM_SCREEN, isPremium: true }, PREMIUM_SCREEN);
  await expect(ren.page.getByText('Covered by partner')).toBeVisible();

  await mia.page.evaluate(() => window.twoglow.runtime.sync.pairing.leavePair());

  await expect(ren.page.getByText('Start 7 days free')).toBeVisible();
  await expect(mia.page.getByText('Premium is active')).toBeVisible();
});

test('a restore moves the purchase to the new device', async ({ openDevice, openPair }) => {
  const storeAccountId = randomUUID();
  const [, ren] = await openPair({ isPremium: true, storeAccountId }, PREMIUM_SCREEN);
  await expect(ren.page.getByText('Covered by partner')).toBeVisible();
  const { page } = await openDevice({
    ...PREMIUM_SCREEN,
    data: 'couple',
    billingScenario: 'restorable',
    storeAccountId,
  });

  await page.getByRole('button', { name: 'Restore' }).tap();

  await expect(page.getByText('Premium is active')).toBeVisible();
  await expect(ren.page.getByText('Covered by partner')).toBeHidden();
});
