import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MockupTile } from '../../components/MockupTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OrderSummary } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { formatDay, formatPrice } from '../../translations/format';
import { getDisplayStatus, isPayable } from './orderStatus';
import { StatusBadge } from './StatusBadge';

export function OrderRow({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: orderId, designId, designSnapshot: design, number, size, quantity } = order;
  const total = formatPrice(order.total, order.currency);
  const status = t(`orders.status.${getDisplayStatus(order)}`);
  const payLabel = (
    <Text
      variant="small"
      weight="medium"
      color={colors.link}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {t(order.status === 'payment_failed' ? 'common.tryAgain' : 'orders.actions.pay')}
    </Text>
  );
  // Screen readers cannot reach a nested button, so the pay button overlays a space in the row.
  return (
    <View>
      <Touchable
        aria-label={t('orders.rowLabel', { title: design.title, number, status, total })}
        testID="orders-row-order"
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
        style={styles.row}
      >
        <MockupTile url={design.thumbUrl} zoom={1} style={styles.thumbnail} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text variant="subheading" numberOfLines={2} style={styles.title}>
              {design.title}
            </Text>
            <Text weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {total}
            </Text>
          </View>
          <Text variant="caption" color={colors.hint}>
            {t('orders.rowSummary', { number, date: formatDay(order.createdAt), size, quantity })}
          </Text>
          <View style={styles.status}>
            <StatusBadge order={order} />
            {isPayable(order) ? (
              <View aria-hidden style={styles.spacer}>
                {payLabel}
              </View>
            ) : (
              <Icon glyph={ChevronRight} size={20} color={colors.hint} />
            )}
          </View>
        </View>
      </Touchable>
      {isPayable(order) && (
        <Touchable
          onPress={() => navigation.navigate('Checkout', { designId, orderId })}
          style={styles.payButton}
        >
          {payLabel}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 100, aspectRatio: 1 },
  details: { flex: 1, gap: spacing.xs, paddingVertical: 9 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  spacer: { opacity: 0 },
  payButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
