import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Returns app.json unchanged, after checking the environment of a release build. */
export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = URL.canParse(apiUrl) && apiUrl.startsWith('https://');
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `A release build requires an https:// EXPO_PUBLIC_API_URL, received "${apiUrl}"`,
    );
  }
  return config;
}
