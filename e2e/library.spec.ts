import { getCatalogue } from './support/api';
import { fillField, openApp, pressButton } from './support/app';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { locatePhotoTiles, openLibrary } from './support/library';

test('a photo found by a misspelt search opens in the editor', async ({ page }) => {
  await openLibrary(page);

  await fillField(page, 'Search photos', 'hibiskus');
  await pressButton(page, 'Red hibiscus');

  await expect(page.getByRole('button', { name: 'Delete layer' })).toBeVisible();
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
