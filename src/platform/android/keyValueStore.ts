import type { KeyValueStore } from '../storage';

/** AsyncStorage binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createKeyValueStore(asyncStorage: KeyValueStore): KeyValueStore {
  return {
    async getMany(keys) {
      const batches = await Promise.all(splitIntoBatches(keys).map(batch => asyncStorage.getMany(batch)));
      return Object.assign({}, ...batches);
    },
    setMany: entries => asyncStorage.setMany(entries),
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await asyncStorage.removeMany(batch);
      }
    },
    getAllKeys: () => asyncStorage.getAllKeys(),
    clear: () => asyncStorage.clear(),
  };
}
