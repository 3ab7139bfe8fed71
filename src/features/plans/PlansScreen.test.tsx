import { act, screen, userEvent } from '@testing-library/react-native';
import { buildPlanData } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { grantPremium } from '../../../test/fakes/premiumGrant';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';
import { MINUTE_MS } from '../../domain/durations';

async function renderPlans({
  isPremium = true,
  planFields = null as object | null,
  services = createFakeServices(),
} = {}) {
  const device = await startOnboardedRuntime(services);
  if (isPremium) await grantPremium(device.store);
  if (planFields) await device.store.createRecord('plan', buildPlanData(planFields));
  return { ...device, view: await renderApp(device.runtime, '/plans') };
}

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function fillForm(title: string) {
  await pressButton('Add a plan');
  await userEvent.paste(await screen.findByLabelText('Title'), title);
}

it('opens Premium from the locked tab', async () => {
  const { view } = await renderPlans({ isPremium: false });

  await pressButton('Unlock with Premium');

  expect(view.getPathname()).toBe('/premium');
});

it('opens Premium when a free user with plans adds another', async () => {
  const { view } = await renderPlans({ isPremium: false, planFields: {} });

  await pressButton('Add a plan');

  expect(view.getPathname()).toBe('/premium');
});

it('counts down each minute', async () => {
  const { services } = await renderPlans({ planFields: { at: '2027-01-09T12:45:00+01:00' } });

  await act(async () => services.clock.advanceTime(MINUTE_MS));

  expect(screen.getByText('44')).toBeOnTheScreen();
});

it('adds a past plan to Our Story', async () => {
  const { store } = await renderPlans({ planFields: { at: '2026-12-24T19:00:00+01:00' } });
  await pressButton('Past plans (1)');
  await pressButton('Add to Our Story');

  await pressButton('Add to Our Story');

  expect(await screen.findByText('In Our Story')).toBeOnTheScreen();
  expect(store.records.listRecords('moment')).toMatchObject([
    { data: { title: 'Concert night', date: '2026-12-24', emoji: '🎻' } },
  ]);
});

describe('form', () => {
  it('keeps the text of a field that fails validation', async () => {
    const title = 'a'.repeat(61);
    await renderPlans();
    await fillForm(title);

    await pressButton('Start the countdown');

    expect(await screen.findByText('Title can have up to 60 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });

  it('keeps its text after a failed save', async () => {
    const { services } = await renderPlans();
    await fillForm('Picnic');
    services.storage.isFull = true;

    await pressButton('Start the countdown');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
  });

  it('saves 12:01 AM of the 12-hour picker as 00:01', async () => {
    const services = createFakeServices();
    services.localization.setPreferences({ uses24HourClock: false });
    const { store } = await renderPlans({ services });
    await fillForm('Picnic');
    await pressButton(/^Time/);
    await selectOption('AM');
    await selectOption('12');
    await pressButton('One minute later');
    await pressButton('Done');

    await pressButton('Start the countdown');

    expect(store.records.listRecords('plan')[0]?.data.at).toBe('2027-01-16T00:01:00+01:00');
  });
});
