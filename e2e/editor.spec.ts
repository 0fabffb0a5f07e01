import type { Page } from '@playwright/test';
import { API_URL } from './support/environment';
import { createUser } from './support/api';
import { openApp, pressButton } from './support/app';
import {
  addLibraryPhoto,
  chooseOption,
  enterText,
  getLayer,
  pressTool,
  saveDesign,
  startTextDesign,
  waitForArtwork,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { dragBy, getBox } from './support/touch';

/** Returns the fraction of the image's pixels that are a strong red. */
function measureRedFraction(page: Page, image: Buffer): Promise<number> {
  return page.evaluate(async base64 => {
    const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(200, 200).getContext('2d')!;
    context.drawImage(bitmap, 0, 0, 200, 200);
    const { data } = context.getImageData(0, 0, 200, 200);
    const isRed = (value: number, index: number) =>
      index % 4 === 0 && value > data[index + 1]! + 80;
    return data.filter(isRed).length / (data.length / 4);
  }, image.toString('base64'));
}

async function measureRedInk(page: Page): Promise<number> {
  const clip = await getBox(page.getByTestId('editor-canvas-print-area'));
  return measureRedFraction(page, await page.screenshot({ clip }));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await createUser());
  await startTextDesign(page, 'Hello');
});

test('a font, a colour and three size steps change the text and its preview', async ({ page }) => {
  await chooseOption(page, 'Archivo Black');
  await pressTool(page, 'Style');
  const initialSize = Number(await page.getByTestId('editor-text-size').textContent());
  const initialRedInk = await measureRedInk(page);

  await chooseOption(page, 'Red');
  for (let count = 0; count < 3; count++) {
    await page.getByRole('button', { name: 'Increase size' }).tap();
  }

  await expect(page.getByTestId('editor-text-size')).toHaveText(`${initialSize + 6}`);
  await expect.poll(() => measureRedInk(page)).toBeGreaterThan(initialRedInk + 0.01);
  expect((await saveDesign(page, 'Hello in red')).front?.layers).toMatchObject([
    { text: 'Hello', fontId: 'archivo-black', colorHex: '#C8322B', fontSize: initialSize + 6 },
  ]);
});

test('a private design with a photo on the back has both sides and is in no feed', async ({
  page,
}) => {
  await chooseOption(page, 'Back');
  await addLibraryPhoto(page);

  const design = await saveDesign(page, 'Two sides');

  expect(design.printedSides).toEqual(['front', 'back']);
  await expect(page.getByRole('heading', { name: 'Two sides' })).toBeVisible();
  await chooseOption(page, 'Back');
  await expect
    .poll(async () => measureRedFraction(page, await page.screenshot()))
    .toBeGreaterThan(0.004);
  const feed = await (await createUser()).client.get('/feed');
  expect(JSON.stringify(feed.data)).not.toContain(design.id);
});

test('the saved preview shows both an effect and a filter', async ({ page }) => {
  await pressButton(page, 'Delete layer');
  await addLibraryPhoto(page);
  await chooseOption(page, 'Duotone');
  await chooseOption(page, 'Lagoon');
  await pressTool(page, 'Done');
  await pressTool(page, 'Filters');
  await chooseOption(page, 'Sepia');

  const design = await saveDesign(page, 'Effect and filter');

  const { client } = await createUser();
  const readPreview = async (url: string) => (await page.request.get(API_URL + url)).body();
  const savedPreview = await readPreview(design.previewFrontUrl);
  async function matchesSavedPreview(effectId: string | null, filterId: string | null) {
    const front = { filterId, layers: design.front?.layers.map(layer => ({ ...layer, effectId })) };
    const { data } = await client.post('/designs', { ...design, front });
    return savedPreview.equals(await readPreview(data.previewFrontUrl));
  }
  expect(await matchesSavedPreview('lagoon', 'sepia')).toBe(true);
  expect(await matchesSavedPreview(null, 'sepia')).toBe(false);
  expect(await matchesSavedPreview('lagoon', null)).toBe(false);
});

test('a slider drag is one undo step', async ({ page }) => {
  await pressTool(page, 'Style');
  const slider = page.getByRole('slider', { name: 'Curve' });
  await dragBy(slider, { x: 40, y: 0 });
  await expect(slider).toHaveAttribute('aria-valuetext', /^\d{3}°$/);

  await pressButton(page, 'Undo');

  await expect(slider).toHaveAttribute('aria-valuetext', '0°');
});

test('a drag in the colour picker is one undo step', async ({ page }) => {
  await pressTool(page, 'Style');
  await pressButton(page, 'More colours');
  const hexCode = page.getByRole('textbox', { name: 'Hex code' });
  await dragBy(page.getByRole('slider', { name: 'Saturation and brightness' }), { x: 50, y: -40 });
  await expect(hexCode).not.toHaveValue('#1D1F23');

  await pressButton(page, 'Undo');

  await expect(hexCode).toHaveValue('#1D1F23');
});

test('dragging a row of the layer list reorders the layers', async ({ page }) => {
  await pressTool(page, 'Done');
  await pressTool(page, 'Add text');
  await enterText(page, 'World');
  await pressTool(page, 'Done');

  await dragBy(page.getByTestId('editor-layers-drag-handle').first(), { x: 0, y: 60 });

  await expect(page.getByTestId('editor-layers-row')).toHaveText([/Hello/, /World/]);
});

test('offline, text is edited with the cached fonts', async ({ page, context }) => {
  await chooseOption(page, 'Bebas Neue');
  await waitForArtwork(page);
  await context.setOffline(true);

  await pressTool(page, 'Edit text');
  await enterText(page, 'Still here');

  await expect(getLayer(page, 'Still here')).toBeVisible();
});
