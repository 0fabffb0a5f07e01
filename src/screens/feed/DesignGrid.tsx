import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import type { DesignSummary } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { DesignCard, type CardCaption } from './DesignCard';
import { LoadingRegion } from './LoadingRegion';

const CELL_PADDING = spacing.md / 2;
const SKELETON_CARD_COUNT = 6;

interface DesignGridProps extends Omit<PagedListProps<DesignSummary>, 'renderItem' | 'skeleton'> {
  caption: CardCaption;
}

export function DesignGrid({ caption, header, contentContainerStyle, ...props }: DesignGridProps) {
  const renderCard = useCallback(
    ({ item }: { item: DesignSummary }) => (
      <DesignCard design={item} caption={caption} style={styles.cell} />
    ),
    [caption],
  );
  return (
    <PagedList
      {...props}
      numColumns={2}
      renderItem={renderCard}
      header={header && <View style={styles.cell}>{header}</View>}
      skeleton={
        <LoadingRegion style={styles.cell}>
          <DesignGridSkeleton />
        </LoadingRegion>
      }
      contentContainerStyle={[styles.grid, contentContainerStyle]}
    />
  );
}

export function DesignGridSkeleton() {
  return (
    <View style={styles.skeletonGrid}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCard]}>
          <Skeleton style={styles.skeletonTile} />
          <Skeleton style={styles.skeletonTitle} />
          <Skeleton style={styles.skeletonCaption} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  skeletonCard: { width: '50%', gap: spacing.sm, paddingBottom: spacing.xl },
  skeletonTile: { aspectRatio: 3 / 4 },
  skeletonTitle: { width: '75%', height: 14 },
  skeletonCaption: { width: '45%', height: 10 },
});
