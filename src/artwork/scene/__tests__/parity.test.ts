import { PACKAGE_FONTS } from '../../../testing/fonts';
import {
  PHOTO,
  renderOnServer,
  SCENE_TOLERANCE,
  TRANSPARENT_CORNER_PHOTO,
} from '../../../testing/parity';
import { getInkBounds, getMeanDifference, getPixel } from '../../../testing/pixels';
import { createTextLayer } from '../../../testing/textLayers';
import { clampLayerPosition } from '../../geometry';
import { createImageLayer } from '../../layerFactory';

const PRINT_TOLERANCE = 8;
const BOUNDS_TOLERANCE_MM = 0.5;
const PIXELS_PER_MM = 1.44;
const AREA = { x: 0, y: 0, w: 260, h: 220 };
const CENTER = { x: AREA.w / 2, y: AREA.h / 2 };
const SQUARE_CROP = { x: 0.1, y: 0.1, w: 0.45, h: 0.8 };
const CUTOUT = { colorHex: '#4DB3CC', tolerance: 0.4 };

function createText(properties) {
  const source = { text: 'Hello', fontId: 'anton', fontSize: 90, ...CENTER, ...properties };
  return createTextLayer(source, AREA);
}

const createImage = properties =>
  createImageLayer(PHOTO, AREA, { scale: 1, ...CENTER, ...properties });
const createSide = async (layers, filterId = null) => ({
  filterId,
  layers: await Promise.all(layers),
});
const createTextSide = properties => createSide([createText(properties)]);
const createImageSide = properties => createSide([createImage(properties)]);

const SIDES = {
  'coloured text': createTextSide({ colorHex: '#C8322B' }),
  'rotated text': createTextSide({ rotation: 25 }),
  'text curved up': createTextSide({ curve: 140 }),
  'text curved down': createTextSide({ curve: -140 }),
  'outlined text': createTextSide({ outlineWidth: 0.1, outlineColorHex: '#E9B03C' }),
  'a dot with a wide outline': createTextSide({
    text: '.',
    fontId: 'cinzel',
    fontSize: 200,
    outlineWidth: 0.2,
  }),
  'letter spacing': createTextSide({ letterSpacing: 0.15 }),
  'aligned lines': createTextSide({ text: 'Swim\nby', align: 'right', lineSpacing: 0.9 }),
  'a joined script': createTextSide({ text: 'fjord', fontId: 'pacifico' }),
  emoji: createTextSide({ text: '👧🏽🇯🇵', outlineWidth: 0.05 }),
  Arabic: createTextSide({ text: 'مرحبا 123' }),
  'fallback fonts': createTextSide({ text: 'Hi ₪ 你好' }),
  'a rotated, scaled photo': createImageSide({ rotation: -17, scale: 1.1 }),
  'a transparent image': createImageSide(TRANSPARENT_CORNER_PHOTO),
  'a crop': createImageSide({ crop: SQUARE_CROP }),
  'a crop flipped horizontally': createImageSide({ crop: SQUARE_CROP, flipX: true }),
  'a crop flipped vertically': createImageSide({ crop: SQUARE_CROP, flipY: true }),
  'rounded corners': createImageSide({ shape: 'rounded' }),
  'an oval': createImageSide({ shape: 'oval' }),
  'an arch': createImageSide({ shape: 'arch', crop: SQUARE_CROP }),
  'a low arch': createImageSide({ shape: 'arch', crop: { x: 0, y: 0.2, w: 1, h: 0.6 } }),
  'a circle': createImageSide({ shape: 'circle', crop: SQUARE_CROP }),
  'a heart': createImageSide({ shape: 'heart', crop: SQUARE_CROP, flipY: true }),
  'a star': createImageSide({ shape: 'star', crop: SQUARE_CROP }),
  'a cut-out': createImageSide({ cutout: CUTOUT }),
  'a cut-out with a matrix effect': createImageSide({ cutout: CUTOUT, effectId: 'mango' }),
  'a cut-out with a shader effect': createImageSide({ cutout: CUTOUT, effectId: 'watercolour' }),
  'a shader effect': createImageSide({ effectId: 'lagoon' }),
  'an effect on a flipped crop': createImageSide({
    effectId: 'stained-glass',
    crop: SQUARE_CROP,
    flipX: true,
  }),
  'a filter over stacked layers': createSide(
    [
      createText({ z: 2, colorHex: '#1FA58A', outlineWidth: 0.06 }),
      createImage({ z: 1, effectId: 'slide-film', cutout: CUTOUT }),
      createImage({ z: 0, effectId: 'ember', crop: SQUARE_CROP }),
    ],
    'dusk',
  ),
};

const EDGE_TARGETS = { left: { x: -999 }, right: { x: 999 }, top: { y: -999 }, bottom: { y: 999 } };
const EDGE_MARGIN = 20;

const renderings = {};
const edgeRenderings = {};
let fontSide;
let fontRenderings;

/** Drags `fjord` to an edge, and adds a margin to the area so that any overhang is printed. */
async function createEdgeRequest(target) {
  const text = await createText({ text: 'fjord', fontId: 'pacifico' });
  const layer = clampLayerPosition({ ...text, ...target }, AREA);
  const insetLayer = { ...layer, x: layer.x + EDGE_MARGIN, y: layer.y + EDGE_MARGIN };
  const largerArea = { ...AREA, w: AREA.w + 2 * EDGE_MARGIN, h: AREA.h + 2 * EDGE_MARGIN };
  return { side: await createSide([insetLayer]), printArea: largerArea };
}

beforeAll(async () => {
  const sides = await Promise.all(Object.values(SIDES));
  const fonts = PACKAGE_FONTS.filter(font => font.category !== 'fallback');
  fontSide = await createSide(fonts.map(({ id }) => createText({ id, fontId: id, text: 'Åfj' })));
  const results = renderOnServer([
    ...sides.map(side => ({ side, printArea: AREA })),
    ...(await Promise.all(Object.values(EDGE_TARGETS).map(createEdgeRequest))),
    ...fontSide.layers.map(layer => ({
      side: { ...fontSide, layers: [layer] },
      printArea: AREA,
      scale: 1,
    })),
  ]);
  for (const [index, name] of Object.keys(SIDES).entries()) {
    const rendering = results.shift();
    renderings[name] = { ...rendering, scene: await rendering.drawInApp(sides[index]) };
  }
  Object.keys(EDGE_TARGETS).forEach(edge => (edgeRenderings[edge] = results.shift()));
  fontRenderings = results;
}, 300_000);

function getBoundsErrorMm(first, second, scale) {
  const [firstBounds, secondBounds] = [getInkBounds(first), getInkBounds(second)];
  const errors = Object.keys(firstBounds).map(edge => firstBounds[edge] - secondBounds[edge]);
  return Math.max(...errors.map(Math.abs)) / scale / PIXELS_PER_MM;
}

describe.each(Object.keys(SIDES))('%s', name => {
  test('the scene matches the preview', () => {
    const { scene, preview, scale } = renderings[name];

    expect(getMeanDifference(scene, preview)).toBeLessThanOrEqual(SCENE_TOLERANCE);
    expect(getBoundsErrorMm(scene, preview, scale)).toBeLessThanOrEqual(BOUNDS_TOLERANCE_MM);
  });

  test('the print file matches the preview', () => {
    const { printFile, preview, scale } = renderings[name];

    expect(getMeanDifference(printFile, preview)).toBeLessThanOrEqual(PRINT_TOLERANCE);
    expect(getBoundsErrorMm(printFile, preview, scale)).toBeLessThanOrEqual(BOUNDS_TOLERANCE_MM);
  });
});

test.each([
  ['text shifted by 2 mm', 'coloured text', { x: CENTER.x + 2 * PIXELS_PER_MM }],
  ['a photo shifted by 2 mm', 'a crop', { y: CENTER.y + 2 * PIXELS_PER_MM }],
  ['another effect', 'a shader effect', { effectId: 'spearmint' }],
])('the comparison rejects %s', async (_description, name, change) => {
  const { drawInApp, preview, printFile } = renderings[name];
  const side = await SIDES[name];

  const changed = await drawInApp({ ...side, layers: [{ ...side.layers[0], ...change }] });

  expect(getMeanDifference(changed, preview)).toBeGreaterThan(SCENE_TOLERANCE);
  expect(getMeanDifference(changed, printFile)).toBeGreaterThan(PRINT_TOLERANCE);
});

test('a wide outline leaves no hole around a dot', () => {
  const { printFile, scale } = renderings['a dot with a wide outline'];
  const [x, y] = [CENTER.x * scale, CENTER.y * scale];

  const alphas = Array.from(
    { length: 40 * scale },
    (_, index) => getPixel(printFile, x + index, y)[3],
  );

  expect(Math.min(...alphas)).toBe(255);
});

test.each(Object.keys(EDGE_TARGETS))('fjord in Pacifico ends exactly at the %s edge', edge => {
  const { printFile, scale } = edgeRenderings[edge];
  const areaEdges = { left: 0, top: 0, right: AREA.w, bottom: AREA.h };

  expect(getInkBounds(printFile)[edge]).toBe((areaEdges[edge] + EDGE_MARGIN) * scale);
});

test('the server measures the same ink size as the app in every font', () => {
  const mismatchedLayers = fontSide.layers.filter((layer, index) => {
    const [width, height] = fontRenderings[index].layerSizes[layer.id];
    return Math.hypot(width - layer.inkWidth, height - layer.inkHeight) > 0.1;
  });

  expect(mismatchedLayers.map(layer => layer.fontId)).toEqual([]);
});

test('the scene matches the preview in every font', async () => {
  const mismatches = [];
  for (const [index, layer] of fontSide.layers.entries()) {
    const { drawInApp, preview } = fontRenderings[index];
    const scene = await drawInApp({ ...fontSide, layers: [layer] });
    const difference = getMeanDifference(scene, preview);
    if (!(difference <= SCENE_TOLERANCE)) {
      mismatches.push({ fontId: layer.fontId, difference });
    }
  }

  expect(mismatches).toEqual([]);
});
