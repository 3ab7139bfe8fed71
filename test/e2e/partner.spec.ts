import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { getButton } from './support/controls';
import type { Device } from './support/device';
import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';
import { chooseCraving, getBubble, sendNote } from './support/partnerScreens';
import { readServerRecords } from './support/serverRecords';

/** It is 09:41 in Berlin and 17:41 in Tokyo. */
const BERLIN = { path: '/partner', startTime: DESIGN_TIME };
const TOKYO = { path: '/partner', timeZone: 'Asia/Tokyo' };

function advanceClocks(devices: Device[], durationMs: number) {
  return Promise.all(devices.map((device) => device.advanceClock(durationMs)));
}

/** Restarts the app, and waits until it has handled the events that the server delivers again. */
async function restartAndWaitForEvents(device: Device) {
  await device.restartApp();
  await device.page.evaluate(() => window.twoglow.runtime.notifier.waitUntilNotified());
}

async function expectPremiumScreenAndClose(page: Page) {
  await expect(page).toHaveURL('/premium');
  await getButton(page, 'Close').tap();
  await expect(page).toHaveURL('/partner');
}

test('the daily heart of each device resets at its local midnight', async ({ openPair }) => {
  const [mia, ren] = await openPair(BERLIN, { ...TOKYO, path: '/story' });

  await getButton(mia.page, 'Send a nudge').tap();
  await getButton(ren.page, 'Mia: Is thinking of you').tap();
  await expect(ren.page.getByText('1 of 5 today')).toBeVisible();

  await advanceClocks([mia, ren], 7 * HOUR_MS);
  await expect(ren.page.getByText('0 of 5 today')).toBeVisible();
  await expect(mia.page.getByText('1 of 5 today')).toBeVisible();

  await advanceClocks([mia, ren], 8 * HOUR_MS);
  await expect(mia.page.getByText('0 of 5 today')).toBeVisible();
});

test('a note expires everywhere after 24 hours, unless it is kept', async ({ openPair }) => {
  const [mia, ren] = await openPair(BERLIN, TOKYO);
  await sendNote(mia.page, 'Expiring');
  await expect(getBubble(mia.page, 'Expiring. Sent · fades in')).toBeVisible();
  await sendNote(mia.page, 'Retained');

  await getBubble(ren.page, 'Mia: Retained').hover();
  await ren.page.mouse.down();
  await expect(getBubble(mia.page, 'Retained. Ren kept this')).toBeVisible();
  await ren.page.mouse.up();
  await advanceClocks([mia, ren], DAY_MS + HOUR_MS);

  for (const { page } of [mia, ren]) {
    await expect(page.getByText('It’s quiet here')).toBeVisible();
    await getButton(page, 'Kept').tap();
    await expect(page.getByText('“Retained”')).toBeVisible();
  }
  await expect
    .poll(async () => JSON.stringify(await readServerRecords(mia, 'nudge')))
    .not.toContain('Expiring');
});

test('offline notes stay pending over a restart, then arrive in order', async ({ openPair }) => {
  const [mia, ren] = await openPair(BERLIN, TOKYO);
  await mia.updateDevSettings({ isOffline: true });
  for (const text of ['Note 1', 'Note 2']) {
    await sendNote(mia.page, text);
  }

  await mia.restartApp();
  await expect(getBubble(mia.page, 'Sending…')).toHaveCount(2);
  await mia.updateDevSettings({ isOffline: false });

  // The list recycles its rows, so only their positions show the order.
  await expect(async () => {
    const newerBox = await getBubble(ren.page, 'Mia: Note 2').boundingBox();
    const olderBox = await getBubble(ren.page, 'Mia: Note 1').boundingBox();
    expect(newerBox!.y).toBeLessThan(olderBox!.y);
  }).toPass();
});

test('thirty quick taps all arrive, as one feed item', async ({ openPair }) => {
  const [mia, ren] = await openPair(BERLIN, TOKYO);

  await getButton(mia.page, 'Send a nudge').click({ clickCount: 30 });

  await expect(getBubble(ren.page, 'Mia: Nudge ×30')).toBeVisible();
});

test('heart rain plays once, over the screen that is open', async ({ openPair }) => {
  const [mia, ren] = await openPair({ ...BERLIN, isPremium: true }, { ...TOKYO, path: '/story' });
  const heartRain = ren.page.getByRole('img', { name: 'Heart rain' });

  await getButton(mia.page, 'Heart rain').tap();
  await expect(heartRain).toBeVisible();

  await restartAndWaitForEvents(ren);
  expect(await heartRain.count()).toBe(0);
});

test('each Premium lock leads to Premium', async ({ openPair }) => {
  const [{ page }] = await openPair(BERLIN, TOKYO);

  for (const name of ['Heart rain', 'Mood', 'Craving']) {
    await page.getByRole('button', { name: `${name}, needs Premium` }).tap();
    await expectPremiumScreenAndClose(page);
  }

  await getButton(page, 'Send a flower').tap();
  await expect(page.getByRole('radio', { name: 'needs Premium' })).toHaveCount(5);
  await page.getByRole('radio', { name: 'Orchid' }).tap();
  await expectPremiumScreenAndClose(page);
});

test('a rose arrives in the shared vase with its note', async ({ openPair }) => {
  const [mia, ren] = await openPair(BERLIN, TOKYO);

  await getButton(mia.page, 'Send a flower').tap();
  await mia.page.getByRole('textbox', { name: 'Your note' }).fill('For your desk');
  await getButton(mia.page, 'Send flower').tap();

  await getButton(ren.page, 'Our vase, 1 flower').tap();
  await getButton(ren.page, 'Rose: read its note').tap();
  await expect(ren.page.getByRole('dialog', { name: 'Rose' })).toContainText('For your desk');
});

test('a match on the same local date is shown once on each device', async ({ openPair }) => {
  const [mia, ren] = await openPair({ ...BERLIN, isPremium: true }, TOKYO);
  await advanceClocks([mia, ren], 7 * HOUR_MS);
  await chooseCraving(ren.page, 'Noodles');
  await chooseCraving(mia.page, 'Noodles');
  await expect(getButton(mia.page, 'Craving. You: Noodles. Ren: Noodles')).toBeVisible();

  await advanceClocks([mia, ren], 8 * HOUR_MS);
  await chooseCraving(mia.page, 'Noodles');

  for (const device of [mia, ren]) {
    await getButton(device.page, 'Lovely').tap();
    await restartAndWaitForEvents(device);
    await expect(getButton(device.page, 'Craving. Match: Noodles')).toBeVisible();
    await expect(getButton(device.page, 'Lovely')).toBeHidden();
  }
});
