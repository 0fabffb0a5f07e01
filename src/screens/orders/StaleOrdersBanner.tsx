import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';

/** Shown above cached orders while the phone is offline or the last refresh has failed. */
export function StaleOrdersBanner({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline && !error) {
    return null;
  }
  return <OfflineBanner message={t('orders.offline')} onRetry={() => requireSignIn(onRetry)} />;
}
