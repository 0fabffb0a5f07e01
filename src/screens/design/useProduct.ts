import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { DesignSummary } from '../../services/api/generatedApi';
import { formatPrice } from '../../translations/format';

export interface Product {
  name: string;
  price: string;
  isDiscontinued: boolean;
}

/** Returns null if the design is newer than the phone's copy of the catalogue. */
export function useProduct({ styleId, colorId }: DesignSummary): Product | null {
  const { t } = useTranslation();
  const { stylesById, brandsById, colorsById } = useCatalogue();
  const style = stylesById.get(styleId);
  const brand = style && brandsById.get(style.brandId);
  const color = colorsById.get(colorId);
  if (!style || !brand || !color) {
    return null;
  }
  return {
    name: t('design.product', { brand: brand.name, style: style.name, color: color.name }),
    price: formatPrice(style.basePrice, style.currency),
    isDiscontinued: !(brand.active && style.active && color.active),
  };
}
