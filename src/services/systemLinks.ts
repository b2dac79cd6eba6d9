import { Linking } from 'react-native';

import type { Links } from './links';

export function createSystemLinks(): Links {
  // `getInitialURL` returns the same URL on every call, such as when the navigator remounts.
  let deliveredInitialUrl: string | null = null;

  return {
    subscribe: (listener) => {
      void Linking.getInitialURL().then((url) => {
        if (!url || url === deliveredInitialUrl) return;
        deliveredInitialUrl = url;
        listener(url);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
