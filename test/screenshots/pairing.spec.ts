import { DAY_MS } from '../../src/domain/durations';
import { expectHeading, getButton } from '../e2e/support/controls';
import { readInvitationCode, submitCode, UNKNOWN_CODE } from '../e2e/support/pairingScreens';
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
  await getButton(page, 'Create code').tap();
  await expectHeading(page, 'No code just yet');
  await captureScreen(device, 'invite-offline');

  await device.updateDevSettings({ isOffline: false });
  await page.route('**/createPair', async (route) => {
    await captureScreen(device, 'invite-creating');
    await route.continue();
  });
  await getButton(page, 'Try again').tap();
  await readInvitationCode(device);
  await captureScreen(device, 'invite-waiting');

  await getButton(page, 'Close').tap();
  await expectHeading(page, 'Almost together');
  await captureScreen(device, 'tab-waiting');

  await getButton(page, 'Show my code').tap();
  await device.advanceClock(DAY_MS);
  await expectHeading(page, 'This code has expired');
  await captureScreen(device, 'invite-expired');

  await device.advanceClock(-DAY_MS);
  await getButton(page, 'Cancel invite').tap();
  await captureScreen(device, 'invite-cancel');

  await getButton(page, 'Cancel invitation').tap();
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

  await getButton(device.page, 'Join').tap();
  await expect(device.page.getByText(/^Code not found/)).toBeVisible();
  await captureScreen(device, 'join-not-found');

  // The dev entry always has a backend.
  await device.page.evaluate(() => {
    window.twoglow.runtime.services.loadBackend = null;
  });
  await getButton(device.page, 'Close').tap();
  await getButton(device.page, 'I have a code from my partner').tap();
  await expectHeading(device.page, 'Pairing is unavailable');
  await captureScreen(device, 'unavailable');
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

  await getButton(ren.page, 'Use this date').tap();
  await expect(ren.page.getByRole('dialog', { name: 'You’re paired' })).toBeVisible();
  await captureScreen(ren, 'notice-paired');

  await getButton(mia.page, 'Say hello').tap();
  await mia.openLink(`twoglow://pair#${UNKNOWN_CODE}`);
  await expectHeading(mia.page, 'Already paired');
  await captureScreen(mia, 'already-paired');
  await getButton(mia.page, 'Back').tap();

  await getButton(ren.page, 'Continue').tap();
  await getButton(ren.page, 'Unpair').tap();
  await expect(ren.page.getByRole('dialog', { name: 'Unpair your phones?' })).toBeVisible();
  await captureScreen(ren, 'unpair');

  await getButton(ren.page, 'Unpair').tap();
  await expect(mia.page.getByRole('dialog', { name: 'Your partner unpaired' })).toBeVisible();
  await captureScreen(mia, 'notice-partner-unpaired');

  await getButton(mia.page, 'Continue').tap();
  await captureScreen(mia, 'tab-unpaired');

  await getButton(mia.page, 'Create code').tap();
  await expectHeading(mia.page, 'Who are you pairing with?');
  await captureScreen(mia, 'partner-question');

  await getButton(mia.page, /^Someone new/).tap();
  await captureScreen(mia, 'someone-new');
});

test('first sync', async ({ openDevice }) => {
  const mia = await openDevice({ ...REAL_TIME, data: 'story', path: '/invite' });
  const ren = await openDevice({ ...REAL_TIME, path: '/pair' });
  await ren.page.route('**/Listen/**', (route) => route.abort());

  await submitCode(ren, await readInvitationCode(mia));
  await expectHeading(ren.page, 'Bringing your story together');
  await captureScreen(ren, 'first-sync');

  await ren.updateDevSettings({ isOffline: true });
  await expect(ren.page.getByText('You’re offline')).toBeVisible();
  await captureScreen(ren, 'first-sync-offline');
});

test('first sync of a long story', async ({ openDevice }) => {
  const mia = await openDevice({ ...REAL_TIME, data: 'couple', recordCount: 120, path: '/invite' });
  const ren = await openDevice({ ...REAL_TIME, path: '/pair' });
  const code = await readInvitationCode(mia);
  await mia.page.waitForFunction(
    () => window.twoglow.runtime.store.records.countPendingRows() === 0,
  );
  // The request for the first page stays pending.
  await ren.page.route(/:runQuery/, () => undefined);

  await submitCode(ren, code);

  await expect(ren.page.getByText(/^0 of \d+/)).toBeVisible();
  await captureScreen(ren, 'first-sync-progress');
});

test('a restored device without its keychain', async ({ openPair }) => {
  const [mia] = await openPair({ path: '/story' }, { path: '/story' });
  await mia.page.evaluate(() => {
    const secretKeys = Object.keys(localStorage).filter((key) => key.startsWith('dev:secret:'));
    for (const key of secretKeys) localStorage.removeItem(key);
  });

  await mia.restartApp();

  await expect(mia.page.getByRole('dialog', { name: 'Please pair again' })).toBeVisible();
  await captureScreen(mia, 'notice-missing-key');
});
