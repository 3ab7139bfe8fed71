import { createEmitter } from './emitter';

export function createFakeLinks(initialUrl: string | null = null) {
  const urls = createEmitter<string>();
  const links = {
    systemSettingsOpenCount: 0,
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: urls.subscribe,
    deliverUrl: urls.emit,
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
  };
  return links;
}
