import {
  countChangedValues,
  decodeVideoFrame,
  EXPECTED_VIDEO_FORMAT,
  readPngFormat,
  readVideoFormat,
} from './support/cardFiles';
import { expect, test } from './support/fixtures';
import {
  exportCard,
  limitEncoderTo720p,
  removeEncoder,
  stubFailingEncoder,
  stubStalledEncoder,
  tapVideoButton,
} from './support/shareScreen';

const PREMIUM_DEVICE = { data: 'couple', isPremium: true, path: '/share' } as const;
const STORY_PNG = { signature: 'PNG', width: 1080, height: 1920 };

test('a free user exports a story image and a square image', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple' });
  await page.getByRole('button', { name: 'Share', exact: true }).tap();

  const story = await exportCard(page, 'Share image');
  await page.getByRole('radio', { name: 'Square' }).tap();
  const square = await exportCard(page, 'Share image');

  expect(readPngFormat(story)).toEqual(STORY_PNG);
  expect(readPngFormat(square)).toEqual({ ...STORY_PNG, height: 1080 });
});

test('closing the screen deletes the exported file', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple', path: '/share' });
  await exportCard(page, 'Share image');

  await page.getByRole('button', { name: 'Close' }).tap();

  await expect
    .poll(() =>
      page.evaluate(() => window.twoglow.runtime.services.files.listFileNames('temporary')),
    )
    .toEqual([]);
});

test('a Premium user exports an animated H.264 video of 10 seconds', async ({ openDevice }) => {
  test.slow();
  const { page } = await openDevice(PREMIUM_DEVICE);

  const video = await exportCard(page, '10 s video');

  expect(await readVideoFormat(video)).toEqual(EXPECTED_VIDEO_FORMAT);
  const earlyFrame = await decodeVideoFrame(page, video, 1);
  const middleFrame = await decodeVideoFrame(page, video, 3.5);
  const lateFrame = await decodeVideoFrame(page, video, 9.9);
  expect(countChangedValues(earlyFrame, middleFrame)).toBeGreaterThan(100);
  expect(countChangedValues(middleFrame, lateFrame)).toBeGreaterThan(100);
});

test('cancelling the video shares no video', async ({ openDevice }) => {
  const { page } = await openDevice(PREMIUM_DEVICE);
  await stubStalledEncoder(page);
  await tapVideoButton(page);

  await page.getByRole('button', { name: 'Cancel' }).tap();

  expect(readPngFormat(await exportCard(page, 'Share image'))).toEqual(STORY_PNG);
});

for (const { condition, stubEncoder, message } of [
  { condition: 'is missing', stubEncoder: removeEncoder, message: 'can’t make videos' },
  { condition: 'fails', stubEncoder: stubFailingEncoder, message: 'Something went wrong' },
  { condition: 'stalls', stubEncoder: stubStalledEncoder, message: 'taking too long' },
]) {
  test(`the image is offered when the encoder ${condition}`, async ({ openDevice }) => {
    const { page } = await openDevice(PREMIUM_DEVICE);
    // With one supported size, a stall costs one timeout instead of two.
    await limitEncoderTo720p(page);
    await stubEncoder(page);

    await tapVideoButton(page);

    await expect(page.getByRole('dialog')).toContainText(message, { timeout: 45_000 });
    expect(readPngFormat(await exportCard(page, 'Share the image instead'))).toEqual(STORY_PNG);
  });
}
