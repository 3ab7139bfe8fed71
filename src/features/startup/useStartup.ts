import { useCallback, useEffect, useState } from 'react';
import type { AppRuntime } from '../../runtime/appRuntime';
import { selectIsOnboarded } from '../../store/selectors';

/** `counterOnly` lasts one frame, which renders the launch counter and no screen. */
type StartupState =
  { status: 'loading' | 'counterOnly' | 'ready' } | { status: 'failed'; error: unknown };

/** Returns a function that cancels the call. */
function runOnNextFrame(callback: () => void): () => void {
  const frameId = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frameId);
}

/** Orders start-up so that no step delays an earlier one: the counter, the screens, the runtime. */
export function useStartup(runtime: AppRuntime, loadFonts: () => Promise<void>) {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const reportFailure = useCallback(
    (error: unknown) => {
      runtime.services.logger.logError('Failed to start the app', error);
      setState({ status: 'failed', error });
    },
    [runtime],
  );

  const loadFirstFrame = useCallback(() => {
    // The settings hold the language, which selects the fonts.
    const fontLoad = runtime.store.settings.loadValue().finally(loadFonts);
    Promise.all([runtime.store.openStore(), fontLoad]).then(
      () => setState({ status: selectIsOnboarded(runtime.store) ? 'counterOnly' : 'ready' }),
      reportFailure,
    );
  }, [runtime, loadFonts, reportFailure]);

  useEffect(loadFirstFrame, [loadFirstFrame]);

  useEffect(() => {
    if (state.status !== 'counterOnly') return;
    return runOnNextFrame(() => setState({ status: 'ready' }));
  }, [state.status]);

  useEffect(() => {
    if (state.status !== 'ready') return;
    return runOnNextFrame(() => void runtime.startRuntime().catch(reportFailure));
  }, [state.status, runtime, reportFailure]);

  return { state, retryStartup: loadFirstFrame };
}
