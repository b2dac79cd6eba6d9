export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

export interface Files {
  /** Opens the system share sheet with a new file. Also resolves when the learner dismisses it. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Opens the system file picker. Resolves with `null` when the learner cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
