import Constants from 'expo-constants';

/** A release names its server. A development client uses the computer that serves its bundle. */
export function getApiOrigin(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const { hostUri, extra } = Constants.expoConfig ?? {};
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL must be set when building a release');
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra?.apiPort}`;
}
