import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SideName } from '../../artwork/types';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { ImageSkeleton } from '../../components/ImageSkeleton';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCachedImage } from '../../hooks/useCachedImage';
import type { StyleColor } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { formatPrice } from '../../translations/format';
import type { Product } from './products';
import { formatSizeRange } from './sizeRange';

interface ProductCardProps {
  product: Product;
  color: StyleColor;
  sideName: SideName;
  selected: boolean;
  onSelect: (styleId: string) => void;
}

export const ProductCard = memo(function ProductCard({
  product: { style, brandName, document },
  color,
  sideName,
  selected,
  onSelect,
}: ProductCardProps) {
  const { t } = useTranslation();
  const price = formatPrice(style.basePrice, style.currency);
  const mockupUrl = color[`${sideName}ThumbUrl`];
  // Without its mock-up, as when offline, the design is shown on the shirt's colour.
  const { hasFailed } = useCachedImage(mockupUrl);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('product.cardLabel', { name: style.name, brand: brandName, price })}
      onPress={() => onSelect(style.id)}
      style={styles.card}
    >
      <DocumentThumbnail
        document={{ ...document, colorId: color.id }}
        sideName={sideName}
        zoom={0.96}
        style={[styles.tile, hasFailed && { backgroundColor: color.hex }]}
      >
        <ImageSkeleton url={mockupUrl} />
        {selected && <SelectionMark />}
      </DocumentThumbnail>
      <Text
        variant="small"
        weight="semiBold"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {style.name}
      </Text>
      <Text
        variant="caption"
        color={colors.hint}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {brandName}
      </Text>
      <View style={styles.details}>
        <Text
          variant="caption"
          weight="medium"
          color={colors.textSecondary}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {price}
        </Text>
        <Text variant="caption" color={colors.hint} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatSizeRange(style.sizes)}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  tile: { aspectRatio: 5 / 6 },
  name: { marginTop: spacing.xs },
});
