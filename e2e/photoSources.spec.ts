import type { Page } from '@playwright/test';
import type { ImageLayer } from '../src/services/api/generatedApi';
import { fillField, pressButton } from './support/app';
import {
  createAlbumPhoto,
  downloadMedia,
  expectLayerCount,
  openCreateTab,
  openSaveDialog,
  pickAlbumFile,
  submitSave,
} from './support/create';
import { expect, test } from './support/fixtures';
import { createOrientedJpeg, readQuadrants } from './support/testImages';

/** The quadrants of `createOrientedJpeg` when upright, for EXIF orientations 1 to 8. */
const UPRIGHT_QUADRANTS = ['RGBY', 'GRYB', 'YBGR', 'BYRG', 'RBGY', 'BRYG', 'YGBR', 'GYRB'];

async function saveImageLayers(page: Page): Promise<ImageLayer[]> {
  await openSaveDialog(page);
  await fillField(page, 'Title', 'Photos');
  return (await submitSave(page)).front!.layers.filter(layer => layer.type === 'image');
}

test('acceptance 5: a denied camera shows an explanation with a settings link', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openCreateTab(page);

  await pressButton(page, 'Camera');

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a denied camera offers the album instead', async ({ page }) => {
  await page.context().grantPermissions([]);
  await openCreateTab(page);
  await pressButton(page, 'Camera');

  await pickAlbumFile(page, await createAlbumPhoto(), 'Choose from album');

  await expectLayerCount(page, 1);
});

test('a retaken camera shot is saved as one camera layer', async ({ page }) => {
  await page.context().grantPermissions(['camera']);
  await openCreateTab(page);

  for (const button of ['Camera', 'Take photo', 'Retake', 'Take photo', 'Use photo']) {
    await pressButton(page, button);
  }

  expect(await saveImageLayers(page)).toMatchObject([{ sourceKind: 'camera' }]);
});

test('an album photo is saved upright in all eight EXIF orientations', async ({ page }) => {
  await openCreateTab(page);

  for (let orientation = 1; orientation <= 8; orientation++) {
    if (orientation > 1) {
      await pressButton(page, 'Done');
      await pressButton(page, 'Add photo');
    }
    await pickAlbumFile(
      page,
      await createOrientedJpeg(page, { width: 60, height: 40 }, orientation),
    );
    await expectLayerCount(page, orientation);
  }

  const layers = await saveImageLayers(page);
  const quadrants = layers.map(async layer =>
    readQuadrants(page, await downloadMedia(layer.imageUrl)),
  );
  expect(await Promise.all(quadrants)).toEqual(UPRIGHT_QUADRANTS);
});

test('a 4032 x 3024 photo with orientation 6 is a 3000 x 4000 layer', async ({ page }) => {
  await openCreateTab(page);
  await pickAlbumFile(page, await createOrientedJpeg(page, { width: 4032, height: 3024 }, 6));

  const [request] = await Promise.all([page.waitForRequest('**/designs'), saveImageLayers(page)]);

  expect(request.postDataJSON().front.layers).toMatchObject([
    { imageWidth: 3000, imageHeight: 4000 },
  ]);
});

test('a PDF named photo.jpg is refused with a message', async ({ page }) => {
  await openCreateTab(page);

  await pickAlbumFile(page, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('%PDF-1.7'),
  });

  await expect(page.getByRole('alert')).toContainText("damaged or isn't a picture");
});
