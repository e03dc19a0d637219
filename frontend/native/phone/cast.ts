import { createElement } from 'react';
import { Linking, Platform } from 'react-native';
import type { CastAdapter, GoogleCastAdapter } from '../adapters/cast';

function loadGoogleCast(): GoogleCastAdapter {
  return (require('./googleCast') as typeof import('./googleCast')).phoneGoogleCast;
}

const lazyGoogleCast: GoogleCastAdapter = {
  ReceiverDiscovery: (props) => createElement(loadGoogleCast().ReceiverDiscovery, props),
  openReceiver: (receiverId) => loadGoogleCast().openReceiver(receiverId),
  closeReceiver: () => loadGoogleCast().closeReceiver(),
};

export const phoneCast: CastAdapter = {
  googleCast: process.env.EXPO_PUBLIC_CAST_APP_ID ? lazyGoogleCast : null,
  openMirroringSettings:
    Platform.OS === 'android' ? () => Linking.sendIntent('android.settings.CAST_SETTINGS') : null,
};
