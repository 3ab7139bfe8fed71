import { buildMomentData, buildPlanData } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createFakeWidgets } from '../../../test/fakes/fakeWidgets';
import { grantPremium } from '../../../test/fakes/premiumGrant';
import { startOnboardedRuntime } from '../../../test/startRuntime';
import { DAY_MS } from '../../domain/durations';
import { WIDGET_DEBOUNCE_MS } from './widgetUpdater';

function waitForDebounce() {
  return jest.advanceTimersByTimeAsync(2 * WIDGET_DEBOUNCE_MS);
}

async function startDevice(widgets = createFakeWidgets()) {
  const { runtime, services, store } = await startOnboardedRuntime(createFakeServices({ widgets }));
  await grantPremium(store);
  await waitForDebounce();
  const getSnapshot = () => widgets.timelines.at(-1)![0]!.snapshot;
  return { ...services, runtime, store, getSnapshot };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('widget updates', () => {
  it('follow an edit', async () => {
    const { store, getSnapshot } = await startDevice();

    await store.createRecord('plan', buildPlanData());
    await waitForDebounce();

    expect(getSnapshot().NextPlanWidget.content).toMatchObject({ title: 'Concert night' });
  });

  it('follow a change of theme', async () => {
    const { store, getSnapshot } = await startDevice();

    await store.updateSettings({ themeId: 3 });
    await waitForDebounce();

    expect(getSnapshot().SmartWidget.themeId).toBe(3);
  });

  it('follow a change of language', async () => {
    const { store, getSnapshot } = await startDevice();

    await store.updateSettings({ language: 'de' });
    await waitForDebounce();

    expect(getSnapshot().BoardWidget.content.accessibilityLabel).toContain('1.000');
  });

  it('follow a change of time zone', async () => {
    const { clock, getSnapshot } = await startDevice();

    clock.setTimeZone('Pacific/Kiritimati');
    await waitForDebounce();

    expect(getSnapshot().SmartWidget.content).toMatchObject({ daysTogether: { value: '983' } });
  });

  it('follow a change of entitlement', async () => {
    const { store, getSnapshot } = await startDevice();

    await store.premium.resetValue();
    await waitForDebounce();

    expect(getSnapshot().BoardWidget.content).toMatchObject({ messageId: 'locked' });
  });

  it('start only after a save has resolved', async () => {
    const { store, widgets } = await startDevice();

    await store.createRecord('plan', buildPlanData());
    await jest.advanceTimersByTimeAsync(0);

    expect(widgets.timelines).toHaveLength(1);
  });

  it('skip the debounce when the app enters the background', async () => {
    const { store, lifecycle, widgets } = await startDevice();
    await store.createRecord('plan', buildPlanData());

    lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(widgets.timelines).toHaveLength(2);
  });

  it('ignore a record that no widget shows', async () => {
    const { store, widgets } = await startDevice();

    await store.createRecord('moment', buildMomentData());
    await waitForDebounce();

    expect(widgets.timelines).toHaveLength(1);
  });

  it('have one entry for each day that the platform needs, and a final one', async () => {
    const { widgets } = await startDevice(createFakeWidgets({ timelineDayCount: 10 }));

    expect(widgets.timelines[0]).toHaveLength(11);
  });
});

describe('refreshWidgets', () => {
  it('reads the clock, which does not tick in the background', async () => {
    const { runtime, clock, getSnapshot } = await startDevice();
    const tomorrowMs = clock.getNowMs() + DAY_MS;
    clock.getNowMs = () => tomorrowMs;

    await runtime.widgets.refreshWidgets();

    expect(getSnapshot().SmartWidget.content).toMatchObject({ daysTogether: { value: '983' } });
  });

  it('retries an update that failed', async () => {
    const { runtime, store, widgets, getSnapshot } = await startDevice();
    jest.spyOn(widgets, 'updateWidgets').mockRejectedValueOnce(new Error('Native failure'));
    await store.updateSettings({ themeId: 3 });
    await runtime.widgets.refreshWidgets();

    await runtime.widgets.refreshWidgets();

    expect(getSnapshot().SmartWidget.themeId).toBe(3);
  });
});

describe('deleteAllData', () => {
  it('clears the widgets before it resolves', async () => {
    const { runtime, getSnapshot } = await startDevice();

    await runtime.deleteAllData();

    expect(getSnapshot().SmartWidget.content).toMatchObject({ messageId: 'notSetUp' });
  });
});
