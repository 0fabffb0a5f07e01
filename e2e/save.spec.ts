import type { Page } from '@playwright/test';
import type { DesignPage } from '../src/services/api/generatedApi';
import { createDesign, createUser, type TestUser } from './support/api';
import { fillField, openApp, pressButton } from './support/app';
import { fillSignInForm } from './support/auth';
import {
  createAlbumPhoto,
  expectLayerCount,
  openCreateTab,
  openSaveDialog,
  pickAlbumFile,
  submitSave,
} from './support/create';
import { enterText } from './support/editor';
import { expect, test } from './support/fixtures';

async function startSavingPhoto(page: Page): Promise<TestUser> {
  const user = await openCreateTab(page);
  await pickAlbumFile(page, await createAlbumPhoto());
  await openSaveDialog(page);
  await fillField(page, 'Title', 'Lake weekend');
  return user;
}

async function listPrivateTitles({ client, user }: TestUser): Promise<string[]> {
  const params = { ownerId: user.id, visibility: 'private' };
  return (await client.get<DesignPage>('/designs', { params })).data.items.map(
    ({ title }) => title,
  );
}

async function editOpenDesign(page: Page): Promise<void> {
  await pressButton(page, 'Edit');
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
}

test('a design is private and closed to remixing by default', async ({ page }) => {
  await startSavingPhoto(page);

  expect(await submitSave(page)).toMatchObject({ visibility: 'private', allowRemix: false });
});

test('publishing replaces the editor with the design and removes the draft', async ({ page }) => {
  await startSavingPhoto(page);
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('switch', { name: 'Allow remix' }).click();

  expect(await submitSave(page)).toMatchObject({ visibility: 'public', allowRemix: true });

  await expect(page.getByRole('heading', { name: 'Lake weekend' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Start a new design' })).toBeVisible();
  await expect(page.getByTestId('create-card-draft')).toHaveCount(0);
});

test('a failed upload is retried from the dialog', async ({ page }) => {
  const user = await startSavingPhoto(page);
  await page.route('**/media', route => route.abort(), { times: 1 });
  await pressButton(page, 'Save');
  await expect(page.getByText("Your design wasn't saved")).toBeVisible();

  await submitSave(page, 'Try again');

  expect(await listPrivateTitles(user)).toEqual(['Lake weekend']);
});

test('a retry after a lost response makes one design', async ({ page }) => {
  const user = await startSavingPhoto(page);
  await page.route('**/designs', route => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, 'Save');

  await submitSave(page, 'Try again');

  expect(await listPrivateTitles(user)).toEqual(['Lake weekend']);
});

test('an upload that the server no longer has is sent again', async ({ page }) => {
  const user = await startSavingPhoto(page);
  await page.route('**/media', route => route.fulfill({ json: { id: crypto.randomUUID() } }), {
    times: 1,
  });

  await submitSave(page);

  expect(await listPrivateTitles(user)).toEqual(['Lake weekend']);
});

test("an offline save says You're offline and works after reconnecting", async ({ page }) => {
  await startSavingPhoto(page);
  await page.context().setOffline(true);

  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog').getByText("You're offline")).toBeVisible();
  await page.context().setOffline(false);
  expect((await submitSave(page, 'Try again')).title).toBe('Lake weekend');
});

test('a save with an expired session finishes after signing in', async ({ page }) => {
  const user = await startSavingPhoto(page);
  await user.client.post('/auth/signout');
  await pressButton(page, 'Save');

  await fillSignInForm(page, user);

  expect((await submitSave(page, 'Sign in')).title).toBe('Lake weekend');
});

test('editing a saved design updates it', async ({ page }) => {
  await startSavingPhoto(page);
  const { id } = await submitSave(page);

  await editOpenDesign(page);
  await pressButton(page, 'Add text');
  await enterText(page, 'Crew');
  await expectLayerCount(page, 2);
  await openSaveDialog(page);

  expect(await submitSave(page)).toMatchObject({
    id,
    title: 'Lake weekend',
    front: { layers: [{ type: 'image' }, { text: 'Crew' }] },
  });
});

test('an edit of a design that was deleted meanwhile is saved as a new one', async ({ page }) => {
  const user = await createUser();
  const { id } = await createDesign(user, { title: 'Swim team', visibility: 'private' });
  await openApp(page, user, `/d/${id}`);
  await editOpenDesign(page);
  await user.client.delete(`/designs/${id}`);
  await openSaveDialog(page);

  await submitSave(page);

  await expect(page.getByRole('heading', { name: 'Swim team' })).toBeVisible();
  expect(await listPrivateTitles(user)).toEqual(['Swim team']);
});
