import { getPlanCard, openPlanForm, searchTimeZones, seedPlan } from '../e2e/support/planScreens';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const LONGEST_TITLE = 'The very long-awaited weekend by the sea with both families!';

test('locked, then with plans but no Premium', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/plans' });
  await expect(device.page.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
  await captureScreen(device, 'plans-locked');

  await seedPlan(device.page);
  await expect(device.page.getByText('Your plans keep counting down')).toBeVisible();
  await captureScreen(device, 'plans-expired');
});

test('empty, then with the longest text', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', isPremium: true, path: '/plans' });
  const { page } = device;
  await expect(page.getByRole('button', { name: 'Make a plan' })).toBeVisible();
  await captureScreen(device, 'plans-empty');

  const title = LONGEST_TITLE;
  await seedPlan(page, {
    title,
    kind: 'reunion',
    at: '2031-05-01T23:30:00-03:00',
    tz: 'America/Argentina/Buenos_Aires',
  });
  await seedPlan(page, { title, at: '2027-01-09T20:00:00+01:00', shared: false });
  await expect(getPlanCard(page, title).first()).toBeVisible();
  await captureScreen(device, 'plans-longest-text');
});

test('upcoming and past plans', async ({ openDevice }) => {
  const device = await openDevice({ data: 'full', isPremium: true, path: '/plans' });
  const { page } = device;
  await expect(page.getByText('Next reunion')).toBeVisible();
  await captureScreen(device, 'plans-upcoming');

  await page.getByRole('button', { name: 'Past plans' }).tap();
  await page.getByRole('button', { name: 'Add to Our Story' }).first().scrollIntoViewIfNeeded();
  await captureScreen(device, 'plans-past');
});

test('form', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', isPremium: true, path: '/plans' });
  const { page } = device;
  await openPlanForm(page, '', 'Reunion');
  await page.getByRole('button', { name: 'Start the countdown' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'form-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill('Tokyo, at last');
  await searchTimeZones(page, '');
  await captureScreen(device, 'form-zones');

  await page.getByRole('textbox', { name: 'Search' }).fill('Atlantis');
  await expect(page.getByText('No place by that name')).toBeVisible();
  await captureScreen(device, 'form-zones-no-results');

  await page.getByRole('textbox', { name: 'Search' }).fill('japan');
  await page.getByRole('radio', { name: 'Tokyo' }).tap();
  await expect(page.getByText('That’s 10:00 your time.')).toBeVisible();
  await captureScreen(device, 'form-reunion');

  await page.getByRole('button', { name: 'Time 18:00' }).tap();
  await captureScreen(device, 'form-time');
});

test('12-hour time picker', async ({ openDevice }) => {
  const device = await openDevice({
    data: 'couple',
    isPremium: true,
    path: '/plans',
    locale: 'en-US',
  });
  await openPlanForm(device.page, 'Dinner');
  await device.page.getByRole('button', { name: 'Time 6:00' }).tap();
  await expect(device.page.getByRole('radio', { name: 'PM' })).toBeChecked();
  await captureScreen(device, 'form-time-12-hour');
});
