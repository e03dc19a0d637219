import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isGuarded`, the screen closes only when `canLeave` resolves to true. */
export function useLeaveGuard(isGuarded: boolean, canLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await canLeave()) navigation.dispatch(data.action);
  });
}
