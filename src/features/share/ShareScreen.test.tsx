import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildMomentData } from '../../../test/builders';
import { grantPremium } from '../../../test/fakes/premiumGrant';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';
import type { ExportEvent } from '../../runtime/share/exportJob';

// Replaces only the native view. Expo's bridge above it is real.
jest.mock('@expo/dom-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { WebView: (props: object) => <View {...props} ref={undefined} /> };
});

// Outside a release, Expo derives the WebView's URL from the development server's.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost:8081/' }),
}));

async function renderShare(url = '/share') {
  const device = await startOnboardedRuntime();
  return { ...device, view: await renderApp(device.runtime, url) };
}

async function sendExportEvent(event: ExportEvent) {
  const webView = await screen.findByTestId('card-web-view', { includeHiddenElements: true });
  const message = {
    type: '$$native_action',
    data: { actionId: 'onExportEvent', args: [1, event] },
  };
  await act(async () =>
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } }),
  );
}

it('previews the moment of the link', async () => {
  const { runtime, store } = await startOnboardedRuntime();
  const momentId = await store.createRecord('moment', buildMomentData());

  await renderApp(runtime, `/share?id=${momentId}`);

  expect(screen.getByLabelText(/^Preview: Mia & Ren, Day 100, First trip/)).toBeOnTheScreen();
});

it('selects days together for an unknown id', async () => {
  await renderShare('/share?id=unknown');

  expect(screen.getByRole('radio', { name: 'Days together' })).toBeChecked();
});

it('omits the names when their switch is off', async () => {
  await renderShare();

  await userEvent.press(screen.getByRole('switch', { name: 'Names' }));

  expect(screen.getByLabelText(/^Preview: 982 days together/)).toBeOnTheScreen();
});

it('shares the image that the WebView returns', async () => {
  const { services } = await renderShare();
  await pressButton('Share image');

  await sendExportEvent({ type: 'success', base64: 'AAH/' });

  expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
});

it('reports an image that failed', async () => {
  await renderShare();
  await pressButton('Share image');

  await sendExportEvent({ type: 'failure', reason: 'failed', message: 'No 2D context' });

  expect(screen.getByText(/^Couldn’t make the image/)).toBeOnTheScreen();
});

it('opens Premium when a free user asks for the video', async () => {
  const { view } = await renderShare();

  await pressButton('10 s video, with Premium');

  expect(view.getPathname()).toBe('/premium');
});

it('switches to the story format for the video', async () => {
  const { store } = await renderShare();
  await act(() => grantPremium(store));
  await userEvent.press(screen.getByRole('radio', { name: 'Square' }));

  await pressButton('10 s video');

  expect(screen.getByRole('radio', { name: 'Story' })).toBeChecked();
});
