import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsOwnAccount } from '../../hooks/useIsOwnAccount';
import type { DesignSummary } from '../../services/api/generatedApi';
import { socialApi } from '../../services/api/socialApi';
import { FollowButton } from '../profile/FollowButton';
import { FollowerCount, UserRow } from '../profile/UserRow';

interface AuthorRowProps {
  design: DesignSummary;
  onVisibilityPress: () => void;
}

export function AuthorRow({ design, onVisibilityPress }: AuthorRowProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwnAccount(design.ownerId);
  const { currentData: profile } = socialApi.endpoints.getProfile.useQuery(
    { userId: design.ownerId },
    { refetchOnMountOrArgChange: true },
  );
  const visibility = t(`profile.tabs.${design.visibility}`);
  return (
    <UserRow user={design.owner} caption={profile && <FollowerCount user={profile} />}>
      {isOwner ? (
        <Button
          size="small"
          variant="outline"
          icon={design.visibility === 'public' ? Globe : Lock}
          label={visibility}
          accessibilityHint={t('design.visibility.change')}
          testID="design-button-visibility"
          onPress={onVisibilityPress}
        />
      ) : (
        profile && <FollowButton user={profile} variant="outline" />
      )}
    </UserRow>
  );
}
