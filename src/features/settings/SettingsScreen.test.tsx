import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';
import { selectCouple } from '../../store/selectors';

async function renderSettings() {
  const device = await startOnboardedRuntime();
  await renderApp(device.runtime, '/settings');
  return device;
}

it('shows a changed name', async () => {
  await renderSettings();

  await pressButton(/^Names/);
  await userEvent.paste(screen.getByLabelText('Partner’s name'), 'Bear');
  await pressButton('Save');

  expect(await screen.findByText('Mia & Bear')).toBeOnTheScreen();
});

it('reports a failed write of a switch', async () => {
  const { services } = await renderSettings();
  services.storage.isFull = true;

  await userEvent.press(screen.getByRole('switch', { name: /^Count today too/ }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

it('leaves a switch off after a failed write', async () => {
  const { services } = await renderSettings();
  services.storage.isFull = true;

  await userEvent.press(screen.getByRole('switch', { name: /^Count today too/ }));

  expect(screen.getByRole('switch', { name: /^Count today too/ })).not.toBeChecked();
});

it('applies a language without a restart', async () => {
  const { runtime } = await renderSettings();

  await pressButton(/^Language/);
  await userEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(runtime.locale.i18n.language).toBe('de');
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { store } = await renderSettings();

  await pressButton('Delete all local data');
  await pressButton('Cancel');

  expect(selectCouple(store)).not.toBeNull();
});

it('returns from the export screen to the confirmation', async () => {
  await renderSettings();
  await pressButton('Delete all local data');

  await pressButton('Export a copy first');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeOnTheScreen();
});

it('shows Onboarding after all data is deleted', async () => {
  await renderSettings();

  await pressButton('Delete all local data');
  await pressButton('Delete everything');

  expect(await screen.findByText('When did your story begin?')).toBeOnTheScreen();
});
