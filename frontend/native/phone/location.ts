import * as Location from 'expo-location';
import type { LocationAdapter } from '../adapters/location';
import { toCurrentStatus } from './permissionStatus';

export const phoneLocation: LocationAdapter = {
  async getPermission() {
    return toCurrentStatus(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },

  watchHeading(onReading) {
    // Without a compass the subscription fails; north then stays unknown, and the user sets it.
    const subscription = Location.watchHeadingAsync(({ trueHeading, accuracy }) =>
      onReading({ trueHeadingDeg: trueHeading, accuracy }),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
