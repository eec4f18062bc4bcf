import type {
  KeyValueStorage,
  SecretName,
  SecretStore,
} from '../../src/services/device';

export function createMemoryStorage(
  entries: Map<string, string> = new Map(),
): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getMany: keys =>
      Promise.resolve(
        Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
      ),
    setMany(batch) {
      Object.entries(batch).forEach(([key, value]) => entries.set(key, value));
      return Promise.resolve();
    },
    removeMany(keys) {
      keys.forEach(key => entries.delete(key));
      return Promise.resolve();
    },
  };
}

/** Keeps secrets unprotected in `storage`. */
export function createFakeSecretStore(storage: KeyValueStorage): SecretStore {
  return {
    getSecret: async (name: SecretName) =>
      (await storage.getMany([name]))[name] ?? null,
    setSecret: (name, value) => storage.setMany({[name]: value}),
    deleteSecret: name => storage.removeMany([name]),
  };
}
