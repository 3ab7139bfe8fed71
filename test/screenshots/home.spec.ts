import { DAY_MS } from '../../src/domain/durations';
import type { DeviceOptions } from '../e2e/support/deviceOptions';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const SOLO_STATES: Record<string, { options: DeviceOptions; expectedText: string }> = {
  'first-day': {
    options: { data: 'couple', startDate: '2027-01-09', names: { ownName: '', partnerName: '' } },
    expectedText: 'Start your story',
  },
  'milestone-today': {
    options: { data: 'couple', startDate: '2025-12-05' },
    expectedText: 'Here’s to you two!',
  },
  'anniversary-today': {
    options: { data: 'couple', startDate: '2022-01-09' },
    expectedText: 'Happy anniversary!',
  },
  'five-digits': { options: { data: 'story', startDate: '1971-06-12' }, expectedText: '56 years' },
  'reduced-motion': {
    options: { data: 'full', reducedMotion: true },
    expectedText: 'Tokyo, at last',
  },
};

for (const [name, { options, expectedText }] of Object.entries(SOLO_STATES)) {
  test(name, async ({ openDevice }) => {
    const device = await openDevice(options);

    await expect(device.page.getByText(expectedText)).toBeVisible();
    await captureScreen(device, name);
  });
}

test('counter units', async ({ openDevice }) => {
  const device = await openDevice({ data: 'story' });
  const counter = device.page.getByTestId('counter');
  await expect(device.page.getByText('Latest moment')).toBeVisible();

  for (const unit of ['days', 'weeks', 'months', 'breakdown']) {
    await captureScreen(device, `unit-${unit}`);
    await counter.tap();
  }
});

test('partner in another time zone', async ({ openPair }) => {
  const [device] = await openPair(
    { data: 'full' },
    { timeZone: 'Asia/Tokyo', reducedMotion: true },
  );

  await expect(device.page.getByText('Ren’s time')).toBeVisible();
  await captureScreen(device, 'paired-remote');
});

test('partner in the same time zone, scrolled to the end', async ({ openPair }) => {
  const [device] = await openPair({ data: 'full' }, { reducedMotion: true });

  await device.page.getByText('Latest moment').evaluate((label) => label.scrollIntoView());

  await expect(device.page.getByText('Send love')).toBeVisible();
  await captureScreen(device, 'paired-scrolled');
});

test('reunion today', async ({ openDevice }) => {
  const device = await openDevice({ data: 'full' });

  await device.advanceClock(5 * DAY_MS);

  await expect(device.page.getByText('Together again!')).toBeVisible();
  await captureScreen(device, 'reunion-today');
});
