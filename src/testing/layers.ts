import { createImageLayer, DEFAULT_TEXT_STYLE } from '../artwork/layerFactory';
import { loadTextFonts } from '../artwork/text/fontFallback';
import { loadPackageFont } from './fonts';
import { createTextLayer } from './textLayers';

export const AREA = { x: 400, y: 300, w: 400, h: 500 };
export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };
export const PHOTO = {
  imageId: 'photo',
  imageUrl: '/photos/photo.png',
  imageWidth: 3000,
  imageHeight: 2000,
  sourceKind: 'album',
};

export function createPhoto(overrides = {}) {
  return { ...createImageLayer(PHOTO, AREA), ...overrides };
}

/** An image layer whose frame is `width` x `height`. */
export function createBox({ width = 100, height = 100, ...overrides } = {}) {
  const scale = Math.max(width, height) / 200;
  return createPhoto({ imageWidth: width * 20, imageHeight: height * 20, scale, ...overrides });
}

export function loadFontsFor(text, fontId = DEFAULT_TEXT_STYLE.fontId) {
  return loadTextFonts({ text, fontId }, loadPackageFont);
}

export function createText(text, overrides = {}, area = AREA) {
  return createTextLayer({ text, ...overrides }, area);
}
