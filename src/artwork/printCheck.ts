import type {
  Filter,
  ImageLayer,
  Style,
  StyleColor,
  TextLayer,
} from '../services/api/generatedApi';
import { applyColorMatrix, getColorDistance, getContrastingInk, getContrastRatio } from './color';
import { getCropSize, getLayerFrame, IMAGE_BASE_SIZE } from './geometry';
import { isPointInFrame } from './hitTest';
import { IMAGE_SCALE_RANGE } from './limits';
import { SIDE_NAMES, type DesignDocument, type Layer, type SideName } from './types';

const MIN_DPI = 150;
const MIN_IMAGE_LONG_SIDE = 1000;
const MIN_FONT_SIZE_CM = 0.7;
const MIN_CONTRAST_RATIO = 1.5;
/** Colours this far apart differ in hue enough to be read at equal luminance. */
const MIN_COLOR_DISTANCE = 120;
/** A thinner outline, in em, does not make text readable by itself. */
const MIN_READABLE_OUTLINE_WIDTH = 0.01;
const CM_PER_INCH = 2.54;

export type LayerChanges = Partial<TextLayer> | Partial<ImageLayer>;

interface Problem {
  kind: 'lowResolution' | 'smallImage' | 'lowContrast' | 'smallText' | 'missingCharacters';
  /** The change to the layer that improves the print, if there is one. */
  fix: LayerChanges | null;
  characters?: string[];
}

export interface PrintFinding extends Problem {
  sideName: SideName;
  layer: Layer;
}

interface PrintCheckOptions {
  filtersById?: ReadonlyMap<string, Filter>;
  /** The characters that no font has, by layer id. */
  missingCharacters?: ReadonlyMap<string, string[]>;
}

/** Returns the largest `scale`, in whole percent, at which the crop prints at `MIN_DPI`. */
export function getMaxSharpScale(layer: ImageLayer, pixelsPerCm: number): number {
  return Math.floor((100 * layer.scale * getEffectiveDpi(layer, pixelsPerCm)) / MIN_DPI) / 100;
}

export function getEffectiveDpi(layer: ImageLayer, pixelsPerCm: number): number {
  const { width, height } = getCropSize(layer);
  const printedInches = (IMAGE_BASE_SIZE * layer.scale) / pixelsPerCm / CM_PER_INCH;
  return Math.max(width, height) / printedInches;
}

function checkResolution(layer: ImageLayer, pixelsPerCm: number): Problem[] {
  const isSharp = getEffectiveDpi(layer, pixelsPerCm) >= MIN_DPI;
  const scale = getMaxSharpScale(layer, pixelsPerCm);
  const fix = !isSharp && scale >= IMAGE_SCALE_RANGE.min ? { scale } : null;
  if (Math.max(layer.imageWidth, layer.imageHeight) < MIN_IMAGE_LONG_SIDE) {
    return [{ kind: 'smallImage', fix }];
  }
  return isSharp ? [] : [{ kind: 'lowResolution', fix }];
}

function checkFontSize(layer: TextLayer, pixelsPerCm: number): Problem[] {
  const fontSize = Math.round(MIN_FONT_SIZE_CM * pixelsPerCm);
  return Math.round(layer.fontSize) < fontSize ? [{ kind: 'smallText', fix: { fontSize } }] : [];
}

function checkContrast(layer: TextLayer, shirtHex: string, filter?: Filter): Problem[] {
  const hasOutline = layer.outlineWidth >= MIN_READABLE_OUTLINE_WIDTH;
  const isReadable = (hasOutline ? [layer.colorHex, layer.outlineColorHex] : [layer.colorHex])
    .map(hex => (filter ? applyColorMatrix(hex, filter.matrix) : hex))
    .some(
      hex =>
        getContrastRatio(hex, shirtHex) >= MIN_CONTRAST_RATIO ||
        getColorDistance(hex, shirtHex) >= MIN_COLOR_DISTANCE,
    );
  const isOnlyEmoji = layer.glyphs.every(glyph => glyph.colorHex);
  return isReadable || isOnlyEmoji
    ? []
    : [{ kind: 'lowContrast', fix: { colorHex: getContrastingInk(shirtHex) } }];
}

function checkCharacters(layer: TextLayer, characters: string[] = []): Problem[] {
  const text = characters.reduce((rest, character) => rest.replaceAll(character, ''), layer.text);
  return text === layer.text ? [] : [{ kind: 'missingCharacters', fix: { text }, characters }];
}

function isOverImage(text: TextLayer, layers: Layer[]): boolean {
  return layers.some(
    layer =>
      layer.type === 'image' && layer.z < text.z && isPointInFrame(text, getLayerFrame(layer), 0),
  );
}

/** Lists what may print badly. Findings are advice and never prevent saving. */
export function checkPrint(
  document: Pick<DesignDocument, SideName>,
  { pixelsPerCm }: Pick<Style, 'pixelsPerCm'>,
  color: Pick<StyleColor, 'hex'>,
  { filtersById, missingCharacters }: PrintCheckOptions = {},
): PrintFinding[] {
  return SIDE_NAMES.flatMap(sideName => {
    const { layers, filterId } = document[sideName];
    const filter = filterId ? filtersById?.get(filterId) : undefined;
    return layers.flatMap(layer => {
      const problems =
        layer.type === 'image'
          ? checkResolution(layer, pixelsPerCm)
          : [
              ...checkCharacters(layer, missingCharacters?.get(layer.id)),
              ...(isOverImage(layer, layers) ? [] : checkContrast(layer, color.hex, filter)),
              ...checkFontSize(layer, pixelsPerCm),
            ];
      return problems.map(problem => ({ ...problem, sideName, layer }));
    });
  });
}
