import type { Files, PickedFile } from '@/src/services/files';

export interface FakeFiles extends Files {
  sharedFiles: { fileName: string; text: string }[];
  /** What the picker returns; `null` cancels it. */
  pickedFile: PickedFile | null;
  isFull: boolean;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedFiles: [],
    pickedFile: null,
    isFull: false,
    shareJsonFile: async (fileName, text) => {
      if (files.isFull) throw new Error('No space left on device');
      files.sharedFiles.push({ fileName, text });
    },
    pickFile: async () => files.pickedFile,
  };
  return files;
}

export function createFakePickedFile(text: string): PickedFile {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}
