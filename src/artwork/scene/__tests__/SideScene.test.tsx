import { drawAsImage } from '@shopify/react-native-skia';
import { makeMutable } from 'react-native-reanimated';
import { SCENE_CATALOGUE } from '../../../testing/effects';
import { encodeQuadrantImage, getPixel, readBitmap, runWithoutAct } from '../../../testing/pixels';
import { createQuadrantLayer, createSide } from '../../../testing/sceneFixtures';
import { decodeImageLevels } from '../imageLevels';
import { readImageColor } from '../readImageColor';
import { SideScene } from '../SideScene';

const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const TOP_RIGHT_CROP = { x: 0.5, y: 0, w: 0.5, h: 0.5 };

function createAssets(layers) {
  const levels = decodeImageLevels(encodeQuadrantImage());
  const images = new Map(layers.map(layer => [layer.imageId, levels]));
  return { catalogue: SCENE_CATALOGUE, fonts: new Map(), images };
}

/** Returns the pixel at the centre of the area's top-left quadrant. */
async function drawTopLeft(side, props = {}) {
  const assets = createAssets(side.layers);
  const scene = <SideScene side={side} assets={assets} pixelScale={1} {...props} />;
  const image = await runWithoutAct(() => drawAsImage(scene, { width: 200, height: 200 }));
  return getPixel(readBitmap(image), 50, 50);
}

test.each([
  ['an unchanged image is upright', {}, RED],
  ['rotation is clockwise', { rotation: 90 }, BLUE],
  ['flipX swaps left and right', { flipX: true }, GREEN],
  ['flipY swaps top and bottom', { flipY: true }, BLUE],
  ['a crop refers to the unflipped image', { crop: TOP_RIGHT_CROP, flipX: true }, GREEN],
  [
    'a cut-out matches the colour before the effect',
    { cutout: { colorHex: '#FF0000', tolerance: 0 }, effectId: 'lagoon' },
    TRANSPARENT,
  ],
  ['an effect that the catalogue lacks is left out', { effectId: 'newer-effect' }, RED],
])('%s', async (_name, overrides, expected) => {
  expect(await drawTopLeft(createSide(createQuadrantLayer(overrides)))).toEqual(expected);
});

test('the layer with the higher z is in front', async () => {
  const side = createSide(createQuadrantLayer({ z: 1, flipX: true }), createQuadrantLayer());

  expect(await drawTopLeft(side)).toEqual(GREEN);
});

test('the filter is applied after the effect', async () => {
  const layer = createQuadrantLayer({ effectId: 'mango' });

  const [red, green, blue] = await drawTopLeft({ ...createSide(layer), filterId: 'mono' });

  expect([green, blue]).toEqual([red, red]);
});

test.each([
  ['replaces the rotation of its layer', { rotation: 90 }, BLUE],
  ['replaces the size of its layer', { size: 0.2 }, TRANSPARENT],
  ['replaces the crop of its layer', { crop: TOP_RIGHT_CROP }, GREEN],
  ['leaves other layers in place', { id: 'other', rotation: 90 }, RED],
])('liveLayer %s', async (_name, overrides, expected) => {
  const layer = createQuadrantLayer();
  const placement = { id: layer.id, x: 100, y: 100, rotation: 0, size: 1 };
  const liveLayer = makeMutable({ ...placement, ...overrides });

  expect(await drawTopLeft(createSide(layer), { liveLayer })).toEqual(expected);
});

test.each([
  ['ignores the effect', { effectId: 'negative' }, '#FF0000'],
  ['follows the rotation', { rotation: 90 }, '#0000FF'],
  ['follows the crop', { crop: TOP_RIGHT_CROP }, '#00FF00'],
  ['is null on a transparent pixel', { flipX: true, flipY: true }, null],
  ['is null outside the frame', { scale: 0.2 }, null],
])('readImageColor %s', (_name, overrides, expected) => {
  const layer = createQuadrantLayer(overrides);

  expect(readImageColor(createAssets([layer]), layer, { x: 50, y: 50 })).toBe(expected);
});
