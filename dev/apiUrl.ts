import { NativeModules, Platform } from 'react-native';

import { DEV_SERVER_PORT } from './server/port';

/** The dev account server runs on the host that serves the bundle, which a phone can reach. */
export function getDevApiUrl(): string {
  const { hostname } = new URL(getBundlerUrl());
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

// `Constants.expoConfig.hostUri` is set in Expo Go, but not in a build from `expo run`.
function getBundlerUrl(): string {
  return Platform.OS === 'web' ? location.href : NativeModules.SourceCode.getConstants().scriptURL;
}
