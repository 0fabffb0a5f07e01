import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { OrderSummary } from '../../services/api/generatedApi';
import { COMPACT_FONT_SCALE, radii, spacing, tones } from '../../theme/tokens';
import { getDisplayStatus, STATUS_TONES } from './orderStatus';

export function StatusBadge({ order, testID }: { order: OrderSummary; testID?: string }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  const { background, text: color } = tones[STATUS_TONES[status]];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: background }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(`orders.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.full,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full, opacity: 0.8 },
});
