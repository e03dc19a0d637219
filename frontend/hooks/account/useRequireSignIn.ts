import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSessionStore } from '../../stores/sessionStore';

function isSignedIn(): boolean {
  return useSessionStore.getState().token !== null;
}

/**
 * Returns a function that runs `action` at once for a signed-in user. Otherwise it opens Sign in, and runs
 * `action` when the user comes back signed in.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (isSignedIn()) return action();
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (isSignedIn()) action();
      });
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}
