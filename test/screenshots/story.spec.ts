import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const LONGEST_TITLE = 'The night we missed the last train and walked home in a gale';

test('adding the first moment', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/story' });
  const { page } = device;
  await expect(page.getByText('Add your first moment')).toBeVisible();
  await captureScreen(device, 'story-empty');

  await page.getByRole('button', { name: 'Add a moment' }).click();
  await page.getByRole('button', { name: 'Add to Our Story' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'moment-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill(LONGEST_TITLE);
  await page.getByRole('button', { name: /^Date/ }).click();
  await captureScreen(device, 'moment-date');

  await page.getByRole('button', { name: '2 January 2027', exact: true }).click();
  await page.getByRole('button', { name: 'More emoji' }).click();
  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('radio', { name: 'Medium', exact: true }).click();
  await captureScreen(device, 'moment-emoji');

  await page.getByRole('button', { name: '🫶🏽' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(device, 'moment-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Add to Our Story' }).click();
  await expect(page.getByText('1 moment so far')).toBeVisible();
  await captureScreen(device, 'story-one');
});

test('editing a moment', async ({ openDevice }) => {
  const device = await openDevice({ data: 'story', path: '/story' });
  const { page } = device;
  await expect(page.getByText('6 moments so far')).toBeVisible();
  await captureScreen(device, 'story');

  await page.getByRole('button', { name: /^First trip/ }).click();
  await captureScreen(device, 'moment-edit');

  await page.getByRole('button', { name: 'Delete moment' }).click();
  await captureScreen(device, 'moment-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await device.updateDevSettings({ isStorageFull: true });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'moment-save-failed');
});

test('thousands of moments', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', recordCount: 5000, path: '/story' });

  await expect(device.page.getByText(/moments so far/)).toBeVisible();
  await captureScreen(device, 'story-thousands');
});
