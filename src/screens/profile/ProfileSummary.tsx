import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePushScreen } from '../../hooks/usePushScreen';
import { useFollow } from '../../hooks/useToggles';
import type { ListedUser } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { formatCount } from '../../translations/format';

const AVATAR_SIZE = 88;

interface ProfileSummaryProps {
  user: ListedUser;
  /** Undefined until the server has answered. */
  designCount?: number;
  action: ReactNode;
}

export function ProfileSummary({ user, designCount, action }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const counts = { followers: useFollow(user).count, following: user.followingCount };
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <View style={styles.column}>
          <View style={styles.statistics}>
            <View accessible style={styles.statistic}>
              <Statistic
                count={designCount}
                label={t('profile.statistics.designs', { count: designCount ?? 0 })}
              />
            </View>
            {(['followers', 'following'] as const).map(kind => (
              <Touchable
                key={kind}
                testID={`profile-button-${kind}`}
                onPress={() => pushScreen('FollowList', { userId: user.id, kind })}
                style={styles.statistic}
              >
                <Statistic
                  count={counts[kind]}
                  label={t(`profile.statistics.${kind}`, { count: counts[kind] })}
                />
              </Touchable>
            ))}
          </View>
          {action}
        </View>
      </View>
      {user.bio ? (
        <Text variant="small" color={colors.textSecondary} numberOfLines={10}>
          {user.bio}
        </Text>
      ) : null}
    </View>
  );
}

function Statistic({ count, label }: { count?: number; label: string }) {
  return (
    <>
      <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {count === undefined ? '–' : formatCount(count)}
      </Text>
      <Text variant="caption" color={colors.hint} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </>
  );
}

export function ProfileSummarySkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton style={styles.skeletonAvatar} />
      <View style={styles.column}>
        <Skeleton style={styles.skeletonStatistics} />
        <Skeleton style={styles.skeletonAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center' },
  skeletonAvatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.full },
  skeletonStatistics: { height: 28, marginVertical: spacing.sm },
  skeletonAction: { height: sizes.touchTarget },
});
