import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sunplot';

const CAMERA_PERMISSION = 'Sunplot uses the camera to show a house at full size on your plot.';
const LOCATION_PERMISSION =
  'Sunplot uses your location to work out the sun’s path over your plot and to find companies that build there.';
const LOCAL_NETWORK_PERMISSION = 'Sunplot looks for TVs on your Wi‑Fi so that it can show your house on one.';
const MICROPHONE_PERMISSION = 'Sunplot uses the microphone while you record a video of the house.';
const PICK_PHOTOS_PERMISSION = 'Sunplot uploads the pictures that you choose for your company and its homes.';
const SAVE_PHOTOS_PERMISSION = 'Sunplot saves the photos and videos that you choose to your gallery.';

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
  ios: {
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_PERMISSION },
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
  },
  android: {
    package: APPLICATION_ID,
    // Viro's renderer declares these for headsets.
    blockedPermissions: ['android.permission.NFC', 'com.oculus.permission.EYE_TRACKING'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
  },
  extra: { apiPort: process.env.PORT ?? '4000' },
  plugins: [
    ...googleSignInPlugins,
    'expo-apple-authentication',
    ['@reactvision/react-viro', { provider: 'none', android: { xRMode: ['AR'] } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: PICK_PHOTOS_PERMISSION }],
    ['expo-media-library', { savePhotosPermission: SAVE_PHOTOS_PERMISSION, granularPermissions: [] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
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
