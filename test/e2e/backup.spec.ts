import { EXPORT_PATH } from '../exportFiles';
import { chooseImportFile, exportStory } from './support/backupSteps';
import { expect, test } from './support/fixtures';

test('an export restores the story on a new device, from onboarding', async ({ openDevice }) => {
  const oldDevice = await openDevice({ data: 'full', path: '/export' });
  const exportPath = await exportStory(oldDevice.page);
  const { page } = await openDevice();

  await page.getByRole('button', { name: /import/i }).click();
  await chooseImportFile(page, exportPath);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'See our days' }).click();
  await page.getByRole('tab', { name: 'Our Story' }).click();

  await expect(page.getByRole('button', { name: /Blossoms in Kyoto/ })).toBeVisible();
});

test('an import while paired reaches the partner', async ({ openPair }) => {
  const [mia, ren] = await openPair();
  await mia.navigateTo('/import');
  await ren.navigateTo('/story');

  await chooseImportFile(mia.page, EXPORT_PATH);
  await mia.page.getByRole('button', { name: 'Import', exact: true }).click();
  await mia.page.getByRole('button', { name: 'Import and share' }).click();

  await expect(ren.page.getByRole('button', { name: /First trip/ })).toBeVisible();
});
