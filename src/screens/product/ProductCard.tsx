import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SideName } from '../../artwork/types';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { formatPrice } from '../../translations/format';
import type { Product } from './products';

interface ProductCardProps {
  product: Product;
  colorId: string;
  sideName: SideName;
  selected: boolean;
  onSelect: (styleId: string) => void;
}

export const ProductCard = memo(function ProductCard({
  product: { style, brandName, document },
  colorId,
  sideName,
  selected,
  onSelect,
}: ProductCardProps) {
  const { t } = useTranslation();
  const price = formatPrice(style.basePrice, style.currency);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('product.cardLabel', { name: style.name, brand: brandName, price })}
      onPress={() => onSelect(style.id)}
      style={styles.card}
    >
      <DocumentThumbnail
        document={{ ...document, colorId }}
        sideName={sideName}
        zoom={0.96}
        style={styles.tile}
      >
        {selected && <SelectionMark />}
      </DocumentThumbnail>
      <Text
        variant="small"
        weight="semiBold"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {style.name}
      </Text>
      <Text variant="caption" color={colors.hint} numberOfLines={2}>
        {brandName}
      </Text>
      <Text variant="caption" weight="medium" color={colors.textSecondary}>
        {price}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  tile: { aspectRatio: 5 / 6, marginBottom: spacing.xs },
});
