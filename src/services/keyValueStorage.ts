/** The part of AsyncStorage that the app uses; AsyncStorage is the production implementation. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  removeItem: (key: string) => Promise<void>;
}
