import { act, renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../src/features/startup/AppProviders';
import type { AppRuntime } from '../src/runtime/appRuntime';

/** Renders the whole app at `url` and turns on fake timers. */
export async function renderApp(runtime: AppRuntime, url = '/') {
  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  // The first step opens the store. The second replaces the launch counter with the screens.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return view;
}
