export interface TextSharing {
  /** Opens the system share sheet. Also resolves when the learner dismisses it. */
  shareText(message: string): Promise<void>;
}
