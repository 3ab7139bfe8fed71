import { act, screen, userEvent } from '@testing-library/react-native';
import { buildPlanData } from '../../../test/builders';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { grantPremium } from '../../../test/fakes/premiumGrant';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';

async function renderPartnerPlan({ isPremium }: { isPremium: boolean }) {
  const { runtime, store } = await startOnboardedRuntime();
  if (isPremium) await grantPremium(store);
  const planId = await store.createRecord('plan', buildPlanData());
  return { store, planId, view: await renderApp(runtime, `/countdown/${planId}`) };
}

it('opens from the reminder that launched the app', async () => {
  const notifications = createFakeNotifications('/countdown/anniversary-3');
  const { runtime } = await startOnboardedRuntime(createFakeServices({ notifications }));

  await renderApp(runtime);

  expect(await screen.findByRole('heading', { name: 'Leather' })).toBeOnTheScreen();
});

it('opens the system settings after notification permission is denied', async () => {
  const { runtime, services } = await startOnboardedRuntime();
  services.notifications.promptAnswer = 'denied';
  await renderApp(runtime, '/countdown/day-1000');
  await userEvent.press(screen.getByRole('switch', { name: 'Reminders' }));

  await pressButton('Turn on');

  expect(services.links.systemSettingsOpenCount).toBe(1);
});

it("has no sharing switch for the partner's plan", async () => {
  await renderPartnerPlan({ isPremium: true });

  expect(screen.getByRole('button', { name: 'Delete plan' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Share with Ren' })).not.toBeOnTheScreen();
});

it('opens Premium when a free user edits', async () => {
  const { view } = await renderPartnerPlan({ isPremium: false });

  await pressButton('Edit');

  expect(view.getPathname()).toBe('/premium');
});

it('saves the input as a private plan when the edited plan is removed', async () => {
  const { store, planId } = await renderPartnerPlan({ isPremium: true });
  await pressButton('Edit');
  await userEvent.paste(await screen.findByLabelText('Title'), 'Opera');
  await act(() => store.deleteRecord(planId));

  await pressButton('Keep as a private plan');

  expect(await screen.findByRole('heading', { name: 'Opera' })).toBeOnTheScreen();
  expect(store.records.listRecords('plan')).toMatchObject([{ data: { shared: false } }]);
});
