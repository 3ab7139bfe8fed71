import type { Page } from '@playwright/test';
import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';

/** The first anniversary is 20 days after `DESIGN_TIME`. */
const DEVICE_OPTIONS = {
  data: 'couple',
  startDate: '2026-01-29',
  startTime: DESIGN_TIME,
  path: '/settings',
} as const;

async function listAnniversaryReminders(page: Page) {
  const scheduled = await page.evaluate(() =>
    window.twoglow.notifications.listScheduledNotifications(),
  );
  return scheduled.filter(({ path }) => path === '/countdown/anniversary-1');
}

test('acceptance 10: a date 20 days away has reminders at 09:00, 14 days before and on the day', async ({
  openDevice,
}) => {
  const { page } = await openDevice(DEVICE_OPTIONS);

  await page.getByRole('switch', { name: 'Reminders' }).tap();

  await expect
    .poll(() => listAnniversaryReminders(page))
    .toMatchObject([
      { fireAt: Date.parse('2027-01-15T09:00+01:00') },
      { fireAt: Date.parse('2027-01-29T09:00+01:00') },
    ]);
});
