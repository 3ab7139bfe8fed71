import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { VARIANTS } from './support/variants';

const PATHS_BY_SCREEN = {
  home: '/',
  story: '/story',
  plans: '/plans',
  partner: '/partner',
  countdown: '/countdown/anniversary-3',
  share: '/share',
  themes: '/themes',
  settings: '/settings',
};

for (const [variantName, variant] of Object.entries({ default: {}, ...VARIANTS })) {
  const sheetName = `variant-${variantName}`;

  test.describe(`${variantName} variant`, () => {
    test('onboarding', async ({ openDevice }) => {
      const device = await openDevice(variant);

      await captureScreen(device, 'onboarding', sheetName);
    });

    test('premium', async ({ openDevice }) => {
      const device = await openDevice({ data: 'couple', path: '/premium', ...variant });

      await captureScreen(device, 'premium', sheetName);
    });

    test('screens of a paired device', async ({ openPair }) => {
      const [device] = await openPair(
        { data: 'full', isPremium: true, reducedMotion: true, ...variant },
        { timeZone: 'Asia/Tokyo', reducedMotion: true },
      );

      for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
        await device.navigateTo(path);
        await expect(device.page).toHaveURL(path);
        await captureScreen(device, screenName, sheetName);
      }
    });
  });
}
