import { FlashList } from '@shopify/flash-list';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useCatalogue } from '../../hooks/useCatalogue';
import { colors, spacing } from '../../theme/tokens';
import { filterProducts, type ProductFilter } from './ProductFilters';
import type { Product } from './products';

const COLUMN_COUNT = 3;
/** On a shorter screen the empty state's icon would push its button out of view. */
const MIN_ICON_SCREEN_HEIGHT = 800;

interface ProductGridProps {
  products: Product[];
  filter: ProductFilter;
  renderCard: (product: Product) => ReactElement;
  onShowAllBrands: () => void;
}

export function ProductGrid({ products, filter, renderCard, onShowAllBrands }: ProductGridProps) {
  const { t } = useTranslation();
  const brand = useCatalogue().brandsById.get(filter.brandId);
  const { height } = useSafeAreaFrame();
  const matchingProducts = filterProducts(products, filter);

  if (matchingProducts.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon={height >= MIN_ICON_SCREEN_HEIGHT ? Shirt : undefined}
          title={t(`product.empty.${filter.gender}`)}
          message={
            brand ? t('product.empty.brand', { brand: brand.name }) : t('product.empty.catalogue')
          }
          action={brand && { label: t('product.empty.showAllBrands'), onPress: onShowAllBrands }}
        />
      </ScrollView>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('product.style')} style={styles.grid}>
      <FlashList
        key={`${filter.brandId}/${filter.gender}`}
        data={matchingProducts}
        numColumns={COLUMN_COUNT}
        keyExtractor={product => product.style.id}
        renderItem={({ item }) => renderCard(item)}
        ListHeaderComponent={
          brand?.description ? (
            <Text variant="small" color={colors.textSecondary} style={styles.description}>
              {brand.description}
            </Text>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  empty: { flexGrow: 1 },
});
