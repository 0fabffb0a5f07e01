import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../services/device/deviceServices';
import { restoreCatalogue } from '../store/catalogueThunks';
import { useAppDispatch } from '../store/hooks';
import { setOnline } from '../store/networkSlice';
import { restoreSession } from '../store/sessionThunks';

/** Connects the store to the device, and returns true once the stored state is restored. */
export function useStartup(): boolean {
  const services = useDeviceServices();
  const dispatch = useAppDispatch();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const recordError = (error: Error) => services.recordError(error);
    void Promise.all([
      dispatch(restoreSession()).catch(recordError),
      dispatch(restoreCatalogue()).catch(recordError),
    ]).then(() => setIsRestored(true));

    return setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      let wasOnline = true;
      const unsubscribeFromNetwork = services.subscribeToNetwork(isOnline => {
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          dispatch(setOnline(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });
      const appStateSubscription = AppState.addEventListener('change', status =>
        dispatch(status === 'active' ? onFocus() : onFocusLost()),
      );
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    });
  }, [dispatch, services]);

  return isRestored;
}
