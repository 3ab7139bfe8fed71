import * as Linking from 'expo-linking';
import type { Links } from '../services/Links';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openSystemSettings: () => Linking.openSettings(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
