export interface TextSharing {
  /**
   * Opens the system share sheet. On iOS the promise may never settle if the learner picks an app
   * and then cancels, so no UI state may wait for it.
   */
  shareText: (message: string) => Promise<void>;
}
