import type { Page } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';
import type { OrderDetail } from '../src/services/api/generatedApi';
import { createCredentials, getCatalogue } from './support/api';
import { openTab, pressButton } from './support/app';
import { signUp } from './support/auth';
import { completeCheckout, expectOrderStatus, getPrintFilePath } from './support/checkout';
import { addLibraryPhoto, pressTool, saveDesign, startTextDesign } from './support/editor';
import { expect, test } from './support/fixtures';

interface Point {
  x: number;
  y: number;
}

/** Returns the PNG's size, and whether a small square around each point holds any ink. */
function inspectPrintFile(page: Page, filePath: string, points: Point[]) {
  return page.evaluate(
    async ({ base64, centres }) => {
      const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d', {
        willReadFrequently: true,
      })!;
      context.drawImage(image, 0, 0);
      const hasInk = centres.map(({ x, y }) =>
        context.getImageData(x - 100, y - 100, 200, 200).data.some(value => value > 0),
      );
      return { width: image.width, height: image.height, hasInk };
    },
    { base64: readFileSync(filePath, 'base64'), centres: points },
  );
}

test('a new user designs, publishes and orders a shirt', async ({ page }) => {
  const title = `Aloha ${Date.now()}`;
  await page.goto('/');
  await signUp(page, 'Kai Mahoe', createCredentials());

  await startTextDesign(page, 'ALOHA');
  await pressTool(page, 'Done');
  await addLibraryPhoto(page);
  const design = await saveDesign(page, title, 'Public');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await pressButton(page, 'Back');
  await openTab(page, 'Feed');
  await pressButton(page, new RegExp(`^${title}`));
  await pressButton(page, 'Order');
  const payment = page.waitForResponse('**/payment', { timeout: 0 });
  await completeCheckout(page, { size: 'M', quantity: 2 });
  await expectOrderStatus(page, 'Paid');

  const order: OrderDetail = await (await payment).json();
  expect(order).toMatchObject({ designId: design.id, size: 'M', quantity: 2 });
  const printFilePath = getPrintFilePath(order.id, 'front');
  await expect.poll(() => existsSync(printFilePath)).toBe(true);

  const style = (await getCatalogue()).styles.find(({ id }) => id === design.styleId)!;
  const scale = 3600 / style.printArea.front.w;
  const layerCentres = design.front!.layers.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  expect(
    await inspectPrintFile(page, printFilePath, [...layerCentres, { x: 100, y: 4700 }]),
  ).toEqual({
    width: 3600,
    height: 4800,
    hasInk: [true, true, false],
  });
});
