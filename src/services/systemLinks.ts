import { Linking } from 'react-native';

import type { Links } from './links';

export const systemLinks: Links = {
  subscribe: (listener) => {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
