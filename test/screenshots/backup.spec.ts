import { chooseImportFile, exportStory } from '../e2e/support/backupSteps';
import { readInvitationCode } from '../e2e/support/pairingScreens';
import { EXPORT_PATH } from '../exportFiles';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('import, then export', async ({ openDevice }) => {
  const device = await openDevice({ path: '/import' });
  const { page } = device;
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  await captureScreen(device, 'import');

  await chooseImportFile(page, __filename);
  await expect(page.getByText('This isn’t a Twoglow export')).toBeVisible();
  await captureScreen(device, 'import-refused');

  await chooseImportFile(page, EXPORT_PATH);
  await expect(page.getByText('What it adds')).toBeVisible();
  await captureScreen(device, 'import-preview');

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByRole('button', { name: 'See our days' })).toBeVisible();
  await captureScreen(device, 'import-completed');

  await device.restartApp('/import');
  await chooseImportFile(page, EXPORT_PATH);
  await expect(page.getByText('You have it all already')).toBeVisible();
  await captureScreen(device, 'import-unchanged');

  await device.navigateTo('/export');
  await expect(page.getByRole('heading', { name: 'In this export' })).toBeVisible();
  await captureScreen(device, 'export');

  await page.evaluate(() => window.twoglow.runtime.services.keyStore.deleteSecret('deviceKey'));
  await exportStory(page);
  await expect(page.getByText('so they aren’t in the export')).toBeVisible();
  await captureScreen(device, 'export-incomplete');
});

test('import while an invitation is open', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/invite', startTime: undefined });
  await readInvitationCode(device);
  await device.navigateTo('/import');

  await chooseImportFile(device.page, EXPORT_PATH);

  await device.page.getByText('cancels the code you sent').scrollIntoViewIfNeeded();
  await captureScreen(device, 'import-cancels-invitation');
});
