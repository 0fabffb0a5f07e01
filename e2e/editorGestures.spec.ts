import type { Page } from '@playwright/test';
import { createUser } from './support/api';
import { openApp, pressButton } from './support/app';
import {
  addLibraryPhoto,
  enterText,
  getLayer,
  pressTool,
  saveDesign,
  startTextDesign,
  waitForArtwork,
} from './support/editor';
import { expect, test } from './support/fixtures';
import {
  dragBy,
  dragFingers,
  getBox,
  getCenter,
  getFingerPair,
  startTouches,
} from './support/touch';

/** Counts React commits and store updates through the hooks that their developer tools use. */
function installUpdateCounters(): void {
  const updateCounts = { commitCount: 0, dispatchCount: 0 };
  type StoreCreator = (...parameters: unknown[]) => { subscribe(listener: () => void): void };
  const composeEnhancers =
    (...enhancers: ((next: StoreCreator) => StoreCreator)[]) =>
    (createStore: StoreCreator): StoreCreator =>
    (...parameters) => {
      const store = enhancers.reduceRight(
        (next, enhance) => enhance(next),
        createStore,
      )(...parameters);
      store.subscribe(() => updateCounts.dispatchCount++);
      return store;
    };
  Object.assign(window, {
    updateCounts,
    __REDUX_DEVTOOLS_EXTENSION_COMPOSE__: () => composeEnhancers,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => updateCounts.commitCount++,
    },
  });
}

function getUpdateCounts(page: Page): Promise<{ commitCount: number; dispatchCount: number }> {
  return page.evaluate(() => Reflect.get(window, 'updateCounts'));
}

/** Returns the counts once they are equal in two samples a second apart. */
async function waitUntilIdle(page: Page): ReturnType<typeof getUpdateCounts> {
  let previous = '';
  async function isIdle(): Promise<boolean> {
    const current = JSON.stringify(await getUpdateCounts(page));
    const isUnchanged = current === previous;
    previous = current;
    return isUnchanged;
  }
  await expect.poll(isIdle, { intervals: [1000] }).toBe(true);
  return getUpdateCounts(page);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installUpdateCounters);
  await openApp(page, await createUser());
  await startTextDesign(page, 'Hello');
});

test('text dragged beyond the print area stops at its edge', async ({ page }) => {
  const area = await getBox(page.getByTestId('editor-canvas-print-area'));

  await dragBy(getLayer(page), { x: -180, y: 0 });

  await expect
    .poll(async () => Math.abs((await getBox(getLayer(page))).x - area.x))
    .toBeLessThan(1);
  const [layer] = (await saveDesign(page, 'At the edge')).front?.layers ?? [];
  expect(layer).toMatchObject({ inkWidth: expect.closeTo(2 * (layer?.x ?? 0), 1) });
});

test('two fingers move, resize and rotate a layer in one undo step', async ({ page }) => {
  const initialBox = await getBox(getLayer(page));
  const center = await getCenter(getLayer(page));

  await dragFingers(
    page,
    getFingerPair(center, { x: 20, y: 0 }),
    getFingerPair({ x: center.x, y: center.y + 70 }, { x: 20 * Math.sqrt(3), y: 20 }),
  );

  await expect.poll(async () => (await getCenter(getLayer(page))).y).toBeCloseTo(center.y + 70, 0);
  await pressButton(page, 'Undo');
  await expect.poll(() => getBox(getLayer(page))).toEqual(initialBox);
  await pressButton(page, 'Redo');
  expect((await saveDesign(page, 'Pinched')).front?.layers).toMatchObject([
    { fontSize: expect.closeTo(128, 0), rotation: expect.closeTo(30, 0) },
  ]);
});

test('the handles resize and rotate with one finger', async ({ page }) => {
  const { x, y } = await getBox(getLayer(page));
  const center = await getCenter(getLayer(page));

  await dragFingers(page, [{ x, y }], [{ x: 2 * x - center.x, y: 2 * y - center.y }]);
  await pressTool(page, 'Style');
  await expect(page.getByTestId('editor-text-size')).toHaveText('128');

  const handle = await getCenter(page.getByTestId('editor-handle-rotate'));
  const quarterTurn = { x: center.x - (handle.y - center.y), y: center.y + (handle.x - center.x) };
  await dragFingers(page, [handle], [quarterTurn]);
  await pressTool(page, 'Rotate');
  await expect(page.getByRole('slider', { name: 'Rotate' })).toHaveAttribute(
    'aria-valuetext',
    '90°',
  );
});

test('a pinch beyond the print area is rejected with a message', async ({ page }) => {
  const area = await getBox(page.getByTestId('editor-canvas-print-area'));
  await pressTool(page, 'Edit text');
  await enterText(page, 'Wonderful');
  const center = await getCenter(getLayer(page));

  const touches = await startTouches(page, ...getFingerPair(center, { x: 20, y: 0 }));
  await touches.moveTo(...getFingerPair(center, { x: 100, y: 0 }));
  await expect(page.getByTestId('editor-feedback-tooLarge')).toHaveCSS('opacity', '1');
  await touches.release();

  await expect
    .poll(async () => Math.abs((await getBox(getLayer(page))).width - area.width))
    .toBeLessThan(2);
});

test('a pinch and a drag on the crop frame reframe the photo', async ({ page }) => {
  await pressButton(page, 'Delete layer');
  await addLibraryPhoto(page);
  await pressTool(page, 'Crop');
  const stage = page.getByRole('img', { name: 'Crop frame' });
  const center = await getCenter(stage);

  await dragFingers(
    page,
    getFingerPair(center, { x: 80, y: 0 }),
    getFingerPair(center, { x: 40, y: 0 }),
  );
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '200%');
  await dragBy(stage, { x: -150, y: 0 });

  expect((await saveDesign(page, 'Cropped')).front?.layers).toMatchObject([
    { crop: { x: 0, y: expect.closeTo(0.25), w: expect.closeTo(0.5), h: expect.closeTo(0.5) } },
  ]);
});

test('with 20 layers a gesture causes no React commit or dispatch until it ends', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Duplicate layer' }).click({ clickCount: 19 });
  await expect(getLayer(page)).toHaveCount(20);
  await waitForArtwork(page);
  const center = await getCenter(getLayer(page).last());
  const rotateHandle = page.getByTestId('editor-handle-rotate');
  const initialCounts = await waitUntilIdle(page);

  const touches = await startTouches(page, ...getFingerPair(center, { x: 20, y: 0 }));
  await touches.moveTo(...getFingerPair({ x: center.x, y: center.y - 150 }, { x: 30, y: 10 }));
  await expect.poll(async () => (await getCenter(rotateHandle)).y).toBeLessThan(center.y - 80);

  expect(await getUpdateCounts(page)).toEqual(initialCounts);
  await touches.release();
  const finalCounts = await waitUntilIdle(page);
  expect(finalCounts.commitCount).toBeGreaterThan(initialCounts.commitCount);
  expect(finalCounts.dispatchCount).toBeGreaterThan(initialCounts.dispatchCount);
});
