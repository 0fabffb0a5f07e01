import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(async () => {
    navigation.reset({ index: 0, routes: [{ name: 'Welcome' }] });
    await dispatch(signOut());
  }, [dispatch, navigation]);
}
