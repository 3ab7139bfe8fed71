import { buildPlanData } from '../../test/builders';
import { restartDevice, waitUntilSynced } from '../../test/devices/pairedRuntimes';
import {
  deliverNote,
  pairMiaAndRen,
  setForeground,
  setOnline,
} from '../../test/devices/partnerDevices';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { startOnboardedRuntime, startRuntime } from '../../test/startRuntime';
import { HOUR_MS } from '../domain/durations';
import { runBackgroundRefresh } from './backgroundRefresh';

async function pairWithRenInBackground() {
  const pair = await pairMiaAndRen({ isPremium: true });
  await setForeground(pair.ren, false);
  return { ...pair, notifications: pair.ren.services.notifications };
}

describe('the registration', () => {
  it('is absent before onboarding', async () => {
    const { services } = await startRuntime();

    expect(services.backgroundScheduler.isRegistered).toBe(false);
  });

  it('is present without a pair', async () => {
    const { services } = await startOnboardedRuntime();

    expect(services.backgroundScheduler.isRegistered).toBe(true);
  });

  it('is removed when all data is deleted', async () => {
    const { runtime, services } = await startOnboardedRuntime();

    await runtime.deleteAllData();

    expect(services.backgroundScheduler.isRegistered).toBe(false);
  });
});

describe('runBackgroundRefresh', () => {
  it('does not load the backend without a pair', async () => {
    const loadBackend = jest.fn();
    const { runtime } = await startOnboardedRuntime(createFakeServices({ loadBackend }));

    await runBackgroundRefresh(runtime);

    expect(loadBackend).not.toHaveBeenCalled();
  });

  it('notifies of the sender and the kind, without the text', async () => {
    const { mia, ren, notifications } = await pairWithRenInBackground();
    await deliverNote(mia);

    await runBackgroundRefresh(ren.runtime);

    expect(notifications.presented).toEqual([
      { id: 'activity-note', title: 'Mia', body: 'Sent you a note', path: '/partner' },
    ]);
  });

  it('links a notification to its flower', async () => {
    const { mia, ren, notifications } = await pairWithRenInBackground();
    await mia.runtime.partner.sendFlower({ type: 'rose', note: '' });
    await waitUntilSynced(mia);

    await runBackgroundRefresh(ren.runtime);

    const [flower] = ren.runtime.store.records.listRecords('flower');
    expect(notifications.presented).toMatchObject([{ path: `/vase?flowerId=${flower.id}` }]);
  });

  it('presents one notification for thirty stored taps', async () => {
    const { mia, ren, notifications } = await pairWithRenInBackground();
    await Promise.all(Array.from({ length: 30 }, () => deliverNote(mia, '')));

    await runBackgroundRefresh(ren.runtime);

    expect(notifications.presented).toMatchObject([{ body: 'Is thinking of you ×30' }]);
  });

  it('presents one notification for thirty taps that arrive one by one while connected', async () => {
    const { mia, ren, notifications } = await pairWithRenInBackground();

    await ren.runtime.sync.syncOnce(async () => {
      for (let tapCount = 0; tapCount < 30; tapCount += 1) await deliverNote(mia, '');
    });

    expect(notifications.presented).toHaveLength(1);
  });

  it('does not notify again in a later run of a new process', async () => {
    const { mia, ren, notifications, advanceTime } = await pairWithRenInBackground();
    await deliverNote(mia);
    await runBackgroundRefresh(ren.runtime);
    await advanceTime(HOUR_MS);
    await restartDevice(ren);

    await runBackgroundRefresh(ren.runtime);

    expect(notifications.presented).toHaveLength(1);
  });

  it('leaves no banner for the return to the foreground', async () => {
    const { mia, ren } = await pairWithRenInBackground();
    await deliverNote(mia);
    await runBackgroundRefresh(ren.runtime);

    await setForeground(ren, true);

    expect(ren.runtime.notifier.banner.getState()).toBeNull();
  });

  it('defers heart rain until the app is next opened', async () => {
    const { mia, ren } = await pairWithRenInBackground();
    await mia.runtime.partner.sendHeartRain();
    await waitUntilSynced(mia);
    await runBackgroundRefresh(ren.runtime);
    await restartDevice(ren);

    await setForeground(ren, true);

    expect(ren.runtime.notifier.celebrations.getState()).toEqual({ kind: 'heartRain' });
  });

  it('schedules the reminders of a plan that it downloads', async () => {
    const { mia, ren, notifications } = await pairWithRenInBackground();
    await ren.runtime.reminders.enableReminders();
    const planId = await mia.runtime.store.createRecord('plan', buildPlanData());
    await waitUntilSynced(mia);

    await runBackgroundRefresh(ren.runtime);

    const scheduled = await notifications.listScheduledNotifications();
    expect(scheduled.map(({ path }) => path)).toContain(`/countdown/${planId}`);
  });

  it.each([true, false])('resolves to %s when isOnline has that value', async (isOnline) => {
    const { ren } = await pairWithRenInBackground();
    await setOnline(ren, isOnline);

    expect(await runBackgroundRefresh(ren.runtime)).toBe(isOnline);
  });
});
