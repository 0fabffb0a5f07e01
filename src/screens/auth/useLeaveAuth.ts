import { CommonActions, useNavigation } from '@react-navigation/native';
import type { SessionGrant } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { browseAsGuest, selectOpenAccountId } from '../../store/sessionSlice';
import { startSession } from '../../store/sessionThunks';

interface AuthExits {
  leaveSignedIn: (grant: SessionGrant) => Promise<void>;
  leaveAsGuest: () => void;
}

/** Both exits return to the screen that opened Welcome, or to the feed if there is none. */
export function useLeaveAuth(): AuthExits {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const expiredAccountId = useAppSelector(selectOpenAccountId);

  function keepRoutes(part: 'belowWelcome' | 'fromWelcome'): void {
    navigation.dispatch(state => {
      const welcomeIndex = state.routes.findIndex(route => route.name === 'Welcome');
      const routes =
        part === 'belowWelcome'
          ? state.routes.slice(0, welcomeIndex)
          : state.routes.slice(welcomeIndex);
      return routes.length > 0
        ? CommonActions.reset({ ...state, routes, index: routes.length - 1 })
        : CommonActions.reset({ routes: [{ name: 'Tabs' }] });
    });
  }

  return {
    async leaveSignedIn(grant) {
      // The screens below Welcome show another account's data.
      if (expiredAccountId && expiredAccountId !== grant.user.id) {
        keepRoutes('fromWelcome');
      }
      await dispatch(startSession(grant));
      keepRoutes('belowWelcome');
    },
    leaveAsGuest() {
      dispatch(browseAsGuest());
      keepRoutes('belowWelcome');
    },
  };
}
