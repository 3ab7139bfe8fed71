import { countBackgroundActivity, countIdleActivity } from './support/activityCounts';
import { DESIGN_TIME, type DeviceOptions } from './support/deviceOptions';
import { expect, test } from './support/fixtures';

const DEVICE_OPTIONS: DeviceOptions = {
  data: 'full',
  reducedMotion: false,
  startTime: DESIGN_TIME,
};

test('Home commits no render between two minute ticks', async ({ openPair }) => {
  const [device] = await openPair(DEVICE_OPTIONS);
  const { clock } = device.page;
  await clock.install();

  const { commitCount } = await countIdleActivity(device, (durationMs) => clock.runFor(durationMs));

  expect(commitCount).toBe(0);
});

test('nothing runs in the background once Firestore has disconnected', async ({ openPair }) => {
  const [device] = await openPair(DEVICE_OPTIONS);
  const { clock } = device.page;
  await clock.install();

  const counts = await countBackgroundActivity(device, (durationMs) => clock.runFor(durationMs));

  expect(counts).toEqual({ commitCount: 0, timerCount: 0, requestCount: 0 });
});
