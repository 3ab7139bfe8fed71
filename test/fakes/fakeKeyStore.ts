export function createFakeKeyStore() {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (name: string) => secrets.get(name) ?? null,
    async setSecret(name: string, value: string) {
      secrets.set(name, value);
    },
    async deleteSecret(name: string) {
      secrets.delete(name);
    },
  };
}
