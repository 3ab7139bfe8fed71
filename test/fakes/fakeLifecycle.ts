import { createStore } from 'zustand/vanilla';

export function createFakeLifecycle() {
  const isForeground = createStore(() => true);
  return {
    isForeground: isForeground.getState,
    subscribeToForeground: isForeground.subscribe,
    setForeground: (value: boolean) => isForeground.setState(value),
  };
}
