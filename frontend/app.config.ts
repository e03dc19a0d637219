import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sunplot';

const config: ExpoConfig = {
  name: 'Sunplot',
  slug: 'sunplot',
  scheme: 'sunplot',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
  },
  extra: { apiPort: process.env.PORT ?? '4000' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#111113' },
      },
    ],
  ],
};

export default config;
