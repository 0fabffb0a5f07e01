import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Style } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import type { Product } from './products';

/** No brand has an empty id. */
export const ALL_BRANDS = '';
const GENDERS: Style['gender'][] = ['men', 'women', 'kids'];

export type ProductFilter = Pick<Style, 'brandId' | 'gender'>;

export function filterProducts(products: Product[], { brandId, gender }: ProductFilter): Product[] {
  return products.filter(
    ({ style }) => style.gender === gender && (brandId === ALL_BRANDS || style.brandId === brandId),
  );
}

interface ProductFiltersProps {
  products: Product[];
  filter: ProductFilter;
  onChange: (filter: ProductFilter) => void;
}

export function ProductFilters({ products, filter, onChange }: ProductFiltersProps) {
  const { t } = useTranslation();
  const brandOptions = useCatalogue()
    .brands.filter(brand => products.some(({ style }) => style.brandId === brand.id))
    .map(brand => ({ value: brand.id, label: brand.name }));

  function selectBrand(brandId: string) {
    const candidates = [filter.gender, ...GENDERS].map(gender => ({ brandId, gender }));
    onChange(
      candidates.find(candidate => filterProducts(products, candidate).length > 0) ?? filter,
    );
  }

  return (
    <View style={styles.filters}>
      <ChipRow
        label={t('product.brand')}
        options={[{ value: ALL_BRANDS, label: t('product.allBrands') }, ...brandOptions]}
        value={filter.brandId}
        onChange={selectBrand}
      />
      <SegmentedControl
        label={t('product.gender.label')}
        options={GENDERS.map(gender => ({ value: gender, label: t(`product.gender.${gender}`) }))}
        value={filter.gender}
        onChange={gender => onChange({ ...filter, gender })}
        style={styles.genders}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
  genders: { marginHorizontal: spacing.lg },
});
