import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIDE_NAMES } from '../../artwork/types';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme/tokens';
import type { Product } from './products';

interface ProductDetailsSheetProps {
  product: Product;
  visible: boolean;
  onClose: () => void;
}

export function ProductDetailsSheet({ product, ...sheetProps }: ProductDetailsSheetProps) {
  const { t } = useTranslation();
  const { name, description, sizes, printArea, pixelsPerCm } = product.style;
  const rows = [
    { label: t('product.brand'), value: product.brandName },
    { label: t('product.details.sizes'), value: sizes.join(', ') },
    ...SIDE_NAMES.map(sideName => ({
      label: t(`product.details.${sideName}`),
      value: t('product.details.printSize', {
        width: Math.round(printArea[sideName].w / pixelsPerCm),
        height: Math.round(printArea[sideName].h / pixelsPerCm),
      }),
    })),
  ];
  return (
    <Sheet {...sheetProps} title={name}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text color={colors.textSecondary} style={styles.description}>
          {description}
        </Text>
        {rows.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text variant="small" color={colors.hint}>
              {label}
            </Text>
            <Text variant="small" weight="medium">
              {value}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  description: { paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
});
