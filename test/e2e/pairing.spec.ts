import { expect, test } from './support/fixtures';
import {
  expectHeading,
  leavePair,
  readInvitationCode,
  submitCode,
  tapButton,
  UNKNOWN_CODE,
} from './support/pairingScreens';

test('two devices pair by a typed code and agree on a start date', async ({ openDevice }) => {
  const mia = await openDevice({ data: 'couple', path: '/partner' });
  const ren = await openDevice({ data: 'couple', startDate: '2024-04-20', path: '/partner' });

  await tapButton(mia.page, 'Create code');
  await tapButton(ren.page, 'Enter code');
  await submitCode(ren, (await readInvitationCode(mia)).toLowerCase());
  await ren.page.getByRole('radio', { name: '20 April 2024' }).tap();
  await tapButton(ren.page, 'Use this date');

  await expectHeading(ren.page, 'You’re paired');
  await expect(mia.page.getByText('Together since 20 April 2024')).toBeVisible();
});

test('a link that cold-starts a fresh install brings the story', async ({ openDevice }) => {
  const mia = await openDevice({ data: 'story', path: '/invite' });
  const ren = await openDevice({ path: `/pair#${await readInvitationCode(mia)}` });

  await expectHeading(ren.page, 'You’re invited');
  await ren.page.getByRole('textbox', { name: 'Your name' }).fill('Ren');
  await tapButton(ren.page, 'Join');
  await expect(ren.page.getByText('Ren & Mia')).toBeVisible();
  await tapButton(ren.page, 'Say hello');
  await ren.page.getByRole('tab', { name: 'Our Story' }).tap();

  await expect(ren.page.getByRole('button', { name: /^First trip/ })).toBeVisible();
});

test('a link to the running app reports each failure', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/invite' });
  const alert = device.page.getByRole('alert');

  await device.openLink(`twoglow://pair#${await readInvitationCode(device)}`);
  await tapButton(device.page, 'Join');
  await expect(alert).toContainText('That’s your own code');

  await submitCode(device, UNKNOWN_CODE);
  await expect(alert).toContainText('Code not found');

  await device.updateDevSettings({ isOffline: true });
  await tapButton(device.page, 'Join');
  await expect(alert).toContainText('You’re offline');
});

test('unpairing offline notifies the partner later', async ({ openPair }) => {
  const [mia, ren] = await openPair({ data: 'story', path: '/settings' }, { path: '/story' });
  await mia.updateDevSettings({ isOffline: true });

  await tapButton(mia.page, 'Unpair');
  await mia.page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).tap();
  await expect(mia.page.getByText('Your phones are unpaired')).toBeVisible();
  await mia.updateDevSettings({ isOffline: false });

  await expect(ren.page.getByRole('dialog', { name: 'Your partner unpaired' })).toBeVisible();
  await tapButton(ren.page, 'Continue');
  await expect(ren.page.getByRole('button', { name: /^First trip/ })).toBeVisible();
});

test('"Someone new" receives nothing of the former story', async ({ openPair, openDevice }) => {
  const [mia] = await openPair({ data: 'story' });
  await leavePair(mia);
  const names = { ownName: 'Sam', partnerName: '' };
  const sam = await openDevice({ data: 'couple', names, path: '/invite' });

  await mia.openLink(`twoglow://pair#${await readInvitationCode(sam)}`);
  await tapButton(mia.page, /^Someone new/);
  await tapButton(mia.page, 'Delete and start again');
  await tapButton(mia.page, 'Join');
  await expect(sam.page.getByText('Sam & Mia')).toBeVisible();

  await tapButton(sam.page, 'Say hello');
  await sam.page.getByRole('tab', { name: 'Our Story' }).tap();
  await expectHeading(sam.page, 'Add your first moment');
});
