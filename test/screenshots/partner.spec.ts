import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import type { MoodFields } from '../../src/domain/moods';
import { getButton } from '../e2e/support/controls';
import type { Device } from '../e2e/support/device';
import {
  buildFlowers,
  getBubble,
  seedExchanges,
  sendNote,
  type Exchange,
} from '../e2e/support/partnerScreens';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const TOKYO = { timeZone: 'Asia/Tokyo', reducedMotion: true, pixelRatio: 1 };
const LONGEST_NOTE =
  'I walked past our bakery this morning and bought two of everything out of habit. Come home soon, or I will eat them all.';
const CONVERSATION: Exchange[] = [
  { text: 'Five more sleeps. I bought you slippers.', ageMs: 5 * MINUTE_MS },
  { text: 'Packing already', isOwn: true, ageMs: 40 * MINUTE_MS },
  { flowerType: 'sunflower', text: 'For your grey morning', ageMs: 2 * HOUR_MS },
  { text: 'You are my favourite hello', kept: true, ageMs: 3 * HOUR_MS },
  ...[11, 12, 13].map((hours) => ({ isOwn: true, ageMs: hours * HOUR_MS })),
  { kind: 'heartRain', ageMs: 14 * HOUR_MS },
  { text: LONGEST_NOTE, isOwn: true, kept: true, ageMs: 20 * HOUR_MS },
  { text: 'Same moon tonight', kept: true, ageMs: 40 * DAY_MS },
];

function saveMood({ page }: Device, fields: Partial<MoodFields>) {
  return page.evaluate((values) => window.twoglow.runtime.partner.saveMood(values), fields);
}

test('a new pair without Premium', async ({ openPair }) => {
  const [mia] = await openPair({ path: '/partner' }, TOKYO);
  const { page } = mia;

  await expect(page.getByText('It’s quiet here')).toBeVisible();
  await captureScreen(mia, 'partner-empty');

  await page.getByRole('textbox', { name: 'Note' }).tap();
  await expect(getButton(page, 'I miss you')).toBeVisible();
  await captureScreen(mia, 'composer-suggestions');

  await page.getByRole('textbox', { name: 'Note' }).fill(`${LONGEST_NOTE}!`);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(mia, 'composer-too-long');

  await mia.updateDevSettings({ isOffline: true });
  await sendNote(page, 'Boarding now');
  await expect(getBubble(page, 'Boarding now. Sending')).toBeVisible();
  await mia.advanceClock(DAY_MS);
  await sendNote(page, 'Landed!');
  await expect(page.getByText('Offline – will send later')).toBeVisible();
  await captureScreen(mia, 'partner-offline');

  await getButton(page, 'Send a flower').tap();
  await expect(page.getByRole('radio', { name: 'Tulip, needs Premium' })).toBeVisible();
  await captureScreen(mia, 'flower-sheet-locked');
});

test('a busy day with Premium', async ({ openPair }) => {
  const [mia, ren] = await openPair({ path: '/partner', isPremium: true }, TOKYO);
  const { page } = mia;
  await seedExchanges(page, [...CONVERSATION, ...buildFlowers(6, 2 * DAY_MS)]);
  await saveMood(ren, { mood: 'tired', craving: 'noodles' });
  await saveMood(mia, { mood: 'loved' });

  await getButton(page, 'Mood. You: Loved. Ren: Tired').tap();
  await captureScreen(mia, 'mood-sheet');
  await getButton(page, 'Close').tap();

  await getButton(page, /^Craving/).tap();
  await captureScreen(mia, 'craving-sheet');

  await page.getByRole('radio', { name: 'Noodles' }).tap();
  await expect(getButton(page, 'Lovely')).toBeVisible();
  await captureScreen(mia, 'match');

  await getButton(page, 'Lovely').tap();
  await captureScreen(mia, 'partner');

  await getBubble(page, 'Nudge ×3').evaluate((bubble) => bubble.scrollIntoView());
  await captureScreen(mia, 'partner-feed');

  await getButton(page, 'Send a nudge').tap();
  await getButton(page, /^Daily heart/).tap();
  await expect(page.getByText('Full today')).toBeVisible();
  await captureScreen(mia, 'partner-full-heart');
});

test('the banner and heart rain over another tab', async ({ openPair }) => {
  const [mia, ren] = await openPair({ reducedMotion: true }, { ...TOKYO, isPremium: true });

  await ren.page.evaluate(() => window.twoglow.runtime.partner.sendHeartRain());

  await expect(mia.page.getByRole('img', { name: 'Heart rain' })).toBeVisible();
  await captureScreen(mia, 'heart-rain');
});

test('the vase', async ({ openPair }) => {
  const [mia] = await openPair({ path: '/vase' }, TOKYO);
  const { page } = mia;
  const flowers = buildFlowers(500, DAY_MS);
  await captureScreen(mia, 'vase-0');

  for (const [start, end] of [
    [0, 1],
    [1, 7],
    [7, 500],
  ]) {
    await seedExchanges(page, flowers.slice(start, end));
    await expect(page.getByText(`${end} flower`)).toBeVisible();
    await captureScreen(mia, `vase-${end}`);
  }

  await getButton(page, 'Lily: read its note').last().tap();
  await expect(page.getByRole('dialog', { name: 'Lily' })).toBeVisible();
  await captureScreen(mia, 'flower-note');
});

test('kept items', async ({ openPair }) => {
  const [mia] = await openPair({ path: '/kept' }, TOKYO);
  const { page } = mia;
  await captureScreen(mia, 'kept-empty');

  await seedExchanges(page, CONVERSATION);
  await expect(page.getByText('Same moon tonight')).toBeVisible();
  await captureScreen(mia, 'kept');

  await getButton(page, 'Remove from Kept').first().tap();
  await captureScreen(mia, 'kept-remove');

  await page.evaluate(() => window.twoglow.runtime.sync.pairing.leavePair());
  await mia.restartApp('/partner');
  await getButton(page, /^Our vase/).scrollIntoViewIfNeeded();
  await captureScreen(mia, 'partner-unpaired');
});
