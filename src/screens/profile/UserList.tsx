import { useCallback, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ListedUser } from '../../services/api/generatedApi';
import { radii, sizes, spacing } from '../../theme/tokens';
import { LoadingRegion } from '../feed/LoadingRegion';
import { FollowerCount, UserRow } from './UserRow';

const SKELETON_ROW_COUNT = 7;

interface UserListProps extends Pick<PagedListProps<ListedUser>, 'query' | 'emptyState'> {
  ActionButton: ComponentType<{ user: ListedUser }>;
}

export function UserList({ ActionButton, ...props }: UserListProps) {
  const paddingBottom = useBottomPadding();
  const renderRow = useCallback(
    ({ item }: { item: ListedUser }) => (
      <UserRow user={item} caption={<FollowerCount user={item} />} style={styles.row}>
        <ActionButton user={item} />
      </UserRow>
    ),
    [ActionButton],
  );
  return (
    <PagedList
      {...props}
      renderItem={renderRow}
      skeleton={<UserListSkeleton />}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function UserListSkeleton() {
  return (
    <LoadingRegion>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, styles.skeletonRow]}>
          <Skeleton style={styles.skeletonAvatar} />
          <Skeleton style={styles.skeletonName} />
        </View>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonAvatar: { width: sizes.touchTarget, aspectRatio: 1, borderRadius: radii.full },
  skeletonName: { width: '45%', height: 14 },
});
