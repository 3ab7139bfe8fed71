import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('the launch counter', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple' });
  // The router mounts on the frame that start-up requests first, so this suppresses that frame.
  await device.page.addInitScript(() => {
    const requestFrame = window.requestAnimationFrame.bind(window);
    window.requestAnimationFrame = () => {
      window.requestAnimationFrame = requestFrame;
      return 0;
    };
  });

  await device.page.reload();

  await expect(device.page.getByTestId('launch-counter')).toBeVisible();
  await captureScreen(device, 'launch-counter');
});

test('an unknown link', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/unknown' });

  await expect(device.page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(device, 'not-found');
});

test('data from a newer version', async ({ openDevice }) => {
  const device = await openDevice();

  await device.page.evaluate(() =>
    window.twoglow.runtime.services.storage.writeItems([['formatVersion', '2']]),
  );
  await device.page.reload();

  await expect(device.page.getByText('Update Twoglow to continue')).toBeVisible();
  await captureScreen(device, 'newer-format');
});

test('storage that cannot be opened', async ({ openDevice }) => {
  const device = await openDevice();

  await device.page.evaluate(() =>
    window.twoglow.runtime.services.storage.removeItems(['formatVersion']),
  );
  await device.updateDevSettings({ isStorageFull: true });
  await device.page.reload();

  await expect(device.page.getByText('We couldn’t open your story')).toBeVisible();
  await captureScreen(device, 'storage-error');
});

test('a rendering error', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/privacy' });

  await device.page.evaluate(() => {
    window.twoglow.runtime.locale.getState().formatter.formatDate = () => {
      throw new Error('Simulated rendering error');
    };
  });
  await device.navigateTo('/settings');

  await expect(device.page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(device, 'crash');
});
