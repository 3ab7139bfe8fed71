import { act, screen, userEvent } from '@testing-library/react-native';
import { waitUntilSynced } from './devices/pairedRuntimes';
import { pairMiaAndRen } from './devices/partnerDevices';
import { renderApp } from './renderApp';

/** Renders Mia's app at `url`. Ren's runtime runs beside it, without screens. */
export async function renderPairedApp(url: string, options?: Parameters<typeof pairMiaAndRen>[0]) {
  const pair = await pairMiaAndRen(options);
  await renderApp(pair.mia.runtime, url);
  return pair;
}

/** Runs `task`, then renders everything that it causes on both devices. */
export function actAndSync(task: () => unknown) {
  return act(async () => {
    await task();
    await waitUntilSynced();
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
