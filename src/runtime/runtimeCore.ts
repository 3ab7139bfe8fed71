import type { Services } from '../services/Services';
import { createAppStore, type AppStore } from '../store/appStore';
import { createLocaleStore, type LocaleStore } from './localeStore';
import { createTimeStore, type TimeStore } from './timeStore';

/** What every runtime module depends on. */
export interface RuntimeCore {
  services: Services;
  store: AppStore;
  time: TimeStore;
  locale: LocaleStore;
}

export function createRuntimeCore(services: Services): RuntimeCore {
  const store = createAppStore(services);
  return {
    services,
    store,
    time: createTimeStore(services),
    locale: createLocaleStore(services, store.settings),
  };
}
