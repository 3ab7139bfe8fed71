import { pickDate } from './support/calendar';
import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';

test('a new start date changes the counter', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple', path: '/settings', startTime: DESIGN_TIME });

  await page.getByRole('button', { name: /^Start date/ }).click();
  await pickDate(page, '2026-12-30');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^10 days together/ })).toBeVisible();
});

test('"Count today too" adds a day to the counter', async ({ openDevice }) => {
  const { page } = await openDevice({
    data: 'couple',
    path: '/settings',
    startDate: '2026-12-30',
    startTime: DESIGN_TIME,
  });

  await page.getByRole('switch', { name: /^Count today too/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^11 days together/ })).toBeVisible();
});

test('the story is empty after deleting all data and onboarding again', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'story', startTime: DESIGN_TIME });

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete all local data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await pickDate(page, '2027-01-02');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Our Story' }).click();

  await expect(page.getByRole('heading', { name: 'Add your first moment' })).toBeVisible();
});

test('a start in Russian loads only the fonts that Russian uses', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/settings/language' });
  const russianOption = device.page.getByRole('radio', { name: 'Русский' });
  await russianOption.click();
  await expect(russianOption).toBeChecked();

  await device.restartApp('/');

  await expect
    .poll(() => device.page.evaluate(() => [...document.fonts].map((font) => font.family).sort()))
    .toEqual(['DMMono_500Medium', 'Literata_600SemiBold', 'Onest_400Regular', 'Onest_600SemiBold']);
});
