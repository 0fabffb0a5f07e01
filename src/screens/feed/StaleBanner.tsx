import { OfflineBanner } from '../../components/OfflineBanner';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';

interface StaleBannerProps {
  message: string;
  query: { error?: unknown; refetch: () => { unwrap: () => Promise<unknown> } };
}

/** Shows while the phone is offline or the last request of `query` has failed. */
export function StaleBanner({ message, query }: StaleBannerProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const { showError } = useToast();
  if (isOnline && !query.error) {
    return null;
  }
  return (
    <OfflineBanner message={message} onRetry={() => query.refetch().unwrap().catch(showError)} />
  );
}
