import { getColorDistance } from '../../artwork/color';
import { fitDocumentToStyle } from '../../artwork/fitDocument';
import { SIDE_NAMES, type DesignDocument, type SideName } from '../../artwork/types';
import type { Style, StyleColor } from '../../services/api/generatedApi';
import type { CatalogueIndex } from '../../store/catalogueIndex';
import type { OpenDesign } from '../../store/editorSelectors';

/** A trim covers much less of a shirt than its main colour does. */
const TRIM_WEIGHT = 0.1;

/** A style on offer, with the open design fitted to it. */
export interface Product {
  style: Style;
  brandName: string;
  colors: StyleColor[];
  document: DesignDocument;
}

/** Lists the styles on offer, starting with that of `design`. */
export function listProducts(catalogue: CatalogueIndex, design: OpenDesign): Product[] {
  const isCurrent = (style: Style) => style.id === design.style.id;
  return [
    ...catalogue.styles.filter(isCurrent),
    ...catalogue.styles.filter(style => !isCurrent(style)),
  ]
    .map(style => ({
      style,
      brandName: catalogue.brandsById.get(style.brandId)?.name ?? '',
      colors: catalogue.styleColors.filter(color => color.styleId === style.id),
      document: isCurrent(style)
        ? design.document
        : fitDocumentToStyle(design.document, design.style, style),
    }))
    .filter(product => product.colors.length > 0);
}

/** `colors` must not be empty. */
export function findClosestColor(colors: StyleColor[], target: StyleColor): StyleColor {
  const getDistance = ({ hex, trimHex }: StyleColor) =>
    getColorDistance(hex, target.hex) +
    TRIM_WEIGHT * getColorDistance(trimHex ?? hex, target.trimHex ?? target.hex);
  return (
    colors.find(color => color.id === target.id) ??
    colors.reduce((closest, color) => (getDistance(color) < getDistance(closest) ? color : closest))
  );
}

/** Returns the side that the editor shows, unless only the other one has layers. */
export function getPreviewSideName({ document, sideName }: OpenDesign): SideName {
  return [sideName, ...SIDE_NAMES].find(name => document[name].layers.length > 0) ?? sideName;
}
