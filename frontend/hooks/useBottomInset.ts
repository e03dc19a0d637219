import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen must leave for the home indicator; inside the tabs, the tab bar already leaves it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : insets.bottom;
}
