import { router } from 'expo-router';
import type { Links } from '../../src/services/Links';

const LINK_PREFIX = 'twoglow:/';

export interface SimulatedLinks extends Links {
  /** Delivers `url` to the running app, as the operating system does on a warm start. */
  openLink: (url: string) => void;
}

/** A page loaded with a fragment is a cold start: `/pair#CODE` stands for `twoglow://pair#CODE`. */
export function createSimulatedLinks({ pathname, hash }: Location): SimulatedLinks {
  const listeners = new Set<(url: string) => void>();

  return {
    getInitialUrl: () => Promise.resolve(hash ? LINK_PREFIX + pathname + hash : null),
    openSystemSettings: () => Promise.resolve(),

    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    openLink(url) {
      listeners.forEach((listener) => listener(url));
      // On a device, expo-router receives the link too, and drops its fragment.
      router.navigate(url.replace(LINK_PREFIX, '').replace(/#.*/, ''));
    },
  };
}
