import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleSignInAdapter } from '../adapters/signIn';

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

export const phoneGoogleSignIn: GoogleSignInAdapter = {
  async isAvailable() {
    if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return false;
    // Rejects on an Android phone without Google Play services.
    return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false);
  },

  async requestIdToken() {
    GoogleSignin.configure({ webClientId, iosClientId });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;
    // Only our own session is kept. Without this, Android would skip the account chooser next time.
    await GoogleSignin.signOut();
    if (!response.data.idToken) throw new Error(`Google returned no ID token for webClientId ${webClientId}`);
    return response.data.idToken;
  },
};
