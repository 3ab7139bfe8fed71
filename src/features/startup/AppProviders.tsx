import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RuntimeContext } from '../../context/RuntimeContext';
import type { AppRuntime } from '../../runtime/appRuntime';
import { AppearanceProvider } from './AppearanceProvider';
import { LaunchOverlay } from './LaunchOverlay';
import { RootErrorBoundary } from './RootErrorBoundary';
import { ScreenProviders } from './ScreenProviders';
import { StartupErrorScreen } from './StartupErrorScreen';
import { useLoadedFonts } from './useLoadedFonts';
import { useStartup } from './useStartup';

/** Renders `children` once the store and fonts are loaded, inside every context that a screen needs. */
export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: AppRuntime }>) {
  const { fonts, updateFonts } = useLoadedFonts(runtime);
  const { state, retryStartup } = useStartup(runtime, updateFonts);
  if (state.status === 'loading') return null;

  const content =
    state.status === 'failed' ? (
      <ScreenProviders>
        <StartupErrorScreen error={state.error} onRetry={retryStartup} />
      </ScreenProviders>
    ) : (
      <LaunchOverlay>
        {state.status === 'ready' && <ScreenProviders>{children}</ScreenProviders>}
      </LaunchOverlay>
    );
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.locale.i18n}>
        <AppearanceProvider fonts={fonts}>
          <RootErrorBoundary logger={runtime.services.logger}>{content}</RootErrorBoundary>
        </AppearanceProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
