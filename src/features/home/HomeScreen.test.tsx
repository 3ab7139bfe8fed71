import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { buildMomentData, buildPlanData } from '../../../test/builders';
import { createPairedRuntimes } from '../../../test/devices/pairedRuntimes';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';
import { MINUTE_MS } from '../../domain/durations';
import { AppProviders } from '../startup/AppProviders';

const REUNION = buildPlanData({
  kind: 'reunion',
  title: 'Tokyo, at last',
  at: '2027-01-14T18:00:00+09:00',
  tz: 'Asia/Tokyo',
});

async function renderHome(now = '2027-01-09T12:00:00+01:00') {
  const device = await startOnboardedRuntime();
  device.services.clock.setNowMs(Date.parse(now));
  return { ...device, view: await renderApp(device.runtime) };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

it('does not render between minute ticks', async () => {
  const { runtime, store } = await startOnboardedRuntime();
  await store.createRecord('plan', REUNION);
  const onRender = jest.fn();
  renderRouter('./src/app', {
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        <AppProviders runtime={runtime}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await screen.findByTestId('floating-hearts');
  await act(() => jest.advanceTimersByTimeAsync(0));
  const initialRenderCount = onRender.mock.calls.length;

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS / 2));

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(onRender).toHaveBeenCalledTimes(initialRenderCount);
});

describe('counter', () => {
  it('advances at local midnight', async () => {
    const { services } = await renderHome('2027-01-09T23:59:00+01:00');

    await act(async () => services.clock.advanceTime(MINUTE_MS));

    expect(await findButton('983 days together, since 2 May 2024')).toBeOnTheScreen();
  });

  it('follows a change of time zone', async () => {
    const { services } = await renderHome('2027-01-09T20:00:00+01:00');

    await act(async () => services.clock.setTimeZone('Asia/Tokyo'));

    expect(await findButton(/^983 days together/)).toBeOnTheScreen();
  });

  it('starts in the stored unit', async () => {
    const { runtime, store } = await startOnboardedRuntime();
    await store.updateSettings({ counterUnit: 'breakdown' });

    await renderApp(runtime);

    expect(await findButton('2 years, 8 months, 7 days, 12 h 0 min')).toBeOnTheScreen();
  });

  it('stores the unit after a press', async () => {
    const { store } = await renderHome();

    await userEvent.press(await findButton(/days together/));

    expect(store.settings.getState().counterUnit).toBe('weeks');
  });

  it('announces the value in the next unit', async () => {
    await renderHome();

    await userEvent.press(await findButton(/days together/));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '140 weeks together, and 2 days',
    );
  });
});

describe('hearts', () => {
  it('are absent 8 days before a target', async () => {
    await renderHome('2027-01-19T12:00:00+01:00');

    await findButton('Milestone, Day 1,000, in 8 days');

    expect(screen.queryByTestId('floating-hearts')).not.toBeOnTheScreen();
  });

  it('appear 7 days before a target', async () => {
    await renderHome('2027-01-20T12:00:00+01:00');

    expect(await screen.findByTestId('floating-hearts')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  it('celebrate an anniversary on its day', async () => {
    await renderHome('2027-05-02T23:00:00+02:00');

    expect(await findButton('Happy anniversary! Leather, 3 years')).toBeOnTheScreen();
  });

  it('open the countdown of the next anniversary', async () => {
    const { view } = await renderHome();

    await userEvent.press(
      await findButton('Next anniversary, Leather, 3 years, 2 May, in 113 days'),
    );

    expect(view.getPathname()).toBe('/countdown/anniversary-3');
  });

  it('show a reunion with both local times', async () => {
    const { store } = await renderHome();

    await act(() => store.createRecord('plan', REUNION));

    expect(
      await findButton('Reunion, Tokyo, at last, in 5 days, Thu 10:00, 18:00 in Tokyo'),
    ).toBeOnTheScreen();
  });

  it('open a moment on its anniversary', async () => {
    const { store } = await renderHome();
    await act(() => store.createRecord('moment', buildMomentData({ date: '2026-01-09' })));

    await userEvent.press(await findButton('On this day, First trip, 1 year ago'));

    expect(await screen.findByDisplayValue('First trip')).toBeOnTheScreen();
  });
});

describe('partner tile', () => {
  it.each([
    ['Asia/Tokyo', 'Ren’s time, 20:00'],
    ['Europe/Paris', 'Send love, Nudge'],
  ])('for a partner in %s is "%s"', async (timeZone, expectedName) => {
    const { first } = await createPairedRuntimes(
      {},
      { services: { clock: createFakeClock({ timeZone }) } },
    );

    await renderApp(first.runtime);

    expect(await findButton(expectedName)).toBeOnTheScreen();
  });
});
