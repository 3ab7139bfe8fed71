import { useCallback, useEffect, useState } from 'react';
import type { AppRuntime } from '../../runtime/appRuntime';

type StartupState = { status: 'opening' | 'open' } | { status: 'failed'; error: unknown };

/** Opens the store, which the first frame needs, and starts the runtime after that frame. */
export function useStartup({ services, store, startRuntime }: AppRuntime) {
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  const reportFailure = useCallback(
    (error: unknown) => {
      services.logger.logError('Failed to start the app', error);
      setState({ status: 'failed', error });
    },
    [services],
  );

  const openStore = useCallback(() => {
    store.openStore().then(() => setState({ status: 'open' }), reportFailure);
  }, [store, reportFailure]);

  useEffect(openStore, [openStore]);

  useEffect(() => {
    if (state.status !== 'open') return;
    const frameId = requestAnimationFrame(() => void startRuntime().catch(reportFailure));
    return () => cancelAnimationFrame(frameId);
  }, [state.status, startRuntime, reportFailure]);

  return { state, retryStartup: openStore };
}
