import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from './network';

export function createNetInfoNetwork(): Network {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOffline() {
      return isOfflineState(await NetInfo.fetch());
    },
    addReconnectListener(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener((state) => {
        const isOffline = isOfflineState(state);
        if (wasOffline && !isOffline) {
          listener();
        }
        wasOffline = isOffline;
      });
    },
  };
}

// `isConnected` is null while the state is unknown.
function isOfflineState(state: NetInfoState): boolean {
  return state.isConnected === false;
}
