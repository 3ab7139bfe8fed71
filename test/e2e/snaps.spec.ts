import { MINUTE_MS } from '../../src/domain/durations';
import { closeAdminDatabases, readPairTree } from '../emulator/adminDatabase';
import { getButton } from './support/controls';
import type { Device } from './support/device';
import { purchasePremium } from './support/deviceSetup';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/gestures';
import {
  answerFileChooser,
  choosePhoto,
  getSnapImage,
  listMediaFiles,
  openNewSnap,
  sendSnap,
} from './support/mediaScreens';
import { getBubble } from './support/partnerScreens';
import {
  createJpeg,
  createTaggedJpeg,
  decodeDataUri,
  describeSunset,
  EXIF_IDENTIFIER,
} from './support/photoFiles';

const FREE = { path: '/partner' };
const PREMIUM = { path: '/partner', isPremium: true };

async function listBlobDocuments({ page }: Device) {
  const pairId = await page.evaluate(
    () => window.twoglow.runtime.store.pairing.getState().membership!.pairId,
  );
  return Object.keys(await readPairTree(pairId)).filter((path) => path.includes('/blobs/'));
}

test.afterAll(closeAdminDatabases);

test('acceptance 07: a free user sends a snap only with a Premium partner', async ({
  openPair,
}) => {
  const [mia, ren] = await openPair(FREE, FREE);

  await getButton(mia.page, 'Send a snap').tap();
  await expect(mia.page).toHaveURL('/premium');

  await purchasePremium(ren);
  await expect(mia.page.getByText('Covered by partner').first()).toBeVisible();
  await getButton(mia.page, 'Close').tap();
  await sendSnap(mia.page, await createJpeg(mia.page));

  await expect(getButton(ren.page, /^Mia: New snap/)).toBeVisible();
});

test('acceptance 08: a snap is gone 20 minutes after it is opened', async ({ openPair }) => {
  const [mia, ren] = await openPair(PREMIUM, FREE);
  await sendSnap(mia.page, await createJpeg(mia.page));
  await openNewSnap(ren.page);
  await expect(getBubble(mia.page, 'You: Snap. Opened')).toBeVisible();

  await ren.advanceClock(20 * MINUTE_MS);

  await expect(ren.page).toHaveURL('/partner');
  await expect(getBubble(ren.page, 'Mia: Snap. Expired')).toBeVisible();
  await expect(getBubble(mia.page, 'You: Snap. Expired')).toBeVisible();
  await expect.poll(() => listBlobDocuments(mia)).toEqual([]);
  expect(await listMediaFiles(ren.page)).toEqual([]);
});

test('acceptance 08: a long-press keeps a snap', async ({ openPair }) => {
  const [mia, ren] = await openPair(PREMIUM, FREE);
  await sendSnap(mia.page, await createJpeg(mia.page));
  await openNewSnap(ren.page);

  const { endTouch } = await startTouch(getButton(ren.page, 'Hold to keep'));
  await expect(getBubble(mia.page, 'You: Snap. Ren kept this')).toBeVisible();
  await endTouch();

  await expect.poll(() => listBlobDocuments(mia)).toEqual([]);
  await ren.advanceClock(20 * MINUTE_MS);
  await ren.restartApp('/kept');
  await expect(getSnapImage(ren.page)).toHaveJSProperty('naturalHeight', 800);
});

test('a photo with GPS and rotation tags arrives upright, without EXIF', async ({ openPair }) => {
  const [mia, ren] = await openPair(PREMIUM, FREE);
  const size = { width: 300, height: 400 };

  await sendSnap(mia.page, await createTaggedJpeg(mia.page, size));
  await openNewSnap(ren.page);

  const image = getSnapImage(ren.page);
  expect(await image.evaluate(describeSunset)).toEqual({ ...size, isUpright: true });
  expect(decodeDataUri((await image.getAttribute('src'))!).includes(EXIF_IDENTIFIER)).toBe(false);
});

test('a 48-megapixel photo is resized to 1,600 px and under 500 KB', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple' });
  const jpeg = await createJpeg(page, { width: 6000, height: 8000 });

  const [, { byteCount, ...size }] = await Promise.all([
    answerFileChooser(page, jpeg),
    page.evaluate(async () => {
      const { bytes } = (await window.twoglow.runtime.media.pickSnap('gallery'))!.content;
      const { width, height } = await createImageBitmap(new Blob([bytes.slice()]));
      return { width, height, byteCount: bytes.length };
    }),
  ]);

  expect(size).toEqual({ width: 1200, height: 1600 });
  expect(byteCount).toBeLessThan(500_000);
});

test('an unreadable photo gets a message', async ({ openPair }) => {
  const [{ page }] = await openPair(PREMIUM);
  await getButton(page, 'Send a snap').tap();

  await choosePhoto(page, Buffer.from('This is not a JPEG'));

  await expect(page.getByRole('alert')).toHaveText('That photo can’t be read. Try another one.');
});
