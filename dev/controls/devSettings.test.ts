import { createDevSettings, DEFAULT_DEV_SETTINGS, DEV_SETTINGS_KEY } from './devSettings';

function createSynchronousStorage() {
  const items = new Map<string, string>();
  return { getItem: (key: string) => items.get(key) ?? null, setItem: items.set.bind(items) };
}

it('keeps a setting across a restart', () => {
  const storage = createSynchronousStorage();

  createDevSettings(storage).setState({ isOffline: true });

  expect(createDevSettings(storage).getState().isOffline).toBe(true);
});

it('uses the defaults when the stored settings are corrupt', () => {
  const storage = createSynchronousStorage();

  storage.setItem(DEV_SETTINGS_KEY, '{');

  expect(createDevSettings(storage).getState()).toEqual(DEFAULT_DEV_SETTINGS);
});
