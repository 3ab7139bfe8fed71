import type { Page } from '@playwright/test';
import { EMULATOR_PORTS } from '../../dev/emulatorSettings';
import { SECOND_MS } from '../../src/domain/durations';
import { FINAL_UPDATED_AT } from '../../src/domain/records';
import { closeAdminDatabases } from '../emulator/adminDatabase';
import { pickDate } from './support/calendar';
import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';
import {
  getPlanCard,
  openPlanForm,
  searchTimeZones,
  seedPlan,
  submitSheet,
} from './support/planScreens';
import { readServerRecords } from './support/serverRecords';

const PLANS_TAB = { data: 'couple', path: '/plans', startTime: DESIGN_TIME } as const;
const PREMIUM_PLANS_TAB = { ...PLANS_TAB, isPremium: true };
const FINAL_TOMBSTONE = { data: null, updatedAt: FINAL_UPDATED_AT };

test.afterAll(closeAdminDatabases);

async function switchSharing(page: Page, confirmLabel: 'Make private' | 'Share it') {
  await page.getByRole('switch', { name: 'Share with Ren' }).tap();
  await submitSheet(page, confirmLabel);
}

async function renamePlan(page: Page, title: string, newTitle: string) {
  await getPlanCard(page, title).tap();
  await page.getByRole('button', { name: 'Edit' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await submitSheet(page, 'Save');
}

test('acceptance 05: a shared plan appears on the other device within 2 s', async ({
  openPair,
}) => {
  const [mia, ren] = await openPair(PREMIUM_PLANS_TAB, PLANS_TAB);
  await openPlanForm(mia.page, 'Picnic');

  await mia.page.getByRole('button', { name: 'Start the countdown' }).tap();

  await expect(getPlanCard(ren.page, 'Picnic')).toBeVisible({ timeout: 2 * SECOND_MS });
});

test('acceptance 06: a plan made private leaves only a tombstone', async ({ openPair }) => {
  const [mia, ren] = await openPair(PLANS_TAB, PLANS_TAB);
  await seedPlan(mia.page, { title: 'Picnic' });
  await expect(getPlanCard(ren.page, 'Picnic')).toBeVisible();
  await getPlanCard(mia.page, 'Picnic').tap();

  await switchSharing(mia.page, 'Make private');

  await expect(getPlanCard(ren.page, 'Picnic')).toBeHidden();
  await expect(mia.page.getByRole('heading', { name: 'Picnic' })).toBeVisible();
  await expect
    .poll(() => readServerRecords(mia, 'plan'))
    .toMatchObject([FINAL_TOMBSTONE, FINAL_TOMBSTONE]);
});

test("acceptance 06: the partner's later offline edit does not publish it again", async ({
  openPair,
}) => {
  const [mia, ren] = await openPair(PLANS_TAB, PREMIUM_PLANS_TAB);
  await seedPlan(mia.page, { title: 'Picnic' });
  await renamePlan(ren.page, 'Picnic', 'Long picnic');
  await ren.page.getByRole('button', { name: 'Back' }).tap();
  await getPlanCard(mia.page, 'Long picnic').tap();
  await ren.updateDevSettings({ isOffline: true });
  await switchSharing(mia.page, 'Make private');
  await renamePlan(ren.page, 'Long picnic', 'Offline picnic');

  await ren.updateDevSettings({ isOffline: false });

  await expect(ren.page.getByText('This date isn’t here any more')).toBeVisible();
  await expect
    .poll(() => readServerRecords(mia, 'plan'))
    .toMatchObject([FINAL_TOMBSTONE, FINAL_TOMBSTONE]);
  await expect(mia.page.getByRole('heading', { name: 'Long picnic' })).toBeVisible();
});

test('acceptance 06: a plan that was never shared causes no request', async ({ openPair }) => {
  const [mia] = await openPair(PREMIUM_PLANS_TAB, PLANS_TAB);
  const { page } = mia;
  const writeRequests: string[] = [];
  page.on('request', (request) => {
    // Firestore's open streams also poll, but a poll names no document.
    const hasDocument = request.postData()?.includes('records');
    const isFunctionCall = new URL(request.url()).port === String(EMULATOR_PORTS.functions);
    if (hasDocument || isFunctionCall) writeRequests.push(request.url());
  });

  await openPlanForm(page, 'Surprise');
  await page.getByRole('switch', { name: 'Share with Ren' }).tap();
  await submitSheet(page, 'Start the countdown');
  await renamePlan(page, 'Surprise', 'Big surprise');
  await page.getByRole('button', { name: 'Delete plan' }).tap();
  await submitSheet(page, 'Delete');

  // Uploads are ordered, so any request for the private plan precedes the one for this shared plan.
  await seedPlan(page);
  await expect.poll(() => readServerRecords(mia, 'plan')).toHaveLength(1);
  expect(writeRequests).toHaveLength(1);
});

for (const { date, berlinTime } of [
  { date: '2027-01-14', berlinTime: 'Thu 10:00' },
  { date: '2027-07-14', berlinTime: 'Wed 11:00' },
]) {
  test(`acceptance 09: 18:00 in Tokyo on ${date} is ${berlinTime} in Berlin`, async ({
    openDevice,
  }) => {
    const { page } = await openDevice(PREMIUM_PLANS_TAB);
    await openPlanForm(page, 'Together again', 'Reunion');
    await page.getByRole('button', { name: /^Date/ }).tap();
    await pickDate(page, date);
    await searchTimeZones(page, 'tokyo');
    await page.getByRole('radio', { name: 'Tokyo' }).tap();

    await submitSheet(page, 'Start the countdown');

    const card = getPlanCard(page, 'Together again');
    await expect(card).toContainText(`${berlinTime} your time`, { useInnerText: true });
    await expect(card).toContainText('18:00 in Tokyo', { useInnerText: true });
  });
}
