import type { Side, Style } from '../services/api/generatedApi';
import { getInkBounds, type Area } from './geometry';
import { resizeLayer, shrinkLayerToFit } from './resizeLayer';
import type { DesignDocument } from './types';

function fitSide(side: Side, previousArea: Area, area: Area): Side {
  const inkBottom = getInkBounds(side.layers).bottom;
  const factor = Math.min(area.w / previousArea.w, area.h / inkBottom);
  const layers = side.layers.map(layer => {
    const x = area.w / 2 + (layer.x - previousArea.w / 2) * factor;
    return shrinkLayerToFit({ ...resizeLayer(layer, factor), x, y: layer.y * factor }, area);
  });
  return { ...side, layers };
}

/**
 * Scales each side's composition as a whole into the print area of `style`. Text that is still too
 * large at the minimum font size needs a new layout, which `changeProduct` adds.
 */
export function fitDocumentToStyle(
  document: DesignDocument,
  previousStyle: Pick<Style, 'printArea'>,
  style: Pick<Style, 'id' | 'printArea'>,
): DesignDocument {
  return {
    ...document,
    styleId: style.id,
    front: fitSide(document.front, previousStyle.printArea.front, style.printArea.front),
    back: fitSide(document.back, previousStyle.printArea.back, style.printArea.back),
  };
}
