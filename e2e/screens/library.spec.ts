import type { Page, Route } from '@playwright/test';
import { fillField, pressButton } from '../support/app';
import { openCreateTab } from '../support/create';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { locatePhotoTiles, openLibrary } from '../support/library';
import { captureScreen } from '../support/screens';

async function waitForThumbnails(page: Page): Promise<void> {
  await expect(locatePhotoTiles(page).filter({ hasNot: page.locator('img') })).toHaveCount(0);
}

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('library and credits', async ({ page, context }) => {
  const pendingRoutes: Route[] = [];
  const thumbnailPattern = `${API_URL}/catalogue/rendered/*`;
  await page.route(thumbnailPattern, route => pendingRoutes.push(route));
  await openLibrary(page);
  await captureScreen(page, 'library-loading');

  await page.route(thumbnailPattern, route => route.continue());
  await Promise.all(pendingRoutes.map(route => route.continue()));
  await waitForThumbnails(page);
  await captureScreen(page, 'library');

  await selectOption(page, 'Space');
  await waitForThumbnails(page);
  await captureScreen(page, 'library-category');

  await fillField(page, 'Search photos', 'dogs');
  await expect(page.getByText('No photos found')).toBeVisible();
  await captureScreen(page, 'library-no-results');

  await pressButton(page, 'Search all photos');
  await expect(page.getByText('Aitzol Berasategi, CC BY')).toBeVisible();
  await captureScreen(page, 'library-search');

  await pressButton(page, 'Credits');
  await expect(page.getByText('Clara Peeters')).toBeVisible();
  await captureScreen(page, 'credits-photos');

  await selectOption(page, 'Fonts');
  await expect(page.getByText('Alfa Slab One')).toBeVisible();
  await captureScreen(page, 'credits-fonts');

  await selectOption(page, 'App');
  await pressButton(page, /^Twemoji/);
  await expect(page.getByRole('link', { name: 'Read the licence' })).toBeVisible();
  await captureScreen(page, 'credits-detail');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await context.setOffline(true);
  await selectOption(page, 'Art');
  await captureScreen(page, 'library-offline');

  await pressButton(page, 'By the Seashore');
  await expect(page.getByText("You're offline. Connect to add this photo.")).toBeVisible();
});

test('first launch', async ({ page }) => {
  const firstRequest = new Promise<Route>(resolve => {
    void page.route(`${API_URL}/catalogue`, resolve, { times: 1 });
  });
  await page.goto('/');
  await expect(page.getByText('Getting the shirts ready…')).toBeVisible();
  await captureScreen(page, 'first-launch-loading');

  await (await firstRequest).abort();
  await expect(page.getByText("We couldn't load the shirts")).toBeVisible();
  await captureScreen(page, 'first-launch-error');

  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Browse as guest' })).toBeVisible();
});

test('a library without photos', async ({ page }) => {
  await page.route(`${API_URL}/catalogue`, async route => {
    const response = await route.fetch({ headers: {} });
    await route.fulfill({ response, json: { ...(await response.json()), stockPhotos: [] } });
  });
  await openCreateTab(page);
  await pressButton(page, /^Library/);
  await expect(page.getByText('No photos yet')).toBeVisible();
  await captureScreen(page, 'library-empty');
});
