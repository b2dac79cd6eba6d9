export interface Links {
  /** Calls `listener` with the launch URL and each later one. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}
