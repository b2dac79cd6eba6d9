import type { KeyValueStorage } from '@/src/services/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** A copy of `values` after each write: every state in which a killed app can leave them. */
  snapshots: Map<string, string>[];
  isFull: boolean;
  isUnreadable: boolean;
}

export function createFakeKeyValueStorage(
  initialValues: Iterable<readonly [string, string]> = [],
): FakeKeyValueStorage {
  const values = new Map(initialValues);
  const storage: FakeKeyValueStorage = {
    values,
    snapshots: [],
    isFull: false,
    isUnreadable: false,
    getItem: async (key) => {
      if (storage.isUnreadable) throw new Error('disk I/O error');
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error('database or disk is full');
      values.set(key, value);
      storage.snapshots.push(new Map(values));
    },
    getAllKeys: async () => [...values.keys()],
    removeItem: async (key) => {
      values.delete(key);
      storage.snapshots.push(new Map(values));
    },
  };
  return storage;
}
