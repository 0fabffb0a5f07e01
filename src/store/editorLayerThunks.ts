import { t } from 'i18next';
import { resizeFrameWithin, rotateFrameWithin, type Rejection } from '../artwork/frameTransform';
import {
  canLayerFit,
  clampLayerPosition,
  getLayerFrame,
  isLayerInside,
  sortLayers,
} from '../artwork/geometry';
import { createLayerId } from '../artwork/layerFactory';
import { MAX_LAYER_COUNT } from '../artwork/limits';
import type { LayerChanges } from '../artwork/printCheck';
import { resizeLayer, shrinkLayerToFit } from '../artwork/resizeLayer';
import type { Layer, SideName } from '../artwork/types';
import type { Side } from '../services/api/generatedApi';
import { exceedsDesignGlyphLimit, findLayer, selectOpenDesign } from './editorSelectors';
import {
  editDocument,
  selectDocument,
  selectEditRejection,
  setEditRejection,
  setSelectedLayer,
} from './editorSlice';
import type { AppThunk } from './store';
import { showToast } from './toastSlice';

const DUPLICATE_OFFSET = 24;

export interface LayerTransform extends Partial<Pick<Layer, 'x' | 'y' | 'rotation'>> {
  /** Multiplies the layer's size. */
  factor?: number;
}

export function editSide(
  sideName: SideName,
  getChanges: (side: Side) => Partial<Side>,
  groupKey?: string,
): AppThunk<void> {
  return (dispatch, getState) => {
    const document = selectDocument(getState());
    if (document) {
      const side = { ...document[sideName], ...getChanges(document[sideName]) };
      dispatch(editDocument({ document: { ...document, [sideName]: side }, groupKey }));
    }
  };
}

/** Sets each layer's `z` to its index. */
function numberLayers(layers: Layer[]): Layer[] {
  return layers.map((layer, z) => (layer.z === z ? layer : { ...layer, z }));
}

/** Returns whether the visible side can take another layer, and tells the user if it cannot. */
export function checkLayerCapacity(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isFull = (selectOpenDesign(getState())?.side.layers.length ?? 0) >= MAX_LAYER_COUNT;
    if (isFull) {
      dispatch(showToast(t('editor.error.layerLimit', { limit: MAX_LAYER_COUNT }), 'error'));
    }
    return !isFull;
  };
}

/** Adds `layer` to the visible side, at `index` from the back or else in front, and selects it. */
export function addLayer(
  layer: Layer,
  groupKey?: string,
  index = MAX_LAYER_COUNT,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const design = selectOpenDesign(getState());
    if (!design || !dispatch(checkLayerCapacity())) {
      return false;
    }
    const layers = sortLayers(design.side.layers);
    layers.splice(index, 0, layer);
    dispatch(editSide(design.sideName, () => ({ layers: numberLayers(layers) }), groupKey));
    dispatch(setSelectedLayer(layer.id));
    return true;
  };
}

/** Edits the back-to-front list of layers on the side that holds `layerId`. */
function editLayerList(
  layerId: string,
  getLayers: (layers: Layer[], layer: Layer) => Layer[],
  groupKey?: string,
): AppThunk<void> {
  return (dispatch, getState) => {
    const match = findLayer(getState(), layerId);
    if (match) {
      const getChanges = (side: Side) => ({
        layers: numberLayers(getLayers(sortLayers(side.layers), match.layer)),
      });
      dispatch(editSide(match.sideName, getChanges, groupKey));
    }
  };
}

export function replaceLayer(layer: Layer, groupKey?: string): AppThunk<void> {
  const getLayers = (layers: Layer[]) =>
    layers.map(other => (other.id === layer.id ? layer : other));
  return editLayerList(layer.id, getLayers, groupKey);
}

export function deleteLayer(layerId: string, groupKey?: string): AppThunk<void> {
  return editLayerList(layerId, layers => layers.filter(({ id }) => id !== layerId), groupKey);
}

/** Moves a layer by `offset` positions; a positive `offset` moves it towards the front. */
export function reorderLayer(layerId: string, offset: number): AppThunk<void> {
  return editLayerList(layerId, (layers, layer) => {
    const reordered = layers.filter(other => other !== layer);
    reordered.splice(Math.max(0, layers.indexOf(layer) + offset), 0, layer);
    return reordered;
  });
}

export function duplicateLayer(layerId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const match = findLayer(getState(), layerId);
    if (!match) {
      return;
    }
    const { area } = match;
    const layer = { ...match.layer, id: createLayerId() };
    if (exceedsDesignGlyphLimit(getState(), layer)) {
      dispatch(showToast(t('editor.error.designFull'), 'error'));
    } else {
      const y = layer.y + (layer.y > area.h * 0.75 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
      dispatch(addLayer(clampLayerPosition({ ...layer, y }, area)));
    }
  };
}

/** Applies `changes` that need no text layout. An image that outgrows the area shrinks. */
export function changeLayer(
  layerId: string,
  changes: LayerChanges,
  groupKey?: string,
): AppThunk<void> {
  return (dispatch, getState) => {
    const match = findLayer(getState(), layerId);
    if (match) {
      const layer = { ...match.layer, ...changes } as Layer;
      dispatch(replaceLayer(shrinkLayerToFit(layer, match.area), groupKey));
    }
  };
}

/** Shows or clears the message for `rejection`. Consecutive rejections play one haptic. */
function reportRejection(rejection: Rejection | null): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const previous = selectEditRejection(getState());
    if (rejection && !previous) {
      services.playHaptic('warning');
    }
    if (rejection !== previous) {
      dispatch(setEditRejection(rejection));
    }
  };
}

/** Stores `layer`, or rejects it if it exceeds the print area at its position. */
export function replaceLayerIfInside(layer: Layer, groupKey?: string): AppThunk<void> {
  return (dispatch, getState) => {
    const area = findLayer(getState(), layer.id)?.area;
    if (!area) {
      return;
    }
    if (isLayerInside(layer, area)) {
      dispatch(replaceLayer(layer, groupKey));
      dispatch(reportRejection(null));
    } else {
      dispatch(reportRejection(canLayerFit(layer, area) ? 'atEdge' : 'tooLarge'));
    }
  };
}

/** A move is clamped to the print area. A resize or rotation that exceeds it is rejected. */
export function transformLayer(
  layerId: string,
  { factor = 1, ...placement }: LayerTransform,
  groupKey?: string,
): AppThunk<void> {
  return (dispatch, getState) => {
    const match = findLayer(getState(), layerId);
    if (match) {
      const layer = { ...resizeLayer(match.layer, factor), ...placement };
      const isMoved = 'x' in placement || 'y' in placement;
      const placed = isMoved ? clampLayerPosition(layer, match.area) : layer;
      dispatch(replaceLayerIfInside(placed, groupKey));
    }
  };
}

/** Rotates a layer towards `rotation`, and stops at the edge of the print area. */
export function rotateLayer(layerId: string, rotation: number, groupKey?: string): AppThunk<void> {
  return (dispatch, getState) => {
    const match = findLayer(getState(), layerId);
    if (match) {
      const { layer, area } = match;
      const { frame, rejection } = rotateFrameWithin(getLayerFrame(layer), rotation, area);
      dispatch(replaceLayer({ ...layer, rotation: frame.rotation }, groupKey));
      dispatch(reportRejection(rejection));
    }
  };
}

/** Zooms an image layer towards `scale`, and stops at the edge of the print area. */
export function zoomLayer(layerId: string, scale: number, groupKey?: string): AppThunk<void> {
  return (dispatch, getState) => {
    const match = findLayer(getState(), layerId);
    if (match?.layer.type === 'image') {
      const { layer, area } = match;
      const start = getLayerFrame(layer);
      const { frame, rejection } = resizeFrameWithin(start, scale / layer.scale, area);
      const zoomed = rejection
        ? resizeLayer(layer, frame.width / start.width)
        : { ...layer, scale };
      dispatch(replaceLayer(zoomed, groupKey));
      dispatch(reportRejection(rejection));
    }
  };
}
