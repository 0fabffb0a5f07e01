import type { Page, Route } from '@playwright/test';
import { fillField, openApp, openTab, pressButton } from '../support/app';
import {
  createAlbumPhoto,
  expectLayerCount,
  openCreateTab,
  openSaveDialog,
  pickAlbumFile,
} from '../support/create';
import { waitForArtwork } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';
import { createOrientedJpeg } from '../support/testImages';

const LONGEST_TITLE = 'Wolverhampton Wanderers Walking Weekend and Summer Barbecue!';

async function captureDrafts(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Close editor');
  await expect(page.getByTestId('create-card-draft').first()).toBeVisible();
  await waitForArtwork(page);
  await captureScreen(page, name);
}

test('Create and Templates for a guest', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Create');
  await expect(page.getByTestId('create-template-open').last().locator('img')).toBeAttached();
  await captureScreen(page, 'create-guest');

  await pressButton(page, 'See all templates');
  await captureScreen(page, 'templates');

  await page.getByRole('radio').nth(2).click();
  await captureScreen(page, 'templates-category');
});

test('drafts and the Save dialog', async ({ page }) => {
  await openCreateTab(page);
  await pressButton(page, 'Salt Water Swim Club template');
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'create-add-photo');
  await pressButton(page, 'Close');

  await openSaveDialog(page);
  await captureScreen(page, 'save-private');
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('switch', { name: 'Allow remix' }).click();
  await captureScreen(page, 'save-public');
  await pressButton(page, 'Cancel');
  await captureDrafts(page, 'create-draft');

  await pickAlbumFile(page, await createAlbumPhoto());
  await openSaveDialog(page);
  await fillField(page, 'Title', LONGEST_TITLE);
  await pressButton(page, 'Cancel');
  await captureDrafts(page, 'create-drafts-longest-text');

  await pressButton(page, `Discard ${LONGEST_TITLE}`);
  await captureScreen(page, 'create-discard');
});

test('Save dialog warnings, progress and failures', async ({ page }) => {
  await openCreateTab(page);
  await pickAlbumFile(page, await createOrientedJpeg(page, { width: 600, height: 400 }, 1));
  await expectLayerCount(page, 1);
  await openSaveDialog(page);
  await page.getByRole('radio', { name: 'Public' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Give your design a title.')).toBeVisible();
  await captureScreen(page, 'save-invalid');

  await fillField(page, 'Title', LONGEST_TITLE);
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'save-offline');
  await page.context().setOffline(false);

  const heldRoutes: Route[] = [];
  await page.route(/\/(media|designs)$/, route => void heldRoutes.push(route));
  await pressButton(page, 'Try again');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureScreen(page, 'save-uploading');

  await heldRoutes[0]!.continue();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await captureScreen(page, 'save-submitting');

  await heldRoutes[1]!.abort();
  await expect(page.getByText("Your design wasn't saved")).toBeVisible();
  await captureScreen(page, 'save-error');
});

test('camera', async ({ page }) => {
  await page.context().grantPermissions([]);
  await openCreateTab(page);
  await pressButton(page, 'Camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'camera-denied');

  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreen(page, 'camera');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await captureScreen(page, 'camera-review');
  await pressButton(page, 'Close');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('NotReadableError'));
  });
  await pressButton(page, 'Camera');
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen(page, 'camera-error');

  await page.evaluate(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
  });
  await pressButton(page, 'Try again');
  await expect(page.getByText('No camera found')).toBeVisible();
  await captureScreen(page, 'camera-missing');
});
