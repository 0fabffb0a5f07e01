import { useAppSelector } from '../store/hooks';
import { selectSignedInAccount } from '../store/sessionSlice';

export function useIsOwnAccount(userId: string): boolean {
  return useAppSelector(state => selectSignedInAccount(state)?.id === userId);
}
