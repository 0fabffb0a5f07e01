import type { Locator, Page } from '@playwright/test';
import type { Point, Size } from '../../src/artwork/math';

const MOVE_STEP_COUNT = 5;

interface Touches {
  /** Moves each finger in a straight line to its point. */
  moveTo(...points: Point[]): Promise<void>;
  release(): Promise<void>;
}

export async function getBox(locator: Locator): Promise<Point & Size> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`locator must be visible, got ${locator}`);
  }
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each point, as real touch events. */
export async function startTouches(page: Page, ...startPoints: Point[]): Promise<Touches> {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  let currentPoints = startPoints;
  await sendTouches('touchStart', startPoints);
  return {
    async moveTo(...endPoints) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        const points = currentPoints.map((from, index) => {
          const to = endPoints[index] ?? from;
          return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
        });
        await sendTouches('touchMove', points);
      }
      currentPoints = endPoints;
    },
    async release() {
      await sendTouches('touchEnd', []);
      await session.detach();
    },
  };
}

export async function dragFingers(page: Page, from: Point[], to: Point[]): Promise<void> {
  const touches = await startTouches(page, ...from);
  await touches.moveTo(...to);
  await touches.release();
}

export async function dragBy(locator: Locator, offset: Point): Promise<void> {
  const from = await getCenter(locator);
  await dragFingers(locator.page(), [from], [{ x: from.x + offset.x, y: from.y + offset.y }]);
}

/** Returns two points, `offset` before and after `center`. */
export function getFingerPair(center: Point, offset: Point): Point[] {
  return [-1, 1].map(sign => ({ x: center.x + sign * offset.x, y: center.y + sign * offset.y }));
}
