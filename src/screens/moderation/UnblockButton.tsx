import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import type { UserSummary } from '../../services/api/generatedApi';
import { socialApi } from '../../services/api/socialApi';

export function UnblockButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [unblockUser, { isLoading, originalArgs }] = socialApi.endpoints.unblockUser.useMutation();
  const name = user.displayName;
  return (
    <Button
      size="small"
      variant="outline"
      label={t('moderation.unblock.action')}
      aria-label={t('moderation.unblock.label', { name })}
      // A recycled list row can still hold the request for its previous user.
      loading={isLoading && originalArgs?.userId === user.id}
      testID="profile-button-unblock"
      onPress={() =>
        unblockUser({ userId: user.id })
          .unwrap()
          .then(() => showToast(t('moderation.unblock.done', { name })), showError)
      }
    />
  );
}
