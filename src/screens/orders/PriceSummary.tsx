import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { Quote } from '../../services/api/generatedApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatPrice } from '../../translations/format';

export function PriceSummary({ quote, countryName }: { quote: Quote; countryName: string }) {
  const { t } = useTranslation();
  const { quantity, currency } = quote;
  const unitPrice = formatPrice(quote.unitPrice, currency);
  const lines = [
    { label: t('orders.price.subtotal', { quantity, unitPrice }), amount: quote.subtotal },
    { label: t('orders.price.shipping', { countryName }), amount: quote.shipping },
  ];
  return (
    <View style={styles.summary}>
      {lines.map(({ label, amount }) => (
        <View key={label} accessible style={styles.line}>
          <Text variant="small" color={colors.hint} style={styles.label}>
            {label}
          </Text>
          <Text variant="small">{formatPrice(amount, currency)}</Text>
        </View>
      ))}
      <View accessible style={[styles.line, styles.total]}>
        <Text variant="subheading" style={styles.label}>
          {t('orders.price.total', { currency })}
        </Text>
        <Text variant="subheading" testID="order-text-total">
          {formatPrice(quote.total, currency)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  total: { marginTop: 2, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.chip },
});
