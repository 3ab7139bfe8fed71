import { render, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startOnboardedRuntime, startRuntime } from '../../../test/startRuntime';
import { createAppRuntime } from '../../runtime/appRuntime';
import { AppProviders } from './AppProviders';

const ONBOARDING_HEADLINE = 'When did your story begin?';

describe('start-up', () => {
  it('removes the launch counter when a link opens another screen', async () => {
    const { runtime } = await startOnboardedRuntime();

    await renderApp(runtime, '/settings');

    expect(screen.queryByTestId('launch-counter', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the app when a retry succeeds after a storage failure', async () => {
    const services = createFakeServices();
    services.storage.isFull = true;
    await renderApp(createAppRuntime(services));

    services.storage.isFull = false;
    await pressButton('Try again');

    expect(await screen.findByText(ONBOARDING_HEADLINE)).toBeOnTheScreen();
  });

  it('asks for an update and writes nothing when the data has a newer format', async () => {
    const storage = createFakeStorage({ formatVersion: '2' });

    await renderApp(createAppRuntime(createFakeServices({ storage })));

    expect(screen.getByText('Update Twoglow to continue')).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  it('offers an export after a rendering error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { runtime, services } = await startOnboardedRuntime();
    function FailingScreen(): never {
      throw new Error('Simulated rendering error');
    }
    render(
      <AppProviders runtime={runtime}>
        <FailingScreen />
      </AppProviders>,
    );

    await pressButton('Export my story');

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    consoleError.mockRestore();
  });
});

describe('a link', () => {
  it('leads to Onboarding when its screen needs a couple', async () => {
    const { runtime } = await startRuntime();

    await renderApp(runtime, '/settings');

    expect(await screen.findByText(ONBOARDING_HEADLINE)).toBeOnTheScreen();
  });

  it('has a way back to Onboarding on a new installation', async () => {
    const { runtime } = await startRuntime();
    await renderApp(runtime, '/privacy');

    await pressButton('Back');

    expect(await screen.findByText(ONBOARDING_HEADLINE)).toBeOnTheScreen();
  });

  it('has a way to Home when no route matches', async () => {
    const { runtime } = await startOnboardedRuntime();
    const view = await renderApp(runtime, '/unknown');

    await pressButton('Back to Twoglow');

    expect(view.getPathname()).toBe('/');
  });
});
