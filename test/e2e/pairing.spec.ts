import { expectHeading, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { leavePair, readInvitationCode, submitCode, UNKNOWN_CODE } from './support/pairingScreens';

test('two devices pair by a typed code and agree on a start date', async ({ openDevice }) => {
  const mia = await openDevice({ data: 'couple', path: '/partner' });
  const ren = await openDevice({ data: 'couple', startDate: '2024-04-20', path: '/partner' });

  await getButton(mia.page, 'Create code').tap();
  await getButton(ren.page, 'Enter code').tap();
  await submitCode(ren, (await readInvitationCode(mia)).toLowerCase());
  await ren.page.getByRole('radio', { name: '20 April 2024' }).tap();
  await getButton(ren.page, 'Use this date').tap();

  await expectHeading(ren.page, 'You’re paired');
  await expect(mia.page.getByText('Together since 20 April 2024')).toBeVisible();
});

test('a link that cold-starts a fresh install syncs the story', async ({ openDevice }) => {
  const mia = await openDevice({ data: 'story', path: '/invite' });
  const ren = await openDevice({ path: `/pair#${await readInvitationCode(mia)}` });

  await expectHeading(ren.page, 'You’re invited');
  await ren.page.getByRole('textbox', { name: 'Your name' }).fill('Ren');
  await getButton(ren.page, 'Join').tap();
  await expect(ren.page.getByText('Ren & Mia')).toBeVisible();
  await getButton(ren.page, 'Say hello').tap();
  await ren.page.getByRole('tab', { name: 'Our Story' }).tap();

  await expect(ren.page.getByRole('button', { name: /^First trip/ })).toBeVisible();
});

test('a link with the own code is refused by the running app', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/invite' });

  await device.openLink(`twoglow://pair#${await readInvitationCode(device)}`);
  await getButton(device.page, 'Join').tap();

  await expect(device.page.getByRole('alert')).toContainText('That’s your own code');
});

test('an unknown code is reported', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/pair' });

  await submitCode(device, UNKNOWN_CODE);

  await expect(device.page.getByRole('alert')).toContainText('Code not found');
});

test('joining offline is reported', async ({ openDevice }) => {
  const device = await openDevice({ data: 'couple', path: '/pair' });
  await device.updateDevSettings({ isOffline: true });

  await submitCode(device, UNKNOWN_CODE);

  await expect(device.page.getByRole('alert')).toContainText('You’re offline');
});

test('unpairing offline notifies the partner later', async ({ openPair }) => {
  const [mia, ren] = await openPair({ data: 'story', path: '/settings' }, { path: '/story' });
  await mia.updateDevSettings({ isOffline: true });

  await getButton(mia.page, 'Unpair').tap();
  await mia.page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).tap();
  await expect(mia.page.getByText('Your phones are unpaired')).toBeVisible();
  await mia.updateDevSettings({ isOffline: false });

  await expect(ren.page.getByRole('dialog', { name: 'Your partner unpaired' })).toBeVisible();
  await getButton(ren.page, 'Continue').tap();
  await expect(ren.page.getByRole('button', { name: /^First trip/ })).toBeVisible();
});

test('"Someone new" receives nothing of the former story', async ({ openPair, openDevice }) => {
  const [mia] = await openPair({ data: 'story' });
  await leavePair(mia);
  const names = { ownName: 'Sam', partnerName: '' };
  const sam = await openDevice({ data: 'couple', names, path: '/invite' });

  await mia.openLink(`twoglow://pair#${await readInvitationCode(sam)}`);
  await getButton(mia.page, /^Someone new/).tap();
  await getButton(mia.page, 'Delete and start again').tap();
  await getButton(mia.page, 'Join').tap();
  await expect(sam.page.getByText('Sam & Mia')).toBeVisible();

  await getButton(sam.page, 'Say hello').tap();
  await sam.page.getByRole('tab', { name: 'Our Story' }).tap();
  await expectHeading(sam.page, 'Add your first moment');
});
