import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildPlanData } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createFakeWidgets } from '../../../test/fakes/fakeWidgets';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime } from '../../../test/startRuntime';
import type { Widgets } from '../../services/Widgets';

const PIN_BUTTON = { name: 'Add to home screen: Smart countdown' };

async function renderGallery(requestPin: Widgets['requestPin'] = null) {
  const widgets = createFakeWidgets({ requestPin });
  const { runtime, store } = await startOnboardedRuntime(createFakeServices({ widgets }));
  await store.createRecord('plan', buildPlanData());
  return renderApp(runtime, '/widgets');
}

describe('the widget gallery', () => {
  it("previews the user's own data", async () => {
    await renderGallery();

    expect(await screen.findByRole('img', { name: 'Concert night, in 56 days' })).toBeOnTheScreen();
  });

  it('labels the preview of a locked widget without data as an example', async () => {
    await renderGallery();

    expect(await screen.findAllByText('Example')).toHaveLength(1);
  });

  it('opens Premium from a locked widget', async () => {
    const view = await renderGallery();
    const [button] = await screen.findAllByRole('button', { name: 'Premium' });

    fireEvent.press(button!);

    expect(view.getPathname()).toBe('/premium');
  });

  it('gives the instructions for the platform', async () => {
    await renderGallery();

    fireEvent.press(await screen.findByRole('button', { name: 'How to add a widget' }));

    const expectedStep = Platform.OS === 'ios' ? /Search for Twoglow/ : /Drag a widget/;
    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  });

  it('asks the launcher to add a widget', async () => {
    const requestPin = jest.fn().mockResolvedValue(true);
    await renderGallery(requestPin);

    fireEvent.press(await screen.findByRole('button', PIN_BUTTON));

    await waitFor(() => expect(requestPin).toHaveBeenCalledWith('SmartWidget'));
  });

  it('reports a launcher that cannot add widgets', async () => {
    await renderGallery(async () => false);

    fireEvent.press(await screen.findByRole('button', PIN_BUTTON));

    expect(await screen.findByText(/only be added from the home screen/)).toBeOnTheScreen();
  });
});
