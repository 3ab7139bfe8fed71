import type { Backend } from '../services/Backend';
import type { Services } from '../services/Services';

/** For code that runs only once a pair exists, which a build without a backend cannot create. */
export async function requireBackend({
  loadBackend,
}: Pick<Services, 'loadBackend'>): Promise<Backend> {
  if (!loadBackend) throw new Error('services.loadBackend is null');
  return loadBackend();
}
