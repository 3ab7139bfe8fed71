import type { Page } from '@playwright/test';
import { SECOND_MS } from '../../src/domain/durations';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/gestures';
import { listMediaFiles, startVoiceNote } from './support/mediaScreens';
import { getBubble } from './support/partnerScreens';

const FREE = { path: '/partner' };
const PREMIUM = { path: '/partner', isPremium: true };

/** Measures the audio itself, not the duration that its record states. */
function decodeReceivedDurationSec(page: Page) {
  return page.evaluate(async () => {
    const { store, media } = window.twoglow.runtime;
    const { bytes } = await media.loadContent(store.records.listRecords('ephemeral')[0].id);
    return (await new AudioContext().decodeAudioData(bytes.slice().buffer)).duration;
  });
}

test('acceptance 12: holding for 20 seconds records 15', async ({ openPair }) => {
  const [mia, ren] = await openPair(PREMIUM, FREE);

  const { endTouch } = await startTouch(getButton(mia.page, 'Record a voice note'));
  await expect(mia.page.getByRole('timer')).toBeVisible();
  // The length of the hold is the input of this test.
  await mia.page.waitForTimeout(20 * SECOND_MS);
  await expect(mia.page.getByRole('timer')).toHaveText('0:15 / 0:15');
  await endTouch();

  await expect(getButton(ren.page, /^Mia: Voice note · 0:15/)).toBeVisible();
  // A browser stops the recorder from a timer, and drops samples under load.
  expect(Math.abs((await decodeReceivedDurationSec(ren.page)) - 15)).toBeLessThan(2);
});

test('the first playback starts the viewing period and leaves no file', async ({ openPair }) => {
  const [mia, ren] = await openPair(PREMIUM, FREE);
  await (await startVoiceNote(mia.page)).endTouch();

  await getButton(ren.page, /Tap to play/).tap();

  await expect(getBubble(mia.page, 'Opened · fades in')).toBeVisible();
  await expect.poll(() => listMediaFiles(ren.page)).toEqual([]);
});
