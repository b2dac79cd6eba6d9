import type { Links } from '@/src/services/links';

export interface FakeLinks extends Links {
  emitUrl: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
