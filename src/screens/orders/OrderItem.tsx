import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MockupTile } from '../../components/MockupTile';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OrderSummary } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';
import { ShirtSides } from './ShirtSides';

/** The ordered shirt. Its thumbnail opens both sides of the snapshot. */
export function OrderItem({ order, trailing }: { order: OrderSummary; trailing: ReactNode }) {
  const { t } = useTranslation();
  const [areSidesVisible, setAreSidesVisible] = useState(false);
  const { designSnapshot: design, size, quantity } = order;
  return (
    <View style={styles.row}>
      <Touchable aria-label={t('orders.viewShirt')} onPress={() => setAreSidesVisible(true)}>
        <MockupTile url={design.thumbUrl} zoom={1} style={styles.thumbnail} />
      </Touchable>
      <View style={styles.details}>
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {design.title}
          </Text>
          <Text variant="caption" color={colors.hint}>
            {t('orders.product', design)}
          </Text>
          <Text variant="caption" color={colors.hint}>
            {t('orders.choices', { size, quantity })}
          </Text>
        </View>
        {trailing}
      </View>
      <Sheet
        visible={areSidesVisible}
        title={design.title}
        onClose={() => setAreSidesVisible(false)}
      >
        <ScrollView contentContainerStyle={styles.sides}>
          <ShirtSides design={design} />
          <Text variant="small" color={colors.hint}>
            {t('checkout.size.product', design)}
          </Text>
        </ScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 72, aspectRatio: 1 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: 132, gap: 2 },
  sides: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
