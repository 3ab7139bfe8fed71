import { pickDate } from './support/calendar';
import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';
import { swipeFrom } from './support/gestures';

test('acceptance 04: a moment is added, edited and deleted', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple', path: '/story', startTime: DESIGN_TIME });
  const emptyState = page.getByRole('heading', { name: 'Add your first moment' });
  const editedMoment = page.getByRole('button', { name: /^Our first trip/ });
  await expect(emptyState).toBeVisible();

  await page.getByRole('button', { name: 'Add a moment' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('First trip');
  await page.getByRole('button', { name: /^Date/ }).click();
  await pickDate(page, '2024-08-10');
  await page.getByRole('button', { name: 'More emoji' }).click();
  await page.getByRole('tab', { name: 'Travel and places' }).click();
  await page.getByRole('button', { name: '🌋' }).click();
  await page.getByRole('button', { name: 'Add to Our Story' }).click();

  await page.getByRole('button', { name: 'First trip, 10 August 2024, Day 100, 🌋' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Our first trip');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(editedMoment).toBeVisible();

  await swipeFrom(editedMoment, { x: -140, y: 0 });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(emptyState).toBeVisible();
});

test('a failed save is shown and keeps the input for a retry', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/story' });
  const { page } = device;
  await page.getByRole('button', { name: 'Add a moment' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('First snow');

  await device.updateDevSettings({ isStorageFull: true });
  await page.getByRole('button', { name: 'Add to Our Story' }).click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await device.updateDevSettings({ isStorageFull: false });
  await page.getByRole('button', { name: 'Add to Our Story' }).click();
  await expect(page.getByRole('button', { name: /^First snow/ })).toBeVisible();
});

test('a sheet with unsaved input requires confirmation after a closing drag', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ data: 'couple', path: '/story' });
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await page.getByRole('button', { name: 'Add a moment' }).click();
  await titleField.fill('First snow');

  await swipeFrom(page.getByRole('heading', { name: 'New moment' }), { x: 0, y: 300 });
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(titleField).toBeInViewport();
  await expect(titleField).toHaveValue('First snow');
});

for (const recordCount of [50, 5000]) {
  test(`a saved moment shows above the tab bar among ${recordCount} records`, async ({
    openDevice,
  }) => {
    const { page } = await openDevice({ data: 'couple', recordCount, path: '/story' });

    await page.getByRole('button', { name: 'Add a moment' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Pancakes at midnight');
    await page.getByRole('button', { name: 'Add to Our Story' }).click();

    const row = page.getByRole('button', { name: /^Pancakes at midnight/ });
    await expect(row).toBeInViewport({ ratio: 1 });
    const { y, height } = (await row.boundingBox())!;
    expect(y + height).toBeLessThan((await page.getByRole('tablist').boundingBox())!.y);
  });
}
