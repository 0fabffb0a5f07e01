import { createUser, getCatalogue } from './support/api';
import { fillField, openApp, pressButton } from './support/app';
import { getLayer, startTextDesign } from './support/editor';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { locatePhotoTiles, openLibrary } from './support/library';

test('a photo found by a misspelt search opens in the editor', async ({ page }) => {
  await openLibrary(page);

  await fillField(page, 'Search photos', 'hibiskus');
  await pressButton(page, 'Red hibiscus');

  await expect(getLayer(page, 'Red hibiscus')).toBeVisible();
});

test('a search with no result in its category can be widened', async ({ page }) => {
  await openLibrary(page);
  await page.getByRole('radio', { name: 'Art', exact: true }).click();
  await fillField(page, 'Search photos', 'otter');

  await pressButton(page, 'Search all photos');

  await expect(page.getByRole('button', { name: 'River otters' })).toBeVisible();
});

test('the grid mounts only the photos near the screen', async ({ page }) => {
  const { stockPhotos } = await getCatalogue();

  await openLibrary(page);

  await expect(page.getByText(`${stockPhotos.length} photos · tap to add`)).toBeVisible();
  expect(await locatePhotoTiles(page).count()).toBeLessThan(stockPhotos.length / 2);
});

test('a later launch opens without the server', async ({ page }) => {
  await openApp(page);
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Create' })).toBeVisible();
});

test('the editor works offline after the background downloads', async ({ page, context }) => {
  const lastFontUrl = API_URL + (await getCatalogue()).fallbackFonts.at(-1)?.fileUrl;
  const lastDownload = page.waitForResponse(lastFontUrl);
  await openApp(page, await createUser());
  await (await lastDownload).finished();
  await context.setOffline(true);

  await startTextDesign(page, 'Hello');

  await expect(getLayer(page, 'Hello')).toBeVisible();
});
