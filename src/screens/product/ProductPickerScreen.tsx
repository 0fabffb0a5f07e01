import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useCatalogue } from '../../hooks/useCatalogue';
import { selectOpenDesign, type OpenDesign } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { FitNote } from './FitNote';
import { ProductCard } from './ProductCard';
import { ProductDetailsSheet } from './ProductDetailsSheet';
import { ALL_BRANDS, ProductFilters } from './ProductFilters';
import { ProductFooter } from './ProductFooter';
import { ProductGrid } from './ProductGrid';
import { findClosestColor, getPreviewSideName, listProducts } from './products';
import { ShirtColorRow } from './ShirtColorRow';

export function ProductPickerScreen() {
  const design = useAppSelector(selectOpenDesign);
  return design && <ProductPicker design={design} />;
}

function ProductPicker({ design }: { design: OpenDesign }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const isOnline = useAppSelector(selectIsOnline);
  const products = useMemo(() => listProducts(catalogue, design), [catalogue, design]);
  const [filter, setFilter] = useState({ brandId: ALL_BRANDS, gender: design.style.gender });
  const [styleId, setStyleId] = useState(design.style.id);
  // Each style is shown in its colour that is closest to this one.
  const [preferredColor, setPreferredColor] = useState(design.color);
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const selectedProduct = products.find(product => product.style.id === styleId);
  const color = selectedProduct && findClosestColor(selectedProduct.colors, preferredColor);

  return (
    <Screen testID="product-screen-picker">
      <Header
        title={t('product.title')}
        leading="close"
        trailing={
          selectedProduct && (
            <IconButton
              icon={Info}
              label={t('product.details.open')}
              onPress={() => setAreDetailsVisible(true)}
            />
          )
        }
      />
      {!isOnline && <OfflineBanner message={t('product.offline')} />}
      <ProductFilters products={products} filter={filter} onChange={setFilter} />
      <ProductGrid
        products={products}
        filter={filter}
        onShowAllBrands={() => setFilter({ ...filter, brandId: ALL_BRANDS })}
        renderCard={product => (
          <ProductCard
            product={product}
            color={findClosestColor(product.colors, preferredColor)}
            sideName={getPreviewSideName(design)}
            selected={product === selectedProduct}
            onSelect={setStyleId}
          />
        )}
      />
      {selectedProduct && color ? (
        <>
          <ShirtColorRow
            options={selectedProduct.colors}
            value={color}
            onChange={setPreferredColor}
          />
          <FitNote product={selectedProduct} color={color} />
          <ProductFooter shirt={selectedProduct.style} color={color} />
          <ProductDetailsSheet
            product={selectedProduct}
            visible={areDetailsVisible}
            onClose={() => setAreDetailsVisible(false)}
          />
        </>
      ) : (
        <Footer>
          <Notice
            tone="warning"
            title={t('product.discontinued.title', { name: design.style.name })}
            message={t('product.discontinued.message')}
          />
        </Footer>
      )}
    </Screen>
  );
}
