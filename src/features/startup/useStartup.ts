import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { AppRuntime } from '../../runtime/appRuntime';
import { getFontsQuery } from './useLoadedFonts';

type StartupState = { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

async function prefetchFonts({ services, store, locale }: AppRuntime, queryClient: QueryClient) {
  // The settings hold the language, which selects the fonts.
  await store.settings.loadValue();
  await queryClient.prefetchQuery(getFontsQuery(locale.getState().language, services.logger));
}

/** Loads the data and the fonts of the first frame, and starts the runtime after that frame. */
export function useStartup(runtime: AppRuntime, queryClient: QueryClient) {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const reportFailure = useCallback(
    (error: unknown) => {
      runtime.services.logger.logError('Failed to start the app', error);
      setState({ status: 'failed', error });
    },
    [runtime],
  );

  const loadFirstFrame = useCallback(() => {
    Promise.all([runtime.store.openStore(), prefetchFonts(runtime, queryClient)]).then(
      () => setState({ status: 'loaded' }),
      reportFailure,
    );
  }, [runtime, queryClient, reportFailure]);

  useEffect(loadFirstFrame, [loadFirstFrame]);

  useEffect(() => {
    if (state.status !== 'loaded') return;
    const frameId = requestAnimationFrame(() => void runtime.startRuntime().catch(reportFailure));
    return () => cancelAnimationFrame(frameId);
  }, [state.status, runtime, reportFailure]);

  return { state, retryStartup: loadFirstFrame };
}
