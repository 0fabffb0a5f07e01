import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePushScreen } from '../../hooks/usePushScreen';
import { useFollow } from '../../hooks/useToggles';
import type { ListedUser, UserSummary } from '../../services/api/generatedApi';
import { colors, sizes, spacing } from '../../theme/tokens';
import { formatCount } from '../../translations/format';

interface UserRowProps extends Pick<ViewProps, 'children' | 'style'> {
  user: UserSummary;
  caption?: ReactNode;
}

/** A link to a profile, with `children` as the action beside it. */
export function UserRow({ user, caption, children, style }: UserRowProps) {
  const pushScreen = usePushScreen();
  return (
    <View style={[styles.row, style]}>
      <Touchable
        testID="profile-row-open"
        onPress={() => pushScreen('UserProfile', { userId: user.id })}
        style={[styles.row, styles.fill]}
      >
        <Avatar user={user} size={sizes.touchTarget} />
        <View style={styles.fill}>
          <Text variant="small" weight="semiBold" numberOfLines={1}>
            {user.displayName}
          </Text>
          {caption}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

export function FollowerCount({ user }: { user: ListedUser }) {
  const { t } = useTranslation();
  const { count } = useFollow(user);
  return (
    <Text variant="caption" color={colors.hint} numberOfLines={1}>
      {t('profile.followerCount', { count, formattedCount: formatCount(count) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
