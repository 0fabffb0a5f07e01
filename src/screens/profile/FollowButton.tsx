import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useIsOwnAccount } from '../../hooks/useIsOwnAccount';
import { useFollow } from '../../hooks/useToggles';
import type { ListedUser } from '../../services/api/generatedApi';

interface FollowButtonProps {
  user: ListedUser;
  /** The appearance while the user is not followed. */
  variant?: 'filled' | 'outline';
}

export function FollowButton({ user, variant = 'filled' }: FollowButtonProps) {
  const { t } = useTranslation();
  const isOwnAccount = useIsOwnAccount(user.id);
  const { isActive, toggleValue } = useFollow(user);
  const action = isActive ? 'unfollow' : 'follow';
  if (isOwnAccount) {
    return null;
  }
  return (
    <Button
      size="small"
      variant={isActive ? 'tonal' : variant}
      label={t(`profile.${action}.action`)}
      aria-label={t(`profile.${action}.label`, { name: user.displayName })}
      testID="profile-button-follow"
      onPress={toggleValue}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 112 },
});
