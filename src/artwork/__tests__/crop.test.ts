import fc from 'fast-check';
import { createPhoto, PROPERTY_OPTIONS } from '../../testing/layers';
import {
  flipCrop,
  FULL_CROP,
  getCropForAspectRatio,
  moveCrop,
  moveCropCorner,
  scaleCrop,
} from '../crop';
import { getCropSize } from '../geometry';

const CROP = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };

test('a square crop of a 3000 x 2000 photo is 2000 x 2000', () => {
  const crop = getCropForAspectRatio(createPhoto(), 1);

  expect(getCropSize(createPhoto({ crop }))).toEqual({ width: 2000, height: 2000 });
});

test('a moved crop stops at the edge of the photo', () => {
  expect(moveCrop(CROP, { x: 5, y: 0 })).toEqual({ ...CROP, x: 0.5 });
});

test('dragging a corner keeps the opposite corner still', () => {
  const crop = moveCropCorner(CROP, { x: -1, y: -1 }, { x: -0.125, y: -0.25 }, false);

  expect(crop).toEqual({ x: 0.125, y: 0, w: 0.625, h: 0.5 });
});

test('dragging a corner keeps a locked aspect ratio', () => {
  const crop = moveCropCorner(CROP, { x: 1, y: 1 }, { x: 0, y: 0.4 }, true);

  expect(crop.w / crop.h).toBeCloseTo(2);
});

test('a vertical flip mirrors the crop', () => {
  expect(flipCrop(CROP, { flipX: false, flipY: true })).toEqual({ ...CROP, y: 0.5 });
});

test('any sequence of crop edits gives a crop that the server accepts', () => {
  const anyNumber = fc.integer({ min: -200, max: 200 }).map(percent => percent / 100);
  const anyOffset = fc.record({ x: anyNumber, y: anyNumber });
  const anyCorner = fc.record({ x: fc.constantFrom(-1, 1), y: fc.constantFrom(-1, 1) });
  const anyEdit = fc.oneof(
    anyOffset.map(offset => crop => moveCrop(crop, offset)),
    anyNumber.map(factor => crop => scaleCrop(crop, factor)),
    fc.tuple(anyCorner, anyOffset, fc.boolean()).map(drag => crop => moveCropCorner(crop, ...drag)),
    fc
      .integer({ min: 1, max: 4000 })
      .map(imageHeight => crop => getCropForAspectRatio(createPhoto({ crop, imageHeight }), 1)),
  );
  const property = fc.property(fc.array(anyEdit), edits => {
    const { x, y, w, h } = edits.reduce((crop, applyEdit) => applyEdit(crop), FULL_CROP);
    return Math.min(x, y) >= 0 && Math.min(w, h) >= 0.01 && Math.max(x + w, y + h) <= 1 + 1e-6;
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
