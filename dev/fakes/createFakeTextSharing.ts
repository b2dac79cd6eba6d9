import type { TextSharing } from '@/src/services/textSharing';

export interface FakeTextSharing extends TextSharing {
  sharedMessages: string[];
}

export function createFakeTextSharing(): FakeTextSharing {
  const sharedMessages: string[] = [];

  return {
    sharedMessages,
    async shareText(message: string): Promise<void> {
      sharedMessages.push(message);
    },
  };
}
