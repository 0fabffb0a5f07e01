import { t } from 'i18next';
import { canLayerFit, clampLayerPosition, sortLayers } from '../artwork/geometry';
import { createLayerId } from '../artwork/layerFactory';
import { MAX_LAYER_COUNT } from '../artwork/limits';
import type { LayerChanges } from '../artwork/printCheck';
import { resizeLayer, shrinkLayerToFit } from '../artwork/resizeLayer';
import type { Layer, SideName } from '../artwork/types';
import type { Side } from '../services/api/generatedApi';
import { findLayer, selectOpenDesign } from './editorSelectors';
import {
  editDocument,
  selectDocument,
  selectIsEditRejected,
  setEditRejected,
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
    if (match) {
      const { layer, area } = match;
      const y = layer.y + (layer.y > area.h * 0.75 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
      dispatch(addLayer(clampLayerPosition({ ...layer, id: createLayerId(), y }, area)));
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

/** Stores `layer`, moved into the print area, or rejects it if it is too large to fit. */
export function replaceLayerIfFits(layer: Layer, groupKey?: string): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const area = findLayer(getState(), layer.id)?.area;
    const canFit = area !== undefined && canLayerFit(layer, area);
    const wasRejected = selectIsEditRejected(getState());
    if (canFit) {
      dispatch(replaceLayer(clampLayerPosition(layer, area), groupKey));
    } else if (!wasRejected) {
      services.playHaptic('warning');
    }
    if (wasRejected === canFit) {
      dispatch(setEditRejected(!canFit));
    }
    return canFit;
  };
}

/** Moves, rotates and resizes a layer. Returns false if the result was rejected. */
export function transformLayer(
  layerId: string,
  { factor = 1, ...placement }: LayerTransform,
  groupKey?: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const layer = findLayer(getState(), layerId)?.layer;
    return (
      layer !== undefined &&
      dispatch(replaceLayerIfFits({ ...resizeLayer(layer, factor), ...placement }, groupKey))
    );
  };
}
