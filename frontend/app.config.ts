import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sunplot';

/** The texts of the iOS permission dialogs. Android writes its own. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Sunplot uses the camera to show a house at full size on your plot.',
    NSLocalNetworkUsageDescription:
      'Sunplot looks for TVs on your Wi‑Fi so that it can show your house on one.',
    NSLocationWhenInUseUsageDescription:
      'Sunplot uses your location to work out the sun’s path over your plot and to find companies that build there.',
    NSMicrophoneUsageDescription: 'Sunplot uses the microphone while you record a video of the house.',
    NSPhotoLibraryAddUsageDescription: 'Sunplot saves the photos and videos that you choose to your gallery.',
    NSPhotoLibraryUsageDescription:
      'Sunplot uploads the pictures that you choose for your company and its homes.',
  },
  es: {
    NSCameraUsageDescription: 'Sunplot usa la cámara para mostrar una casa a tamaño real en tu terreno.',
    NSLocalNetworkUsageDescription:
      'Sunplot busca televisores en tu Wi‑Fi para mostrar tu casa en uno de ellos.',
    NSLocationWhenInUseUsageDescription:
      'Sunplot usa tu ubicación para calcular el recorrido del sol sobre tu terreno y encontrar empresas que construyen allí.',
    NSMicrophoneUsageDescription: 'Sunplot usa el micrófono mientras grabas un video de la casa.',
    NSPhotoLibraryAddUsageDescription: 'Sunplot guarda en tu galería las fotos y los videos que elijas.',
    NSPhotoLibraryUsageDescription: 'Sunplot sube las imágenes que elijas para tu empresa y sus casas.',
  },
};

/** Google returns to an iOS app through a URL scheme that is its client id in reverse. */
const GOOGLE_URL_SCHEME = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const googleSignInPlugins: ExpoConfig['plugins'] = GOOGLE_URL_SCHEME
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: GOOGLE_URL_SCHEME }]]
  : [];

const config: ExpoConfig = {
  name: 'Sunplot',
  slug: 'sunplot',
  scheme: 'sunplot',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    infoPlist: { ...PERMISSION_TEXTS.en },
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
  },
  android: {
    package: APPLICATION_ID,
    // A backup omits the key of the encrypted storage, which after a restore would store the token unencrypted.
    allowBackup: false,
    blockedPermissions: [
      // Viro's renderer declares these for headsets.
      'android.permission.NFC',
      'com.oculus.permission.EYE_TRACKING',
      // The app only adds to the gallery, and the system's pickers need no permission.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
  },
  extra: { apiPort: process.env.PORT ?? '4000' },
  plugins: [
    ...googleSignInPlugins,
    'expo-apple-authentication',
    ['@reactvision/react-viro', { provider: 'none', android: { xRMode: ['AR'] } }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-image-picker',
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    '@rnmapbox/maps',
    [
      'react-native-google-cast',
      {
        receiverAppId: process.env.EXPO_PUBLIC_CAST_APP_ID || undefined,
        androidPlayServicesCastFrameworkVersion: '22.0.0',
        expandedController: false,
      },
    ],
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
