import { createSelector } from '@reduxjs/toolkit';
import { MAX_DESIGN_GLYPH_COUNT } from '../artwork/limits';
import { SIDE_NAMES, type DesignDocument, type Layer, type SideName } from '../artwork/types';
import type { Rectangle, Side, Style, StyleColor } from '../services/api/generatedApi';
import { selectCatalogueIndex } from './catalogueIndex';
import { selectDocument, selectSideName } from './editorSlice';
import type { RootState } from './store';

/** The open document with its shirt and the side that the editor shows. */
export interface OpenDesign {
  document: DesignDocument;
  style: Style;
  color: StyleColor;
  sideName: SideName;
  side: Side;
  area: Rectangle;
}

/** Null without an open document, or if the catalogue lacks its shirt. */
export const selectOpenDesign = createSelector(
  [selectDocument, selectSideName, selectCatalogueIndex],
  (document, sideName, catalogue): OpenDesign | null => {
    const style = document && catalogue.stylesById.get(document.styleId);
    const color = document && catalogue.colorsById.get(document.colorId);
    if (!style || !color) {
      return null;
    }
    const area = style.printArea[sideName];
    return { document, style, color, sideName, side: document[sideName], area };
  },
);

/** Finds a layer on either side of the open document. */
export function findLayer(
  state: RootState,
  layerId: string,
): { layer: Layer; sideName: SideName; area: Rectangle } | null {
  const design = selectOpenDesign(state);
  for (const sideName of SIDE_NAMES) {
    const layer = design?.document[sideName].layers.find(({ id }) => id === layerId);
    if (design && layer) {
      return { layer, sideName, area: design.style.printArea[sideName] };
    }
  }
  return null;
}

/** Returns whether adding `layer`, or replacing the one with its id, gives too many glyphs. */
export function exceedsDesignGlyphLimit(state: RootState, layer: Layer): boolean {
  const otherLayers = SIDE_NAMES.flatMap(name => selectDocument(state)?.[name].layers ?? []).filter(
    ({ id }) => id !== layer.id,
  );
  const glyphCount = [layer, ...otherLayers]
    .filter(candidate => candidate.type === 'text')
    .reduce((count, { glyphs }) => count + glyphs.length, 0);
  return glyphCount > MAX_DESIGN_GLYPH_COUNT;
}
