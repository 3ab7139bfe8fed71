import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RuntimeContext } from '../../context/RuntimeContext';
import type { AppRuntime } from '../../runtime/appRuntime';
import { AppearanceProvider } from './AppearanceProvider';
import { InteractionProviders } from './InteractionProviders';
import { LaunchOverlay } from './LaunchOverlay';
import { RootErrorBoundary } from './RootErrorBoundary';
import { StartupErrorScreen } from './StartupErrorScreen';
import { useStartup } from './useStartup';

function createQueryClient(): QueryClient {
  // Most tasks are local, and the others must report being offline instead of pausing.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Renders `children` once the store and fonts are loaded, inside every context that a screen needs. */
export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: AppRuntime }>) {
  const [queryClient] = useState(createQueryClient);
  const { state, retryStartup } = useStartup(runtime, queryClient);
  if (state.status === 'loading') return null;

  const content =
    state.status === 'failed' ? (
      <InteractionProviders>
        <StartupErrorScreen error={state.error} onRetry={retryStartup} />
      </InteractionProviders>
    ) : (
      <LaunchOverlay>
        {state.status === 'ready' && <InteractionProviders>{children}</InteractionProviders>}
      </LaunchOverlay>
    );
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.locale.i18n}>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider>
            <RootErrorBoundary logger={runtime.services.logger}>{content}</RootErrorBoundary>
          </AppearanceProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
