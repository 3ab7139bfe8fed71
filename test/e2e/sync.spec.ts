import type { Page } from '@playwright/test';
import { SECOND_MS } from '../../src/domain/durations';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const OFFLINE_BANNER = 'Offline – will send later';

async function addMoment(page: Page) {
  await getButton(page, 'Add a moment').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('First snow');
  await getButton(page, 'Add to Our Story').tap();
}

function getMoment(page: Page) {
  return page.getByRole('button', { name: /^First snow/ });
}

test("a new moment is on the partner's screen within 2 s", async ({ openPair }) => {
  const [mia, ren] = await openPair({ path: '/story' }, { path: '/story' });

  await addMoment(mia.page);

  await expect(getMoment(ren.page)).toBeVisible({ timeout: 2 * SECOND_MS });
});

test('acceptance 11: a moment added offline survives a restart and syncs', async ({ openPair }) => {
  const [mia, ren] = await openPair({ path: '/story' }, { path: '/story' });
  await mia.updateDevSettings({ isOffline: true });

  await addMoment(mia.page);
  await expect(getMoment(mia.page)).toBeVisible();
  await mia.restartApp('/partner');
  await expect(mia.page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getMoment(ren.page)).toBeHidden();

  await mia.updateDevSettings({ isOffline: false });
  await expect(getMoment(ren.page)).toBeVisible();
  await expect(mia.page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('solo use makes no request', async ({ openDevice, appOrigin }) => {
  const device = await openDevice({ data: 'story' });
  const { page } = device;
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await device.restartApp('/story');
  await addMoment(page);
  for (const name of ['Plans', 'Partner', 'Home']) await page.getByRole('tab', { name }).tap();

  expect(requestedUrls.filter((url) => !url.startsWith(appOrigin))).toEqual([]);
});
