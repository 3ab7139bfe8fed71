import { buildPlanData } from '../../../test/builders';
import { createPairedRuntimes, waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import { startOnboardedRuntime, startRuntime } from '../../../test/startRuntime';
import { SECOND_MS } from '../../domain/durations';
import type { Services } from '../../services/Services';
import { createPlan, updatePlan } from '../../store/planActions';

const PLAN_DATA = buildPlanData({ at: '2027-01-29T18:00:00+01:00' });

beforeEach(() => {
  jest.useFakeTimers();
});

function runDebouncedRefresh() {
  return jest.advanceTimersByTimeAsync(SECOND_MS);
}

async function listPlanReminders({ notifications }: Services, planId: string) {
  await runDebouncedRefresh();
  const scheduled = await notifications.listScheduledNotifications();
  return scheduled.filter(({ path }) => path === `/countdown/${planId}`);
}

async function startWithReminders(data = PLAN_DATA) {
  const device = await startOnboardedRuntime();
  await device.runtime.reminders.enableReminders();
  const planId = await createPlan(device.store, data, 0);
  await runDebouncedRefresh();
  device.services.notifications.changedIds = [];
  return { ...device, planId };
}

describe('schedule', () => {
  it('names a shared plan 14 days before and on the day', async () => {
    const { services, planId } = await startWithReminders();

    expect(await listPlanReminders(services, planId)).toMatchObject([
      { title: '🎻 Concert night', fireAt: Date.parse('2027-01-15T09:00+01:00') },
      { title: '🎻 Concert night', fireAt: Date.parse('2027-01-29T09:00+01:00') },
    ]);
  });

  it('omits the title and emoji of a private plan', async () => {
    const { services, planId } = await startWithReminders({ ...PLAN_DATA, shared: false });

    const reminders = await listPlanReminders(services, planId);

    expect(reminders).toHaveLength(2);
    expect(JSON.stringify(reminders)).not.toMatch(/Concert|🎻/u);
  });

  it('reschedules only the reminders of an edited plan', async () => {
    const { store, services, planId } = await startWithReminders();

    await updatePlan(store, planId, { at: '2027-02-05T18:00:00+01:00' });
    await runDebouncedRefresh();

    expect(services.notifications.changedIds).toEqual([`${planId}:twoWeeks`, `${planId}:morning`]);
  });

  it('reschedules each reminder once after a restart, which may follow a force stop', async () => {
    const { runtime, services } = await startWithReminders();
    const scheduled = await services.notifications.listScheduledNotifications();
    runtime.stopRuntime();

    await startRuntime(services);
    await runDebouncedRefresh();

    expect(services.notifications.changedIds).toEqual(scheduled.map(({ id }) => id));
  });

  it('follows a date that the partner changed', async () => {
    const { first, second } = await createPairedRuntimes();
    await first.runtime.reminders.enableReminders();
    const planId = await createPlan(first.runtime.store, PLAN_DATA, 0);
    await runDebouncedRefresh();

    await updatePlan(second.runtime.store, planId, { at: '2027-01-12T18:00:00+01:00' });
    await waitUntilSynced(first, second);

    expect(await listPlanReminders(first.services, planId)).toMatchObject([
      { fireAt: Date.parse('2027-01-12T09:00+01:00') },
    ]);
  });

  it('follows a change of time zone', async () => {
    const { services, planId } = await startWithReminders();

    services.clock.setTimeZone('America/New_York');

    const [reminder] = await listPlanReminders(services, planId);
    expect(reminder?.fireAt).toBe(Date.parse('2027-01-15T09:00-05:00'));
  });

  it('follows a change of locale', async () => {
    const { services, planId } = await startWithReminders();
    services.lifecycle.setForeground(false);

    services.localization.setPreferences({ languageTags: ['en-US'] });
    services.lifecycle.setForeground(true);

    const [reminder] = await listPlanReminders(services, planId);
    expect(reminder?.body).toContain('January 29');
  });

  it('keeps a reminder that the system is late to deliver', async () => {
    const { services, planId } = await startWithReminders();

    services.clock.setNowMs(Date.parse('2027-01-29T09:10+01:00'));

    expect(await listPlanReminders(services, planId)).toMatchObject([{ id: `${planId}:morning` }]);
  });

  it('cancels the reminders of a deleted plan', async () => {
    const { store, services, planId } = await startWithReminders();

    await store.deleteRecord(planId);

    expect(await listPlanReminders(services, planId)).toEqual([]);
  });

  it('cancels everything when reminders are turned off', async () => {
    const { store, services } = await startWithReminders();

    await store.updateSettings({ areRemindersEnabled: false });
    await runDebouncedRefresh();

    expect(await services.notifications.listScheduledNotifications()).toEqual([]);
  });

  it('cancels everything before deleteAllData resolves', async () => {
    const { runtime, services } = await startWithReminders();

    await runtime.deleteAllData();

    expect(await services.notifications.listScheduledNotifications()).toEqual([]);
  });

  it('recovers from a failed refresh on the next foreground', async () => {
    const { store, services } = await startWithReminders();
    services.lifecycle.setForeground(false);
    await runDebouncedRefresh();
    jest.spyOn(services.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error());
    const planId = await createPlan(store, PLAN_DATA, 0);
    await runDebouncedRefresh();

    services.lifecycle.setForeground(true);

    expect(await listPlanReminders(services, planId)).toHaveLength(2);
  });
});

describe('permission', () => {
  it('is not requested at launch', async () => {
    const { services } = await startOnboardedRuntime();

    await runDebouncedRefresh();

    expect(services.notifications.requestCount).toBe(0);
  });

  it('is requested once, even after a refusal', async () => {
    const { runtime, services } = await startOnboardedRuntime();
    services.notifications.promptAnswer = 'denied';

    await runtime.reminders.requestPermissionOnce();
    await runtime.reminders.requestPermissionOnce();

    expect(services.notifications.requestCount).toBe(1);
  });

  it('starts the reminders after a grant in the system settings', async () => {
    const { runtime, store, services } = await startOnboardedRuntime();
    services.notifications.promptAnswer = 'denied';
    await runtime.reminders.enableReminders();
    const planId = await createPlan(store, PLAN_DATA, 0);
    services.lifecycle.setForeground(false);
    await runDebouncedRefresh();

    services.notifications.permission = 'granted';
    services.lifecycle.setForeground(true);

    expect(await listPlanReminders(services, planId)).toHaveLength(2);
  });
});
