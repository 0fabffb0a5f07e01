import type { FollowState, LikeState } from '../services/api/generatedApi';
import { useDeviceServices } from '../services/device/deviceServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPendingToggle, type ToggleKey } from '../store/pendingTogglesSlice';
import type { AppThunk } from '../store/store';
import { setFollowing, setLiked } from '../store/toggleThunks';
import { useRequireSignIn } from './useRequireSignIn';

interface ToggleState {
  isActive: boolean;
  count: number;
}

interface ToggleControl extends ToggleState {
  toggleValue: () => void;
}

export function useLike({ id, liked, likeCount }: LikeState & { id: string }): ToggleControl {
  const confirmed = { isActive: liked, count: likeCount };
  return useToggle(`like/${id}`, confirmed, value => setLiked(id, value));
}

export function useFollow(user: FollowState & { id: string }): ToggleControl {
  const confirmed = { isActive: user.following, count: user.followerCount };
  return useToggle(`follow/${user.id}`, confirmed, value => setFollowing(user.id, value));
}

function useToggle(
  key: ToggleKey,
  confirmed: ToggleState,
  setValue: (value: boolean) => AppThunk,
): ToggleControl {
  const dispatch = useAppDispatch();
  const services = useDeviceServices();
  const requireSignIn = useRequireSignIn();
  const isActive = useAppSelector(state => selectPendingToggle(state, key)) ?? confirmed.isActive;
  return {
    isActive,
    count: confirmed.count + Number(isActive) - Number(confirmed.isActive),
    toggleValue: () =>
      requireSignIn(() => {
        services.playHaptic('selection');
        void dispatch(setValue(!isActive));
      }),
  };
}
