import { THEMES } from '../../src/theme/themes';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('grid and previews without Premium', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/themes' });
  const lockedTile = device.page.getByRole('button', { name: 'Midnight, needs Premium' });
  await expect(lockedTile).toBeVisible();
  await captureScreen(device, 'grid-locked');

  await lockedTile.tap();
  await expect(device.page.getByRole('heading', { name: 'Midnight' })).toBeVisible();
  await captureScreen(device, 'preview-locked');

  await device.page.getByRole('button', { name: 'Previous theme' }).tap();
  await expect(device.page.getByRole('heading', { name: 'Afterglow' })).toBeVisible();
  await captureScreen(device, 'preview-active');
});

test('grid and preview with Premium', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/themes', isPremium: true, themeId: 3 });
  await expect(device.page.getByRole('button', { name: 'Sakura, in use' })).toBeVisible();
  await captureScreen(device, 'grid-unlocked');

  await device.page.getByRole('button', { name: 'Seaside' }).tap();
  await expect(device.page.getByRole('button', { name: 'Use this theme' })).toBeVisible();
  await captureScreen(device, 'preview-available');
});

test('Home in every theme', async ({ openDevice }) => {
  test.slow();
  const device = await openDevice({
    data: 'story',
    isPremium: true,
    reducedMotion: true,
    pixelRatio: 1,
  });

  for (const { id, decorationId } of THEMES) {
    await device.page.evaluate(
      (themeId) => window.twoglow.runtime.store.updateSettings({ themeId }),
      id,
    );
    await expect(device.page.getByTestId(`scene-${decorationId}`)).toBeVisible();
    await captureScreen(device, `${String(id).padStart(2, '0')}-${decorationId}`, 'home-themes');
  }
});
