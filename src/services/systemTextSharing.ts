import { Share } from 'react-native';

import type { TextSharing } from './textSharing';

export const systemTextSharing: TextSharing = {
  async shareText(message: string): Promise<void> {
    await Share.share({ message });
  },
};
