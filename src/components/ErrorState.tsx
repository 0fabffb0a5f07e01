import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../services/api/apiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  retrying?: boolean;
}

/** Replaces content whose request failed. */
export function ErrorState({ error, onRetry, retrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const { code, message } = toApiError(error);
  const action = { label: t('common.tryAgain'), onPress: onRetry, loading: retrying };
  return code === 'offline' ? (
    <EmptyState
      icon={WifiOff}
      title={message}
      message={t('common.error.offlineHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CloudAlert}
      title={t('common.error.loadTitle')}
      message={message}
      action={action}
    />
  );
}
