import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { getPlanCard, seedPlan } from '../e2e/support/planScreens';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('anniversaries and milestones', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/countdown/anniversary-3' });
  const { page } = device;
  await page.getByRole('switch', { name: 'Reminders' }).tap();
  await expect(page.getByText('Next reminder')).toBeVisible();
  await captureScreen(device, 'anniversary');

  await page.evaluate(() => window.twoglow.notifications.setPermission('denied'));
  await device.restartApp('/countdown/day-1000');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(device, 'milestone-notifications-denied');

  await device.advanceClock(18 * DAY_MS);
  await expect(page.getByText('days to go')).toBeHidden();
  await captureScreen(device, 'milestone-today');

  await device.navigateTo('/countdown/unknown');
  await expect(page.getByRole('button', { name: 'See your plans' })).toBeVisible();
  await captureScreen(device, 'missing');
});

test('a reunion before, on and after its day', async ({ openDevice }) => {
  const device = await openDevice({ data: 'full', isPremium: true, path: '/plans' });
  const { page } = device;
  await getPlanCard(page, 'Tokyo, at last').tap();
  await expect(page.getByRole('heading', { name: 'Tokyo, at last' })).toBeVisible();
  await captureScreen(device, 'reunion');

  await device.advanceClock(5 * DAY_MS + HOUR_MS);
  await expect(page.getByRole('timer')).toBeHidden();
  await captureScreen(device, 'reunion-reached');

  await device.advanceClock(3 * DAY_MS);
  await expect(page.getByText('days ago')).toBeVisible();
  await captureScreen(device, 'reunion-past');

  await page.getByRole('switch', { name: 'Share with Ren' }).tap();
  await captureScreen(device, 'make-private');

  await page.getByRole('button', { name: 'Make private' }).tap();
  await page.getByRole('button', { name: 'Delete reunion' }).tap();
  await captureScreen(device, 'delete');
});

test('a plan that is removed while it is edited', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', isPremium: true, path: '/plans' });
  const { page } = device;
  const planId = await seedPlan(page);
  await device.navigateTo(`/countdown/${planId}`);
  await page.getByRole('button', { name: 'Edit' }).tap();
  await page.evaluate((id) => window.twoglow.runtime.store.deleteRecord(id), planId);
  await expect(page.getByRole('button', { name: 'Keep as a private plan' })).toBeVisible();
  await captureScreen(device, 'edit-removed');
});
