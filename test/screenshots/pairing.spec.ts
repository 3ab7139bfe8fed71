import { DAY_MS } from '../../src/domain/durations';
import {
  expectHeading,
  readInvitationCode,
  submitCode,
  tapButton,
  UNKNOWN_CODE,
} from '../e2e/support/pairingScreens';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

/** The server sets an invitation's expiry, so these devices keep the real time. */
const REAL_TIME = { startTime: undefined };

test('invitation', async ({ openDevice }) => {
  const device = await openDevice({ ...REAL_TIME, data: 'story', path: '/partner' });
  const { page } = device;
  await expectHeading(page, 'Better with two');
  await captureScreen(device, 'tab-solo');

  await device.updateDevSettings({ isOffline: true });
  await tapButton(page, 'Create code');
  await expectHeading(page, 'No code just yet');
  await captureScreen(device, 'invite-offline');

  await device.updateDevSettings({ isOffline: false });
  await page.route('**/createPair', async (route) => {
    await captureScreen(device, 'invite-creating');
    await route.continue();
  });
  await tapButton(page, 'Try again');
  await readInvitationCode(device);
  await captureScreen(device, 'invite-waiting');

  await tapButton(page, 'Close');
  await expectHeading(page, 'Almost together');
  await captureScreen(device, 'tab-waiting');

  await tapButton(page, 'Show my code');
  await device.advanceClock(DAY_MS);
  await expectHeading(page, 'This code has expired');
  await captureScreen(device, 'invite-expired');

  await device.advanceClock(-DAY_MS);
  await tapButton(page, 'Cancel invite');
  await captureScreen(device, 'invite-cancel');

  await tapButton(page, 'Cancel invitation');
  await expectHeading(page, 'Invitation cancelled');
  await captureScreen(device, 'invite-cancelled');
});

test('join', async ({ openDevice }) => {
  const device = await openDevice({ path: '/pair' });
  await expectHeading(device.page, 'Join your person');
  await captureScreen(device, 'join-empty');

  await device.openLink(`twoglow://pair#${UNKNOWN_CODE}`);
  await expectHeading(device.page, 'You’re invited');
  await captureScreen(device, 'join-link');

  await tapButton(device.page, 'Join');
  await expect(device.page.getByText(/^Code not found/)).toBeVisible();
  await captureScreen(device, 'join-not-found');
});

test('from pairing to pairing again', async ({ openDevice }) => {
  const mia = await openDevice({ ...REAL_TIME, data: 'story', path: '/invite' });
  const names = { ownName: 'Ren', partnerName: '' };
  const ren = await openDevice({
    ...REAL_TIME,
    data: 'couple',
    names,
    startDate: '2024-04-20',
    path: '/pair',
  });
  await submitCode(ren, await readInvitationCode(mia));
  await expectHeading(ren.page, 'Which day is yours?');
  await captureScreen(ren, 'start-date');
  await expect(mia.page.getByText('Mia & Ren')).toBeVisible();
  await captureScreen(mia, 'success');

  await ren.restartApp('/settings');
  await expect(ren.page.getByRole('dialog', { name: 'Which day is yours?' })).toBeVisible();
  await captureScreen(ren, 'start-date-sheet');

  await tapButton(ren.page, 'Use this date');
  await expect(ren.page.getByRole('dialog', { name: 'You’re paired' })).toBeVisible();
  await captureScreen(ren, 'notice-paired');

  await tapButton(mia.page, 'Say hello');
  await mia.openLink(`twoglow://pair#${UNKNOWN_CODE}`);
  await expectHeading(mia.page, 'Already paired');
  await captureScreen(mia, 'already-paired');
  await tapButton(mia.page, 'Back');

  await tapButton(ren.page, 'Continue');
  await tapButton(ren.page, 'Unpair');
  await expect(ren.page.getByRole('dialog', { name: 'Unpair your phones?' })).toBeVisible();
  await captureScreen(ren, 'unpair');

  await tapButton(ren.page, 'Unpair');
  await expect(mia.page.getByRole('dialog', { name: 'Your partner unpaired' })).toBeVisible();
  await captureScreen(mia, 'notice-partner-unpaired');

  await tapButton(mia.page, 'Continue');
  await captureScreen(mia, 'tab-unpaired');

  await tapButton(mia.page, 'Create code');
  await expectHeading(mia.page, 'Who are you pairing with?');
  await captureScreen(mia, 'partner-question');

  await tapButton(mia.page, /^Someone new/);
  await captureScreen(mia, 'someone-new');
});

test('first sync', async ({ openDevice }) => {
  const mia = await openDevice({ ...REAL_TIME, data: 'story', path: '/invite' });
  const ren = await openDevice({ ...REAL_TIME, path: '/pair' });
  await ren.page.route('**/Listen/**', (route) => route.abort());

  await submitCode(ren, await readInvitationCode(mia));
  await expectHeading(ren.page, 'Bringing your story together');
  await captureScreen(ren, 'first-sync');
});
