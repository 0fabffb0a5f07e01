/** Converts a source to layers, with each value rounded to the step of its editor control. */
import { placeCrop } from '../../src/artwork/crop';
import { IMAGE_BASE_SIZE, type Area } from '../../src/artwork/geometry';
import { createBlankText, createImageLayer } from '../../src/artwork/layerFactory';
import { rotatePoint, roundTo, toDegrees } from '../../src/artwork/math';
import { loadTextFonts } from '../../src/artwork/text/fontFallback';
import { getSpacingHeight, layoutText } from '../../src/artwork/text/layoutText';
import type { DesignDocument, SideName } from '../../src/artwork/types';
import type { ImageLayer, Side, TextLayer } from '../../src/services/api/generatedApi';
import { loadPackageFont } from '../../src/testing/fonts';
import { readProduct, readStarterPhoto, type Product } from './catalogueFiles';
import type { ImageSource, TemplateSource, TextSource } from './templateSource';

const MM_PER_CM = 10;
const FONT_SIZE_STEP = 2;
const CURVE_STEP = 2;

function roundToStep(value: number, step: number): number {
  return step * Math.round(value / step);
}

async function buildTextLayer(
  { size, x = 0, y, radius, ...properties }: TextSource,
  area: Area,
  pixelsPerMm: number,
): Promise<TextLayer> {
  const fontSize = roundToStep(size * pixelsPerMm, FONT_SIZE_STEP);
  const layer = { ...createBlankText(area), ...properties, fontSize };
  const fonts = await loadTextFonts(layer, loadPackageFont);
  if (radius) {
    const { advanceWidth } = layoutText(layer, fonts);
    const spacingRadius = radius * pixelsPerMm + getSpacingHeight(Math.sign(radius)) * fontSize;
    layer.curve = roundToStep(toDegrees(advanceWidth / spacingRadius), CURVE_STEP);
  }
  const { glyphs, inkWidth, inkHeight, origin } = layoutText(layer, fonts);
  const baselineOffset = rotatePoint(origin, layer.rotation);
  return {
    ...layer,
    x: roundTo(area.w / 2 + x * pixelsPerMm - baselineOffset.x, 1),
    y: roundTo(y * pixelsPerMm - baselineOffset.y, 1),
    glyphs,
    inkWidth,
    inkHeight,
  };
}

function buildImageLayer(
  { photoId, width, height, x = 0, y, crop, ...properties }: ImageSource,
  area: Area,
  pixelsPerMm: number,
): ImageLayer {
  const photo = readStarterPhoto(photoId);
  const { imageWidth, imageHeight } = photo;
  const photoPixelsPerMm = crop.size * Math.min(imageWidth / width, imageHeight / height);
  const cropWidth = roundTo((width * photoPixelsPerMm) / imageWidth, 4);
  const cropHeight = roundTo((height * photoPixelsPerMm) / imageHeight, 4);
  return {
    ...createImageLayer(photo, area),
    ...properties,
    x: roundTo(area.w / 2 + x * pixelsPerMm, 1),
    y: roundTo(y * pixelsPerMm, 1),
    scale: roundTo((Math.max(width, height) * pixelsPerMm) / IMAGE_BASE_SIZE, 2),
    crop: placeCrop(crop, cropWidth, cropHeight),
  };
}

async function buildSide(
  source: TemplateSource,
  sideName: SideName,
  product: Product,
): Promise<Side> {
  const area = product.printArea[sideName];
  const pixelsPerMm = product.pixelsPerCm / MM_PER_CM;
  const layers = (source[sideName] ?? []).map(async (layerSource, index) => {
    const layer =
      'text' in layerSource
        ? await buildTextLayer(layerSource, area, pixelsPerMm)
        : buildImageLayer(layerSource, area, pixelsPerMm);
    return { ...layer, id: `${sideName}-${index}`, z: index };
  });
  return { filterId: null, layers: await Promise.all(layers) };
}

export async function buildDocument(source: TemplateSource): Promise<DesignDocument> {
  const product = readProduct(source.colorId);
  return {
    styleId: product.styleId,
    colorId: source.colorId,
    front: await buildSide(source, 'front', product),
    back: await buildSide(source, 'back', product),
  };
}
