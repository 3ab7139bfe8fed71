import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('Onboarding', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await expect(page.getByText('Choose the day it all began.')).toBeVisible();
  await captureScreen(device, 'onboarding-new');

  await page.getByRole('button', { name: 'Year: 2027' }).click();
  await captureScreen(device, 'onboarding-years');

  await page.getByRole('button', { name: '2026' }).click();
  await page.getByRole('button', { name: 'Month: January' }).click();
  await captureScreen(device, 'onboarding-months');

  await page.getByRole('button', { name: 'November' }).click();
  await page
    .getByRole('textbox', { name: 'Your name' })
    .fill('Maximiliane Alexandra von Hohenberg');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(page.getByText('Your name can have up to')).toBeInViewport({ ratio: 1 });
  await captureScreen(device, 'onboarding-invalid');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Mia');
  await page.getByRole('button', { name: '14 November 2026' }).click();
  await captureScreen(device, 'onboarding-filled');
});
