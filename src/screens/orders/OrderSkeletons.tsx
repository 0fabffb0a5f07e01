import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/tokens';

const ROW_COUNT = 5;

export function OrderListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('orders.loading')} style={styles.container}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <ItemSkeleton key={index} thumbnailSize={100} />
      ))}
    </View>
  );
}

export function OrderDetailSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('orders.loading')} style={styles.container}>
      <ItemSkeleton thumbnailSize={72} />
      <Skeleton style={styles.timeline} />
      <Skeleton style={styles.prices} />
    </View>
  );
}

function ItemSkeleton({ thumbnailSize }: { thumbnailSize: number }) {
  return (
    <View style={styles.row}>
      <Skeleton style={{ width: thumbnailSize, height: thumbnailSize }} />
      <View style={styles.lines}>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.caption} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
  title: { width: '55%', height: 16, borderRadius: radii.sm },
  caption: { width: '75%', height: 12, borderRadius: radii.sm },
  timeline: { height: 260 },
  prices: { height: 124 },
});
