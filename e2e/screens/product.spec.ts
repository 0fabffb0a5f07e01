import type { Page } from '@playwright/test';
import { createUser } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { chooseOption, openTemplate, pressTool, waitForArtwork } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';

/** The shirt and the design on it. */
const CARD_IMAGE_COUNT = 2;

async function capturePicker(page: Page, name: string): Promise<void> {
  const cards = page.getByRole('radiogroup', { name: 'Style' }).getByRole('radio');
  await expect(cards.first()).toBeVisible();
  for (const card of await cards.all()) {
    await expect(card.locator('img')).toHaveCount(CARD_IMAGE_COUNT);
  }
  await waitForArtwork(page);
  await captureScreen(page, name);
}

test('product picker', async ({ page, context }) => {
  await openApp(page, await createUser());
  await openTemplate(page);
  await pressTool(page, 'Shirt');
  await capturePicker(page, 'product');

  await chooseOption(page, 'Fieldhouse');
  await page.getByRole('radio', { name: /^Baseball raglan/ }).tap();
  await chooseOption(page, 'Heather grey and maroon');
  await capturePicker(page, 'product-brand');

  await pressButton(page, 'About this shirt');
  await captureScreen(page, 'product-details');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();

  await chooseOption(page, 'Pip & Pebble');
  await page.getByRole('radio', { name: /^Explorer long sleeve/ }).tap();
  await chooseOption(page, 'Navy');
  await capturePicker(page, 'product-warning');

  await chooseOption(page, 'Women');
  await captureScreen(page, 'product-empty');

  await context.setOffline(true);
  await pressButton(page, 'Show all brands');
  await expect(page.getByText('Some pictures may be missing.')).toBeVisible();
  await captureScreen(page, 'product-offline');
});
