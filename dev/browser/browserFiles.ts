import { getDocumentAsync } from 'expo-document-picker';

import type { Files, PickedFile } from '@/src/services/files';

export const browserFiles: Files = {
  async shareJsonFile(fileName: string, text: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
