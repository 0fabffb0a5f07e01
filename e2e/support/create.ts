import { expect, type Locator, type Page } from '@playwright/test';
import type { DesignDetail } from '../../src/services/api/generatedApi';
import { createUser, getCatalogue, guestClient, type TestUser } from './api';
import { openApp, openTab, pressButton } from './app';

export interface AlbumFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function openCreateTab(page: Page): Promise<TestUser> {
  const user = await createUser();
  await openApp(page, user);
  await openTab(page, 'Create');
  return user;
}

export async function downloadMedia(url: string): Promise<Buffer> {
  return (await guestClient.get<Buffer>(url, { responseType: 'arraybuffer' })).data;
}

/** Returns a library photo as a file for the album. */
export async function createAlbumPhoto(photoIndex = 0): Promise<AlbumFile> {
  const { url } = (await getCatalogue()).stockPhotos[photoIndex]!;
  return { name: 'photo.webp', mimeType: 'image/webp', buffer: await downloadMedia(url) };
}

export async function pickAlbumFile(page: Page, file: AlbumFile, button = 'Album'): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, button),
  ]);
  await chooser.setFiles(file);
}

export async function expectLayerCount(page: Page, layerCount: number): Promise<void> {
  await expect(page.getByTestId('editor-canvas-layer')).toHaveCount(layerCount);
}

export async function openSaveDialog(page: Page): Promise<Locator> {
  await pressButton(page, 'Save');
  const dialog = page.getByRole('dialog', { name: 'Save design' });
  await expect(dialog).toBeVisible();
  return dialog;
}

/** Returns the design that the server stores as a result of pressing `button`. */
export async function submitSave(page: Page, button = 'Save'): Promise<DesignDetail> {
  const [response] = await Promise.all([
    page.waitForResponse(
      response =>
        response.url().includes('/designs') &&
        /POST|PUT/.test(response.request().method()) &&
        response.ok(),
    ),
    pressButton(page, button),
  ]);
  await expect(page.getByTestId('editor-canvas')).toHaveCount(0);
  return response.json();
}
