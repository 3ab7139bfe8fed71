import { createStore } from 'zustand/vanilla';

export function createFakeNetwork() {
  const isOnline = createStore(() => true);
  return {
    isOnline: async () => isOnline.getState(),
    subscribeToOnline: isOnline.subscribe,
    setOnline: (value: boolean) => isOnline.setState(value),
  };
}
