import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const DESTINATIONS = [
  { rowName: /^Names/, imageName: 'settings-names', exitName: 'Close' },
  { rowName: /^Start date/, imageName: 'settings-start-date', exitName: 'Close' },
  { rowName: /^Language/, imageName: 'settings-language', exitName: 'Back' },
  { rowName: /^Privacy/, imageName: 'privacy', exitName: 'Back' },
  { rowName: /^Terms/, imageName: 'terms', exitName: 'Back' },
  { rowName: /^Delete all/, imageName: 'settings-delete-all', exitName: 'Close' },
];

test('Settings', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/settings' });
  const { page } = device;
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(device, 'settings');

  for (const { rowName, imageName, exitName } of DESTINATIONS) {
    await page.getByRole('button', { name: rowName }).click();
    await captureScreen(device, imageName);
    await page.getByRole('button', { name: exitName }).click();
  }

  await captureScreen(device, 'settings-end');
});
