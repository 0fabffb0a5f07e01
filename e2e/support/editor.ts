import { expect, type Locator, type Page } from '@playwright/test';
import type { DesignDetail } from '../../src/services/api/generatedApi';
import { fillField, openTab, pressButton } from './app';
import { submitSave } from './create';
import { getBox } from './touch';

/** The element over a layer on the canvas, named by its text or its photo's title. */
export function getLayer(page: Page, name?: string): Locator {
  return page
    .getByRole('button', { name, exact: true })
    .and(page.getByTestId('editor-canvas-layer'));
}

/** Clicks, because Chromium drops a tap that follows a fast drag as the end of a fling. */
export async function pressTool(page: Page, name: string): Promise<void> {
  await page.getByRole('toolbar').getByRole('button', { name, exact: true }).click();
}

/** Chooses a font, colour, effect, filter, shape or side. */
export async function chooseOption(page: Page, name: string): Promise<void> {
  const option = page.getByRole('radio', { name, exact: true });
  await option.tap();
  await expect(option).toBeChecked();
}

/** Taps a slider's track at `fraction` of its width. */
export async function tapSlider(page: Page, name: string, fraction: number): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  const { width, height } = await getBox(slider);
  await slider.tap({ position: { x: width * fraction, y: height / 2 } });
}

/** Fills the open text field and leaves its layer selected. */
export async function enterText(page: Page, text: string): Promise<void> {
  await fillField(page, 'Your text', text);
  await pressButton(page, 'Done');
  await expect(page.getByRole('toolbar')).toBeVisible();
}

export async function startTextDesign(page: Page, text: string): Promise<void> {
  await openTab(page, 'Create');
  await pressButton(page, 'Text only');
  await enterText(page, text);
}

/** Opens one of the templates that the Create tab shows. */
export async function openTemplate(page: Page, title = 'Salt Water Swim Club'): Promise<void> {
  await openTab(page, 'Create');
  await pressButton(page, `${title} template`);
  await expect(getLayer(page).first()).toBeVisible();
}

export async function addLibraryPhoto(page: Page, title = 'Red hibiscus'): Promise<void> {
  await pressTool(page, 'Add photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Library' }).click();
  await fillField(page, 'Search photos', title);
  await pressButton(page, title);
  await expect(getLayer(page, title)).toBeVisible();
}

export async function waitForArtwork(page: Page): Promise<void> {
  await expect(page.getByLabel('Loading your design')).toHaveCount(0);
  await expect(page.getByTestId('scene-thumbnail-pending').filter({ visible: true })).toHaveCount(
    0,
  );
}

/** Saves the open design and returns it as the server stored it. */
export async function saveDesign(
  page: Page,
  title: string,
  visibility: 'Private' | 'Public' = 'Private',
): Promise<DesignDetail> {
  await pressButton(page, 'Save');
  await fillField(page, 'Title', title);
  await page.getByRole('radio', { name: visibility }).click();
  return submitSave(page);
}
