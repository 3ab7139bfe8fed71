import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';

test('a free user previews a theme with their own counter and opens Premium', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ startTime: DESIGN_TIME, data: 'couple', path: '/themes' });

  await page.getByRole('button', { name: 'Sakura, needs Premium' }).tap();
  await expect(page.getByRole('button', { name: /^982 days together/ })).toBeVisible();
  await page.getByRole('button', { name: 'Unlock with Premium' }).tap();

  await expect(page).toHaveURL('/premium');
});

test('a theme applied with Premium is on Home after a restart', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', isPremium: true });
  const { page } = device;
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Theme/ }).tap();
  await page.getByRole('button', { name: 'Sakura' }).tap();
  await page.getByRole('button', { name: 'Use this theme' }).tap();
  await expect(page).toHaveURL('/');

  await device.restartApp();

  await expect(page.getByTestId('scene-teahouse')).toBeVisible();
});

test('nothing on Home animates under Reduce Motion', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'full', reducedMotion: true });

  await expect(page.getByTestId('floating-hearts')).toBeVisible();

  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('nothing on Home animates while another tab is open', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'full', reducedMotion: false });
  const countRunningHearts = () =>
    page
      .getByTestId('floating-hearts')
      .evaluate(
        (hearts) =>
          hearts.getAnimations({ subtree: true }).filter(({ playState }) => playState === 'running')
            .length,
      );
  await expect.poll(countRunningHearts).toBeGreaterThan(0);

  await page.getByRole('tab', { name: 'Our Story' }).tap();

  await expect.poll(countRunningHearts).toBe(0);
});
