import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyStore } from '../../src/services/KeyStore';

/** A browser has no keychain, so the preview keeps secrets in plain storage. */
export const keyStore: KeyStore = {
  getSecret: (name) => AsyncStorage.getItem(`dev:secret:${name}`),
  setSecret: (name, value) => AsyncStorage.setItem(`dev:secret:${name}`, value),
  deleteSecret: (name) => AsyncStorage.removeItem(`dev:secret:${name}`),
};
