import { EFFECTS, SCENE_CATALOGUE } from '../../../testing/effects';
import { renderOnServer, SCENE_TOLERANCE, TRANSPARENT_CORNER_PHOTO } from '../../../testing/parity';
import { cropBitmap, getMeanDifference } from '../../../testing/pixels';
import { createImageLayer } from '../../layerFactory';
import { getImageProgram } from '../imageProgram';

const AREA = { x: 0, y: 0, w: 150, h: 150 };
const TRANSPARENT_BOUNDS = { left: 101, top: 101, right: 150, bottom: 150 };

const createLayer = effectId =>
  createImageLayer(TRANSPARENT_CORNER_PHOTO, AREA, { x: 75, y: 75, scale: 0.75, effectId });

const renderings = {};

beforeAll(async () => {
  const sides = EFFECTS.map(({ id }) => ({ filterId: null, layers: [createLayer(id)] }));
  const results = renderOnServer(sides.map(side => ({ side, printArea: AREA, scale: 1 })));
  for (const [index, { preview, drawInApp }] of results.entries()) {
    renderings[EFFECTS[index].id] = { preview, scene: await drawInApp(sides[index]) };
  }
}, 300_000);

test('every shader effect compiles in CanvasKit', () => {
  const frame = { width: 1, height: 1 };
  const failedEffects = EFFECTS.filter(
    ({ id, kind }) =>
      kind === 'shader' && !getImageProgram(createLayer(id), SCENE_CATALOGUE, frame, 1),
  );

  expect(failedEffects).toEqual([]);
});

describe.each(EFFECTS.map(effect => effect.id))('%s', effectId => {
  test('CanvasKit and skia-python agree', () => {
    const { scene, preview } = renderings[effectId];

    expect(getMeanDifference(scene, preview)).toBeLessThanOrEqual(SCENE_TOLERANCE);
  });

  test('a transparent area receives no ink', () => {
    const { scene, preview } = renderings[effectId];

    expect(cropBitmap(scene, TRANSPARENT_BOUNDS).data.some(Boolean)).toBe(false);
    expect(cropBitmap(preview, TRANSPARENT_BOUNDS).data.some(Boolean)).toBe(false);
  });
});
