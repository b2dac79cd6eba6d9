export interface Network {
  /** Resolves with true only when the device is known to have no connection. */
  isOffline: () => Promise<boolean>;
  /** Calls `listener` when the device comes back online. Returns a function that removes it. */
  addReconnectListener: (listener: () => void) => () => void;
}
