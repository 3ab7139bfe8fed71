import { seedPlan } from '../e2e/support/planScreens';
import {
  removeEncoder,
  stubFailingEncoder,
  stubStalledEncoder,
  tapVideoButton,
  waitForPreview,
} from '../e2e/support/shareScreen';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const TITLES = {
  'long-title': 'The weekend we finally drove all the way to the northern sea',
  'japanese-title': 'やっと東京で会える日。ふたりで桜を見て、温泉に行こうね！',
  'russian-title': 'Наконец-то вместе в Санкт-Петербурге',
  'markup-title': '<b>&" 👩‍❤️‍👨',
};

test('cards', async ({ openDevice }) => {
  const device = await openDevice({ data: 'full', path: '/share' });
  const { page } = device;
  await waitForPreview(page);
  await captureScreen(device, 'days-together');

  await page.getByRole('radio', { name: 'Anniversary' }).tap();
  await page.getByRole('radio', { name: 'Square' }).tap();
  await page.getByRole('switch', { name: 'Names' }).tap();
  await captureScreen(device, 'square-without-names');

  for (const [name, title] of Object.entries(TITLES)) {
    await page.getByRole('button', { name: 'Close' }).tap();
    await device.navigateTo(`/share?id=${await seedPlan(page, { title })}`);
    await waitForPreview(page, title);
    await captureScreen(device, name);
  }
});

test('progress and failures', async ({ openDevice }) => {
  const device = await openDevice({
    data: 'couple',
    startDate: '1993-03-23',
    isPremium: true,
    themeId: 3,
    path: '/share',
  });
  const { page } = device;
  await waitForPreview(page);
  await captureScreen(device, 'five-digits');

  await stubStalledEncoder(page);
  await tapVideoButton(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await stubFailingEncoder(page);
  await captureScreen(device, 'video-progress');

  await expect(page.getByText('Something went wrong')).toBeVisible({ timeout: 45_000 });
  await captureScreen(device, 'video-failed');

  await device.restartApp();
  await removeEncoder(page);
  await tapVideoButton(page);
  await expect(page.getByText('can’t make videos')).toBeVisible();
  await captureScreen(device, 'video-unsupported');

  await page.evaluate(() => Reflect.deleteProperty(HTMLCanvasElement.prototype, 'toDataURL'));
  await page.getByRole('button', { name: 'Share the image instead' }).tap();
  await expect(page.getByText('Couldn’t make the image')).toBeVisible();
  await captureScreen(device, 'image-failed');
});
