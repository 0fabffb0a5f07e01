import type { Page } from '@playwright/test';
import { createUser, getCatalogue } from '../support/api';
import { fillField, openApp, openTab, pressButton } from '../support/app';
import {
  chooseOption,
  enterText,
  getLayer,
  openTemplate,
  pressTool,
  tapSlider,
  waitForArtwork,
} from '../support/editor';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';
import { getCenter, startTouches } from '../support/touch';

async function captureEditor(page: Page, name: string): Promise<void> {
  await waitForArtwork(page);
  await captureScreen(page, `editor-${name}`);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await createUser());
});

test('side panels and the whole shirt', async ({ page }) => {
  await openTemplate(page);
  await pressButton(page, /^Swim Club Yellowtail/);
  await captureEditor(page, 'layers');
  await chooseOption(page, 'Back');
  await captureEditor(page, 'blank');
  await chooseOption(page, 'Front');
  await pressTool(page, 'Filters');
  await captureEditor(page, 'filters');
  await pressButton(page, 'Preview the whole shirt');
  await captureEditor(page, 'whole-shirt');
});

test('text panels', async ({ page }) => {
  await openTemplate(page);
  await page.getByRole('button', { name: /^SALT WATER Alfa/ }).dblclick();
  await captureEditor(page, 'font');
  await pressTool(page, 'Style');
  await captureEditor(page, 'text-style');
  await pressButton(page, 'More colours');
  await captureEditor(page, 'color-picker');
  await pressTool(page, 'Lines');
  await captureEditor(page, 'lines');
  await pressTool(page, 'Rotate');
  await captureEditor(page, 'rotate');
});

test('image panels', async ({ page }) => {
  await openTemplate(page);
  const center = await getCenter(getLayer(page, 'Ocean waves print'));
  await page.touchscreen.tap(center.x, center.y);
  await chooseOption(page, 'Duotone');
  await page.getByRole('radiogroup', { name: 'Photo effects' }).getByRole('radio').nth(1).tap();
  const touches = await startTouches(page, center);
  await touches.moveTo({ x: center.x + 1, y: center.y + 8 });
  await captureEditor(page, 'effects');
  await touches.release();
  await pressTool(page, 'Crop');
  await tapSlider(page, 'Crop in', 0.25);
  await captureEditor(page, 'crop');
  await pressTool(page, 'Adjust');
  await captureEditor(page, 'adjust');
  await pressButton(page, 'Undo');
  await pressTool(page, 'Cut out');
  await page.touchscreen.tap(center.x, center.y - 35);
  await captureEditor(page, 'cutout');
});

test('text entry and its warnings', async ({ page }) => {
  await openTab(page, 'Create');
  await pressButton(page, 'Text only');
  await captureEditor(page, 'text-entry-empty');
  await fillField(page, 'Your text', 'Happy birthday 🎂 𓀀');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureEditor(page, 'text-entry-missing-character');
  await enterText(page, 'The quick brown fox jumps over it. '.repeat(6).slice(0, 200));
  await pressTool(page, 'Style');
  await chooseOption(page, 'White');
  await captureEditor(page, 'longest-text-low-contrast');
  await pressButton(page, 'Save');
  await captureEditor(page, 'print-check');
});

test('a photo that cannot be downloaded', async ({ page }) => {
  const { templates } = await getCatalogue();
  const photo = templates[0]?.front.layers.find(layer => layer.type === 'image');
  await page.route(`**${photo?.imageUrl}`, route => route.abort());
  await openTemplate(page);
  await expect(page.getByText("Some layers didn't load.")).toBeVisible();
  await captureScreen(page, 'editor-load-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText("Some layers didn't load.")).toBeHidden();
});
