import { t } from 'i18next';
import { FONT_SIZE_RANGE, MAX_GLYPH_COUNT, MAX_TEXT_LENGTH } from '../artwork/limits';
import { clampNumber } from '../artwork/math';
import { fitTextLayer, wrapTextLayer, type TextLayerSource } from '../artwork/text/fitText';
import type { FontSet } from '../artwork/text/fontFace';
import {
  listCodePoints,
  listMissingCharacters,
  loadTextFonts,
  type TextSource,
} from '../artwork/text/fontFallback';
import { normalizeText } from '../artwork/text/normalizeText';
import type { Rectangle, TextLayer } from '../services/api/generatedApi';
import { loadFont } from '../services/fontLoader';
import { selectCatalogueIndex } from './catalogueIndex';
import { addLayer, deleteLayer, replaceLayer, replaceLayerIfInside } from './editorLayerThunks';
import { exceedsDesignGlyphLimit, findLayer, selectOpenDesign } from './editorSelectors';
import { selectDraftId } from './editorSlice';
import type { AppThunk } from './store';
import { showToast } from './toastSlice';

/** Why typed text is not on the shirt, or not all of it. */
export type TextProblem =
  | { kind: 'tooLong' | 'tooManyGlyphs' | 'designFull' | 'fontUnavailable' }
  | { kind: 'missingCharacters'; characters: string[] };

/** The latest request for each key. One that waited for a font must not overwrite a later one. */
const latestRequests = new Map<string, symbol>();

/** Returns a function that ends the request and reports whether it is still the latest. */
function startRequest(key: string): () => boolean {
  const request = Symbol(key);
  latestRequests.set(key, request);
  return () => latestRequests.get(key) === request && latestRequests.delete(key);
}

/** Resolves to null if a font cannot be downloaded. */
export function loadLayerFonts(source: TextSource): AppThunk<Promise<FontSet | null>> {
  return (_dispatch, getState, { services }) => {
    const { fontsById } = selectCatalogueIndex(getState());
    return loadTextFonts(source, fontId => {
      const font = fontsById.get(fontId);
      if (!font) {
        throw new Error(`fontId must be in the catalogue, got ${fontId}`);
      }
      return loadFont(services, font);
    }).catch(() => null);
  };
}

/** Sets the text of `source`, adding its layer if necessary. Text without ink is not a layer. */
export function setLayerText(
  source: TextLayerSource,
  typedText: string,
  groupKey?: string,
): AppThunk<Promise<TextProblem | null>> {
  return async (dispatch, getState) => {
    const finishRequest = startRequest(`${source.id}:text`);
    const draftId = selectDraftId(getState());
    const typed = { ...source, text: normalizeText(typedText) };
    if (listCodePoints(typed.text).length > MAX_TEXT_LENGTH) {
      return { kind: 'tooLong' };
    }
    const fonts = await dispatch(loadLayerFonts(typed));
    const design = selectOpenDesign(getState());
    if (!finishRequest() || !design || draftId !== selectDraftId(getState())) {
      return null;
    }
    if (!fonts) {
      return { kind: 'fontUnavailable' };
    }
    const match = findLayer(getState(), source.id);
    const layer = fitTextLayer(typed, fonts, match?.area ?? design.area);
    if (layer.glyphs.length > MAX_GLYPH_COUNT) {
      return { kind: 'tooManyGlyphs' };
    }
    if (exceedsDesignGlyphLimit(getState(), layer)) {
      return { kind: 'designFull' };
    }
    if (layer.glyphs.length === 0) {
      dispatch(deleteLayer(layer.id, groupKey));
    } else {
      dispatch(match ? replaceLayer(layer, groupKey) : addLayer(layer, groupKey, source.z));
    }
    const characters = listMissingCharacters(typed, fonts);
    return characters.length > 0 ? { kind: 'missingCharacters', characters } : null;
  };
}

/** Stops a `setLayerText` that is waiting for a font from editing the document. */
export function cancelLayerText(layerId: string): void {
  latestRequests.delete(`${layerId}:text`);
}

/** Loads the fonts for a text layer with `changes`, then calls `apply` on its current state. */
function editTextLayer(
  layerId: string,
  changes: Partial<TextLayer>,
  apply: (layer: TextLayer, fonts: FontSet, area: Rectangle) => AppThunk<unknown>,
): AppThunk {
  return async (dispatch, getState) => {
    const initial = findLayer(getState(), layerId)?.layer;
    if (initial?.type !== 'text') {
      return;
    }
    const finishRequest = startRequest(`${layerId}:${Object.keys(changes).join()}`);
    const source = { ...initial, ...changes };
    const fonts = await dispatch(loadLayerFonts(source));
    const match = findLayer(getState(), layerId);
    if (!finishRequest() || match?.layer.type !== 'text') {
      return;
    }
    const layer = { ...match.layer, ...changes };
    if (!fonts) {
      dispatch(showToast(t('editor.error.fontUnavailable'), 'error'));
    } else if (layer.text === source.text && layer.fontId === source.fontId) {
      dispatch(apply(layer, fonts, match.area));
    } else {
      await dispatch(editTextLayer(layerId, changes, apply));
    }
  };
}

/** Applies `changes` that need a new layout. Text that outgrows the area wraps, then shrinks. */
export function restyleText(
  layerId: string,
  changes: Partial<TextLayer>,
  groupKey?: string,
): AppThunk {
  return editTextLayer(layerId, changes, (source, fonts, area) => (dispatch, getState) => {
    const layer = fitTextLayer(source, fonts, area);
    if (layer.glyphs.length === 0 || layer.glyphs.length > MAX_GLYPH_COUNT) {
      dispatch(showToast(t('editor.error.fontLacksText'), 'error'));
    } else if (exceedsDesignGlyphLimit(getState(), layer)) {
      dispatch(showToast(t('editor.error.designFull'), 'error'));
    } else {
      dispatch(replaceLayer(layer, groupKey));
    }
  });
}

/** Sets the font size, within its range. An increase that exceeds the print area is rejected. */
export function setFontSize(layer: TextLayer, requestedSize: number): AppThunk {
  const fontSize = clampNumber(requestedSize, FONT_SIZE_RANGE.min, FONT_SIZE_RANGE.max);
  if (fontSize <= layer.fontSize) {
    // Smaller text can be wider, because a wrapped word returns to the previous line.
    return restyleText(layer.id, { fontSize });
  }
  return editTextLayer(layer.id, { fontSize }, (source, fonts, area) =>
    replaceLayerIfInside(wrapTextLayer(source, fonts, area)),
  );
}
