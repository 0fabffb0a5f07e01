import { clampOffset, zoomAroundPoint } from '../zoomTransform';

const VIEWPORT = { width: 360, height: 600 };

test('zooming keeps the content under the fingers stationary', () => {
  const transform = zoomAroundPoint({ scale: 1, x: 0, y: 0 }, 3, { x: 230, y: 280 }, VIEWPORT);

  expect(transform).toEqual({ scale: 3, x: -100, y: 40 });
});

test('zooming out stops at the whole shirt, centred', () => {
  const { scale, x, y } = zoomAroundPoint(
    { scale: 3, x: 200, y: 90 },
    0.2,
    { x: 0, y: 0 },
    VIEWPORT,
  );

  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});

test('panning stops at the edges of the preview', () => {
  expect(clampOffset({ scale: 2, x: 900, y: -900 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 180,
    y: -120,
  });
});
