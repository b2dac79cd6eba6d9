import type { Network } from '@/src/services/network';

export interface FakeNetwork extends Network {
  disconnect: () => void;
  reconnect: () => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<() => void>();
  let isOffline = false;

  return {
    isOffline: async () => isOffline,
    addReconnectListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    disconnect() {
      isOffline = true;
    },
    reconnect() {
      isOffline = false;
      listeners.forEach((listener) => listener());
    },
  };
}
