import fc from 'fast-check';
import { AREA, createBox, PROPERTY_OPTIONS } from '../../testing/layers';
import { NO_CHANGE, transformFrame } from '../frameTransform';
import { isLayerInside } from '../geometry';

const START = { x: 100, y: 100, width: 100, height: 50, rotation: 0 };
const FULL_AREA = { x: 200, y: 250, width: 400, height: 500, rotation: 0 };

function applyChange(change, start = START, previous = start) {
  const factorRange = { min: 0.2, max: 10 };
  return transformFrame({
    start,
    previous,
    change: { ...NO_CHANGE, ...change },
    factorRange,
    area: AREA,
  });
}

test('a move, a resize and a rotation apply together', () => {
  const { frame } = applyChange({ translationX: 40, translationY: 60, factor: 2, rotation: 20 });

  expect(frame).toEqual({ x: 140, y: 160, width: 200, height: 100, rotation: 20 });
});

test('a drag near the centre line snaps to it', () => {
  expect(applyChange({ translationX: 95 })).toMatchObject({ frame: { x: 200 }, isSnappedX: true });
});

test('a rotation near a right angle snaps to it', () => {
  expect(applyChange({ rotation: 88 }).frame.rotation).toBe(90);
});

test('a drag keeps a slight rotation', () => {
  expect(applyChange({ translationX: 10 }, { ...START, rotation: 2 }).frame.rotation).toBe(2);
});

test('a resize stops at the nearest edge without moving the frame', () => {
  expect(applyChange({ factor: 3 })).toMatchObject({
    frame: { x: 100, y: 100, width: 200 },
    rejection: 'atEdge',
  });
});

test('a resize of a centred frame stops at the width of the area', () => {
  expect(applyChange({ factor: 8 }, { ...START, x: 200 })).toMatchObject({
    frame: { width: 400 },
    rejection: 'tooLarge',
  });
});

test('a rotation stops at the nearest edge without moving the frame', () => {
  expect(applyChange({ rotation: 60 }, { ...START, y: 40 })).toMatchObject({
    frame: { x: 100, y: 40, rotation: 19 },
    rejection: 'atEdge',
  });
});

test('a rotation across 180 degrees stops at the edge beyond it', () => {
  const start = { ...START, y: 40, rotation: 170 };

  expect(applyChange({ rotation: 70 }, start).frame.rotation).toBe(-161);
});

test('a drag during a pinch is clamped', () => {
  const previous = applyChange({ factor: 1.5 }).frame;

  expect(applyChange({ factor: 1.5, translationX: -300 }, START, previous)).toMatchObject({
    frame: { x: 75, width: 150 },
    rejection: null,
  });
});

test('a resize stops at the minimum factor', () => {
  expect(applyChange({ factor: 0.01 }).frame.width).toBe(20);
});

test('a rotation that would leave the area is rejected', () => {
  expect(applyChange({ rotation: 20 }, FULL_AREA)).toMatchObject({
    frame: FULL_AREA,
    rejection: 'tooLarge',
  });
});

test('a rotation fits once the same gesture has shrunk the frame', () => {
  expect(applyChange({ rotation: 20, factor: 0.5 }, FULL_AREA).frame.rotation).toBe(20);
});

test('the frame is inside the area after any sequence of updates', () => {
  const anyChange = fc.record({
    translationX: fc.integer({ min: -900, max: 900 }),
    translationY: fc.integer({ min: -900, max: 900 }),
    factor: fc.integer({ min: -100, max: 1200 }).map(percent => percent / 100),
    rotation: fc.integer({ min: -720, max: 720 }),
  });
  const property = fc.property(fc.array(anyChange), changes => {
    const frame = changes.reduce(
      (previous, change) => applyChange(change, START, previous).frame,
      START,
    );
    return isLayerInside(createBox(frame), AREA) && Math.abs(frame.rotation) <= 180;
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
