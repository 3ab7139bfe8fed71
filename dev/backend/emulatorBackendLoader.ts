import { memoizeAsync } from '../../src/async/memoizeAsync';
import type { BackendLoader } from '../../src/services/Backend';

/** Like the production loader, evaluates Firebase on the first call. */
export function createEmulatorBackendLoader(host: string): BackendLoader {
  return memoizeAsync(async () => {
    const { createEmulatorBackend } = await import('./emulatorBackend');
    return createEmulatorBackend(host);
  });
}
