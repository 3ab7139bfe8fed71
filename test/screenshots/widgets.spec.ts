import { buildPlanData } from '../builders';
import type { Device } from '../e2e/support/device';
import { purchasePremium } from '../e2e/support/deviceSetup';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

/** Tall enough to show all five widgets. */
const GALLERY = { path: '/widgets', viewport: { width: 390, height: 1850 } };
const LONG_TITLE = 'The long weekend by the sea that we have been planning again';

async function createPlans({ page }: Device, fields: object) {
  for (const kind of ['plan', 'reunion']) {
    const data = buildPlanData({ ...fields, kind });
    await page.evaluate((plan) => window.twoglow.runtime.store.createRecord('plan', plan), data);
  }
}

async function expectPreview({ page }: Device, name: string) {
  await expect(page.getByRole('img', { name }).first()).toBeVisible();
}

test('the gallery with Premium', async ({ openDevice }) => {
  const device = await openDevice({ ...GALLERY, data: 'full', isPremium: true });

  await expectPreview(device, 'Tokyo, at last');
  await captureScreen(device, 'widgets-premium');
});

test('the gallery without plans', async ({ openDevice }) => {
  const device = await openDevice({ ...GALLERY, data: 'couple' });

  await expectPreview(device, 'Together again');
  await captureScreen(device, 'widgets-free');

  await purchasePremium(device);
  await expectPreview(device, 'Nothing planned yet');
  await captureScreen(device, 'widgets-empty');
});

test('the gallery on a target date, with the longest text', async ({ openDevice }) => {
  const names = { ownName: 'Maximiliane Wilhelmina Augusta', partnerName: 'Bartholomew Alexander' };
  const device = await openDevice({
    ...GALLERY,
    data: 'couple',
    isPremium: true,
    startDate: '1987-01-09',
    names,
  });

  await createPlans(device, { title: LONG_TITLE, at: '2027-01-09T18:00:00Z' });
  await createPlans(device, { title: LONG_TITLE, at: '2031-01-09T18:00:00Z' });

  await expectPreview(device, 'in 1,461 days');
  await captureScreen(device, 'widgets-today');
});

test('the instructions', async ({ openDevice }) => {
  const device = await openDevice({ path: '/widgets', data: 'couple' });

  await device.page.getByRole('button', { name: 'How to add a widget' }).click();

  await expect(device.page.getByRole('dialog')).toBeVisible();
  await captureScreen(device, 'widgets-instructions');
});
