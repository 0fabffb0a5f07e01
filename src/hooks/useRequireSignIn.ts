import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from '../store/hooks';
import { selectSignedInAccount } from '../store/sessionSlice';

/**
 * Returns a function that runs `action` for a signed-in user. A guest gets the Welcome screen, and
 * `action` runs when they return to this screen signed in.
 */
export function useRequireSignIn(): (action?: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return useCallback(
    action => {
      const isSignedIn = () => selectSignedInAccount(store.getState()) !== null;
      if (isSignedIn()) {
        action?.();
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (isSignedIn()) {
          action?.();
        }
      });
      navigation.navigate('Welcome');
    },
    [navigation, store],
  );
}
