import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` and does not leave the screen. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  // Undefined in a sheet's portal, which is above every screen.
  const navigation = use(NavigationContext);

  const handleBackPress = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  // The newest listener runs first, so subscribing again on a render would put a covered panel before its overlay.
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
