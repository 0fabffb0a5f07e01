import fc from 'fast-check';
import boundsFixture from '../../../tooling/fixtures/layerBounds.json';
import { AREA, createBox, createPhoto, createText, PROPERTY_OPTIONS } from '../../testing/layers';
import { fitDocumentToStyle } from '../fitDocument';
import { clampLayerPosition, getLayerSize, isLayerInside } from '../geometry';
import { createHitTarget, findHitTarget } from '../hitTest';
import { createDocument } from '../layerFactory';
import { resizeLayer, shrinkLayerToFit } from '../resizeLayer';

const anyBox = fc
  .record({
    width: fc.integer({ min: 20, max: 1000 }),
    height: fc.integer({ min: 20, max: 1000 }),
    x: fc.integer({ min: -2000, max: 2000 }),
    y: fc.integer({ min: -2000, max: 2000 }),
    rotation: fc.integer({ min: -360, max: 360 }),
  })
  .map(createBox);

function fitLayers(layers, from, to) {
  const document = { ...createDocument('from', 'white'), front: { filterId: null, layers } };
  const createStyle = area => ({ id: 'to', printArea: { front: area, back: area } });
  return fitDocumentToStyle(document, createStyle(from), createStyle(to)).front.layers;
}

describe('bounds', () => {
  test.each(boundsFixture.cases)('a layer $name has isInside $isInside', ({ isInside, ...box }) => {
    expect(isLayerInside(createBox(box), boundsFixture.printArea)).toBe(isInside);
  });

  test('a layer dragged past the left edge stops at it', () => {
    expect(clampLayerPosition(createBox({ x: -500 }), AREA).x).toBe(50);
  });

  test('a 100 x 100 layer at 45 degrees stops 70.71 inside the left edge', () => {
    expect(clampLayerPosition(createBox({ x: -500, rotation: 45 }), AREA).x).toBeCloseTo(70.71);
  });

  test("an image's frame has the proportions of its crop", () => {
    const layer = createPhoto({ scale: 1, crop: { x: 0, y: 0, w: 1 / 3, h: 1 } });

    expect(getLayerSize(layer)).toEqual({ width: 100, height: 200 });
  });

  test('any layer is inside the area after shrinkLayerToFit', () => {
    const property = fc.property(anyBox, box => isLayerInside(shrinkLayerToFit(box, AREA), AREA));

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('resizeLayer', () => {
  test('text changes its font size and keeps scale 1', async () => {
    const layer = resizeLayer(await createText('Hello', { fontSize: 40 }), 1.5);

    expect(layer).toMatchObject({ fontSize: 60, scale: 1 });
  });

  test('resized text has the ink width of a new layout at that size', async () => {
    const layer = resizeLayer(await createText('Hello', { fontSize: 40 }), 1.5);

    expect(layer.inkWidth).toBeCloseTo((await createText('Hello', { fontSize: 60 })).inkWidth, 1);
  });

  test('an image does not shrink below scale 0.1', () => {
    expect(resizeLayer(createPhoto(), 0.001).scale).toBe(0.1);
  });
});

describe('fitDocumentToStyle', () => {
  test('a narrower area scales the whole composition', () => {
    const [layer] = fitLayers([createBox({ x: 100, y: 200 })], AREA, { w: 200, h: 250 });

    expect(layer).toMatchObject({ x: 50, y: 100, scale: 0.25 });
  });

  test('returning to the first style restores the composition', () => {
    const layers = [createBox({ x: 100, y: 200 })];
    const smallArea = { w: 200, h: 200 };

    expect(fitLayers(fitLayers(layers, AREA, smallArea), smallArea, AREA)).toEqual(layers);
  });

  test('any layers are inside any new area', () => {
    const length = fc.integer({ min: 150, max: 700 });
    const property = fc.property(fc.array(anyBox), length, length, (boxes, w, h) => {
      const layers = boxes.map(box => shrinkLayerToFit(box, AREA));
      return fitLayers(layers, AREA, { w, h }).every(layer => isLayerInside(layer, { w, h }));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findHitTarget', () => {
  const findLayerId = (layers, point) =>
    findHitTarget(layers.map(createHitTarget), point, 80)?.layerId;
  const center = { x: 200, y: 200 };

  test('the front layer takes the touch', () => {
    expect(findLayerId([createBox({ id: 'front' }), createBox({ id: 'back' })], center)).toBe(
      'front',
    );
  });

  test('a photo inside a ring of text takes a touch in its middle', async () => {
    const ring = await createText('AROUND THE WORLD IN EIGHTY DAYS', { curve: 340, ...center });

    expect(findLayerId([ring, createBox({ id: 'photo' })], center)).toBe('photo');
  });

  test('a thin layer takes a touch beside it', () => {
    expect(findLayerId([createBox({ id: 'thin', height: 4 })], { x: 200, y: 230 })).toBe('thin');
  });

  test("a touch in the corner of a rotated layer's bounds misses it", () => {
    expect(findLayerId([createBox({ rotation: 45 })], { x: 260, y: 260 })).toBeUndefined();
  });
});
