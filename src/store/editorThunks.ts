import { fitDocumentToStyle } from '../artwork/fitDocument';
import { canLayerFit } from '../artwork/geometry';
import { createImageLayer, type LayerImage } from '../artwork/layerFactory';
import { getMaxSharpScale, type PrintFinding } from '../artwork/printCheck';
import { fitTextLayer } from '../artwork/text/fitText';
import { SIDE_NAMES, type DesignDocument, type Layer } from '../artwork/types';
import { createOfflineError } from '../services/api/apiError';
import type { ImageLayer, Rectangle } from '../services/api/generatedApi';
import { selectCatalogueIndex } from './catalogueIndex';
import { addLayer, changeLayer } from './editorLayerThunks';
import { selectOpenDesign } from './editorSelectors';
import { editDocument } from './editorSlice';
import { loadLayerFonts, restyleText, setLayerText } from './editorTextThunks';
import type { AppThunk } from './store';

/** A small photo starts at this scale even if it prints blurry, so that it can be handled. */
const MIN_INITIAL_IMAGE_SCALE = 1;
const DEFAULT_CUTOUT_TOLERANCE = 0.2;

/** Adds a photo to the visible side, at a size that prints sharply, and selects it. */
export function addImageLayer(image: LayerImage): AppThunk<boolean> {
  return (dispatch, getState) => {
    const design = selectOpenDesign(getState());
    if (!design) {
      return false;
    }
    const layer = createImageLayer(image, design.area);
    const sharpScale = getMaxSharpScale(layer, design.style.pixelsPerCm);
    const scale = Math.min(layer.scale, Math.max(sharpScale, MIN_INITIAL_IMAGE_SCALE));
    return dispatch(addLayer({ ...layer, scale }));
  };
}

/** Makes `colorHex` transparent in the photo, at the tolerance that the layer already has. */
export function cutOutColor(layer: ImageLayer, colorHex: string): AppThunk<void> {
  const tolerance = layer.cutout?.tolerance ?? DEFAULT_CUTOUT_TOLERANCE;
  return changeLayer(layer.id, { cutout: { colorHex, tolerance } });
}

/** Wraps text that is wider than `area` at the minimum font size. */
function rewrapOversizedText(layer: Layer, area: Rectangle): AppThunk<Promise<Layer>> {
  return async dispatch => {
    if (layer.type !== 'text' || canLayerFit(layer, area)) {
      return layer;
    }
    const fonts = await dispatch(loadLayerFonts(layer));
    if (!fonts) {
      throw createOfflineError();
    }
    return fitTextLayer(layer, fonts, area);
  };
}

/** Changes the shirt in one undo step, and keeps every layer inside its print area. */
export function changeProduct({
  styleId,
  colorId,
}: Pick<DesignDocument, 'styleId' | 'colorId'>): AppThunk {
  return async (dispatch, getState) => {
    const design = selectOpenDesign(getState());
    const style = selectCatalogueIndex(getState()).stylesById.get(styleId);
    if (!design || !style) {
      return;
    }
    const document = { ...design.document, colorId };
    if (styleId !== design.style.id) {
      Object.assign(document, fitDocumentToStyle(document, design.style, style));
      for (const sideName of SIDE_NAMES) {
        const side = document[sideName];
        const area = style.printArea[sideName];
        const layers = side.layers.map(layer => dispatch(rewrapOversizedText(layer, area)));
        document[sideName] = { ...side, layers: await Promise.all(layers) };
      }
    }
    dispatch(editDocument({ document }));
  };
}

export function fixPrintFinding({ layer, fix }: PrintFinding): AppThunk {
  return async dispatch => {
    if (!fix) {
      return;
    }
    if (layer.type === 'text' && 'text' in fix) {
      await dispatch(setLayerText(layer, fix.text ?? ''));
    } else if ('fontSize' in fix && fix.fontSize) {
      await dispatch(restyleText(layer.id, { fontSize: fix.fontSize }));
    } else {
      dispatch(changeLayer(layer.id, fix));
    }
  };
}
