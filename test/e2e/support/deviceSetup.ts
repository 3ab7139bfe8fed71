import { expect } from '@playwright/test';
import { COUPLE_RECORD_ID } from '../../../src/domain/records';
import type { Device } from './device';

export async function purchasePremium({ page }: Device): Promise<void> {
  await page.evaluate(() => window.twoglow.controls.purchasePremium());
  await page.waitForFunction(() => window.twoglow.runtime.store.premium.getState().own);
}

export function readStartDate({ page }: Device): Promise<string | undefined> {
  return page.evaluate(
    (id) => window.twoglow.runtime.store.records.getRecord('couple', id)?.data.startDate,
    COUPLE_RECORD_ID,
  );
}

/** Waits for the partner's profile, then does what a user does with the "paired" notice. */
async function completePairing({ page }: Device): Promise<void> {
  await page.waitForFunction(() => {
    const { store, sync } = window.twoglow.runtime;
    const { status, partnerDeviceId, membership } = store.pairing.getState();
    const isSettled =
      !membership?.isStartDateUndecided && !sync.status.getState().hasPendingChanges;
    return status === 'paired' && partnerDeviceId !== null && isSettled;
  });
  await page.evaluate(async () => {
    const { sync, reminders } = window.twoglow.runtime;
    await sync.pairing.dismissNotice();
    await reminders.requestPermissionOnce();
  });
}

/** Pairs through the runtime. The devices must not have different start dates. */
export async function pairDevices(creator: Device, joiner: Device): Promise<void> {
  const invitation = await creator.page.evaluate(async () => {
    const { pairing } = window.twoglow.runtime.sync;
    return { result: await pairing.createInvitation(), code: await pairing.getInvitationCode() };
  });
  expect(invitation.result).toEqual({ ok: true });

  const joinResult = await joiner.page.evaluate(
    (code) => window.twoglow.runtime.sync.pairing.joinPair(code),
    invitation.code!,
  );
  expect(joinResult).toEqual({ ok: true });

  await Promise.all([creator, joiner].map(completePairing));
}
