import { act, screen } from '@testing-library/react-native';
import { grantPremium } from '../../../test/fakes/premiumGrant';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';

const SAKURA_THEME_ID = 3;

async function renderRoute(url: string, { isPremium = false, themeId = 0 } = {}) {
  const { runtime, store } = await startOnboardedRuntime();
  await store.updateSettings({ themeId });
  if (isPremium) await grantPremium(store);
  return { store, view: await renderApp(runtime, url) };
}

it('opens the preview of a locked theme', async () => {
  await renderRoute('/themes');

  await pressButton('Midnight, needs Premium');

  expect(await screen.findByRole('heading', { name: 'Midnight' })).toBeOnTheScreen();
});

it('opens Premium from the preview of a locked theme', async () => {
  const { view } = await renderRoute(`/themes/${SAKURA_THEME_ID}`);

  await pressButton('Unlock with Premium');

  expect(view.getPathname()).toBe('/premium');
});

it('applies a theme with Premium', async () => {
  const { store } = await renderRoute(`/themes/${SAKURA_THEME_ID}`, { isPremium: true });

  await pressButton('Use this theme');

  expect(store.settings.getState().themeId).toBe(SAKURA_THEME_ID);
});

it('wraps from the first preview to the last', async () => {
  await renderRoute('/themes/0');

  await pressButton('Previous theme');

  expect(screen.getByRole('heading', { name: 'Silver Screen' })).toBeOnTheScreen();
});

it('redirects an unknown theme id to the grid', async () => {
  const { view } = await renderRoute('/themes/99');

  expect(view.getPathname()).toBe('/themes');
});

it('falls back to the default theme when Premium expires', async () => {
  const { store } = await renderRoute('/', { isPremium: true, themeId: SAKURA_THEME_ID });

  await act(() => grantPremium(store, { expiresAt: 0 }));

  expect(screen.getByTestId('scene-bench')).toBeOnTheScreen();
});

it('restores the selected theme when Premium returns', async () => {
  const { store } = await renderRoute('/', { themeId: SAKURA_THEME_ID });

  await act(() => grantPremium(store));

  expect(screen.getByTestId('scene-teahouse')).toBeOnTheScreen();
});
