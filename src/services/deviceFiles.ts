import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, PickedFile } from './files';

export const deviceFiles: Files = {
  async shareJsonFile(fileName: string, text: string): Promise<void> {
    // Left for the system to purge: on Android the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile(): Promise<PickedFile | null> {
    // No MIME type filter: some Android providers report a .json file as application/octet-stream.
    const result = await getDocumentAsync({
      // Android reads the content URI directly; Expo Go denies access to the picker's copy.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return {
      sizeBytes: file.size,
      // On iOS `file.text()` rejects for a binary file, which would look like a read error.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
};
