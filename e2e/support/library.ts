import { expect, type Locator, type Page } from '@playwright/test';
import { createUser } from './api';
import { openApp, openTab, pressButton } from './app';

export function locatePhotoTiles(page: Page): Locator {
  return page.getByTestId(/^library-photo-/);
}

/** Opens the library from the Create tab as a new user. */
export async function openLibrary(page: Page): Promise<void> {
  await openApp(page, await createUser());
  await openTab(page, 'Create');
  await pressButton(page, /^Library/);
  await expect(locatePhotoTiles(page).first()).toBeVisible();
}
