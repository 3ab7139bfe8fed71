import type { Page, Route } from '@playwright/test';
import { MINUTE_MS } from '../../src/domain/durations';
import { getButton } from '../e2e/support/controls';
import {
  choosePhoto,
  getSnapImage,
  openNewSnap,
  sendSnap,
  startVoiceNote,
} from '../e2e/support/mediaScreens';
import { getBubble } from '../e2e/support/partnerScreens';
import { createJpeg } from '../e2e/support/photoFiles';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const RECIPIENT = { path: '/partner', reducedMotion: true };
const SENDER = { ...RECIPIENT, isPremium: true };

/** Leaves the next call of a function unanswered until the returned function fails it. */
async function suspendNextCall(page: Page, functionName: string) {
  let resolveRoute: (route: Route) => void;
  const suspendedRoute = new Promise<Route>((resolve) => (resolveRoute = resolve));
  await page.route(`**/${functionName}`, (route) => resolveRoute(route));
  return async () => {
    await (await suspendedRoute).abort();
    await page.unrouteAll();
  };
}

function setVisibility(page: Page, value: DocumentVisibilityState) {
  return page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('sending a snap', async ({ openPair }) => {
  const [mia] = await openPair(SENDER, RECIPIENT);
  const { page } = mia;

  await getButton(page, 'Send a snap').tap();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await captureScreen(mia, 'snap-source');

  await mia.updateDevSettings({ isOffline: true });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(mia, 'snap-offline');
  await mia.updateDevSettings({ isOffline: false });

  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').tap();
  await captureScreen(mia, 'snap-preparing');
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(1) });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(mia, 'snap-unreadable');

  await choosePhoto(page, await createJpeg(page));
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await captureScreen(mia, 'snap-preview');

  const failUpload = await suspendNextCall(page, 'putBlob');
  await getButton(page, 'Send snap').tap();
  await captureScreen(mia, 'snap-sending');
  await failUpload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(mia, 'snap-send-failed');

  await getButton(page, 'Close').tap();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(mia, 'snap-discard');
  await getButton(page, 'Discard').tap();

  // A browser's picker has no permission to deny.
  await page.evaluate(() => {
    window.twoglow.runtime.services.photos.pickPhoto = async () => ({ status: 'denied' });
  });
  await getButton(page, 'Send a snap').tap();
  await getButton(page, 'Take a photo').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(mia, 'snap-camera-denied');
});

test('viewing a snap', async ({ openPair }) => {
  const [mia, ren] = await openPair(RECIPIENT, SENDER);
  const { page } = mia;
  const jpeg = await createJpeg(page);
  await sendSnap(ren.page, jpeg);

  const failDownload = await suspendNextCall(page, 'getBlob');
  await getButton(page, /New snap/).tap();
  await expect(page.getByText('Opening your snap…')).toBeVisible();
  await captureScreen(mia, 'viewer-loading');
  await failDownload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(mia, 'viewer-failed');

  await getButton(page, 'Try again').tap();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(mia, 'viewer');
  const expiredPath = new URL(page.url()).pathname;
  await Promise.all([mia, ren].map((device) => device.advanceClock(20 * MINUTE_MS)));

  await sendSnap(ren.page, jpeg);
  await expect(getButton(page, /New snap/)).toBeVisible();
  await captureScreen(mia, 'feed-snaps-received');
  await openNewSnap(page);
  await getButton(page, 'Hold to keep').tap();
  await captureScreen(mia, 'viewer-keep-confirmation');
  await getButton(page, 'Keep it').tap();
  await expect(getBubble(ren.page, 'Mia kept this')).toBeVisible();
  await captureScreen(mia, 'viewer-kept');
  await captureScreen(ren, 'feed-snaps-sent');

  await mia.navigateTo(expiredPath);
  await expect(page.getByText('This snap has faded')).toBeVisible();
  await captureScreen(mia, 'viewer-expired');

  await Promise.all([mia, ren].map((device) => device.navigateTo('/kept')));
  await expect(getSnapImage(page)).toBeVisible();
  await captureScreen(mia, 'kept-snap');
  await captureScreen(ren, 'kept-by-partner');

  await page.evaluate(() => window.twoglow.runtime.services.files.emptyDirectory('kept'));
  await mia.restartApp();
  await expect(page.getByText('This was kept on another phone')).toBeVisible();
  await captureScreen(mia, 'kept-missing-file');
});

test('a voice note', async ({ openPair }) => {
  const [mia, ren] = await openPair(SENDER, RECIPIENT);
  const { page } = mia;

  const cancelledTouch = await startVoiceNote(page);
  await captureScreen(mia, 'voice-recording');
  await expect(page.getByText('Time’s up')).toBeVisible();
  await captureScreen(mia, 'voice-limit');
  await cancelledTouch.moveTouch(-120);
  await expect(page.getByText('Let go to cancel')).toBeVisible();
  await captureScreen(mia, 'voice-cancelling');
  await cancelledTouch.endTouch();
  await expect(page.getByRole('timer')).toBeHidden();

  await getButton(page, 'Record a voice note').tap();
  await expect(getButton(page, 'Record without holding')).toBeVisible();
  await captureScreen(mia, 'voice-hint');

  await getButton(page, 'Record without holding').tap();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[0-5])/);
  await captureScreen(mia, 'voice-hands-free');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(page.getByText('Your recording was interrupted')).toBeVisible();
  await captureScreen(mia, 'voice-interrupted');

  const failUpload = await suspendNextCall(page, 'putBlob');
  await getButton(page, 'Send voice note').tap();
  await captureScreen(mia, 'voice-sending');
  await failUpload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(mia, 'voice-send-failed');

  await getButton(page, 'Try again').tap();
  await expect(getButton(ren.page, /Tap to play/)).toBeVisible();
  await captureScreen(ren, 'feed-voice-received');
  await getButton(ren.page, /Tap to play/).tap();
  await expect(getBubble(page, 'Opened')).toBeVisible();
  await captureScreen(ren, 'feed-voice-playing');

  await page.evaluate(() => {
    const { services, media } = window.twoglow.runtime;
    services.audioRecorder.requestPermission = async () => false;
    return media.composer.startRecording('held');
  });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(mia, 'voice-microphone-denied');

  await getButton(ren.page, 'Keep this voice note').tap();
  await ren.navigateTo('/kept');
  await expect(getButton(ren.page, 'Play voice note')).toBeVisible();
  await captureScreen(ren, 'kept-voice');
});
