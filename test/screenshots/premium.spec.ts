import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('from the offers to an expiry', async ({ openDevice }) => {
  const device = await openDevice({
    // The server checks the trial against the real time.
    startTime: undefined,
    data: 'couple',
    path: '/premium',
    billingScenario: 'refused',
  });
  const { page } = device;
  const trialButton = page.getByRole('button', { name: 'Start 7 days free' });
  await expect(trialButton).toBeVisible();
  await captureScreen(device, 'offers');

  await trialButton.tap();
  await expect(page.getByText('The store declined')).toBeVisible();
  await captureScreen(device, 'refused');

  await device.updateDevSettings({ billingScenario: 'available', isOffline: true });
  await device.restartApp();
  await trialButton.tap();
  await expect(page.getByText('Confirming your purchase')).toBeVisible();
  await captureScreen(device, 'pending');

  await device.updateDevSettings({ isOffline: false });
  await expect(page.getByText('Your free trial runs until')).toBeVisible();
  await captureScreen(device, 'trial');

  await device.updateDevSettings({ billingScenario: 'expired' });
  await page.getByRole('radio', { name: 'Lifetime' }).tap();
  await captureScreen(device, 'expired');

  await page.getByRole('button', { name: 'Unlock for good' }).tap();
  await expect(page.getByText('It’s yours for good')).toBeVisible();
  await captureScreen(device, 'lifetime');
});

test('without offers', async ({ openDevice }) => {
  const device = await openDevice({
    data: 'couple',
    path: '/premium',
    billingScenario: 'unreachable',
  });
  const { page } = device;
  await expect(page.getByText('We couldn’t load the prices')).toBeVisible();
  await captureScreen(device, 'error');

  await device.updateDevSettings({ billingScenario: 'slow' });
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('Loading prices')).toBeVisible();
  await captureScreen(device, 'loading');

  await device.updateDevSettings({ billingScenario: 'unavailable' });
  await device.restartApp();
  await expect(page.getByText('can’t be bought')).toBeVisible();
  await captureScreen(device, 'unavailable');
});

test('from the partner', async ({ openPair }) => {
  const [mia] = await openPair({ path: '/premium' }, { isPremium: true, path: '/plans' });
  await expect(mia.page.getByText('Covered by partner')).toBeVisible();
  await captureScreen(mia, 'partner');
});
