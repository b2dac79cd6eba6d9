export interface Links {
  /** Calls `listener` with the URL that launched the app and each later one. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}
