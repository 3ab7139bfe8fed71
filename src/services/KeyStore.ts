export type SecretName = 'pairKey' | 'pairingCode' | 'deviceKey';

/** Secure storage on this device only. On iOS its entries can outlive an uninstall. */
export interface KeyStore {
  getSecret: (name: SecretName) => Promise<string | null>;
  setSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
}
