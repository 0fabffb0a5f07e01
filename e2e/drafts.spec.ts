import { createUser, getCatalogue } from './support/api';
import { fillField, openApp, openTab, pressButton } from './support/app';
import { signIn } from './support/auth';
import { pauseRequests } from './support/community';
import {
  createAlbumPhoto,
  expectLayerCount,
  openCreateTab,
  openSaveDialog,
  pickAlbumFile,
  submitSave,
} from './support/create';
import { startTextDesign } from './support/editor';
import { expect, test } from './support/fixtures';

test('a draft with its photo and title is saved after a reload', async ({ page }) => {
  await openCreateTab(page);
  await pickAlbumFile(page, await createAlbumPhoto());
  await openSaveDialog(page);
  await fillField(page, 'Title', 'Lake weekend');

  await page.reload();
  await openTab(page, 'Create');
  await pressButton(page, 'Continue Lake weekend');
  await openSaveDialog(page);

  expect(await submitSave(page)).toMatchObject({
    title: 'Lake weekend',
    front: { layers: [{ sourceKind: 'album' }] },
  });
});

test('discarding one of two drafts keeps the other', async ({ page }) => {
  await openCreateTab(page);
  for (const text of ['First', 'Second']) {
    await startTextDesign(page, text);
    await pressButton(page, 'Close editor');
  }

  await pressButton(page, 'Discard Second');
  await pressButton(page, 'Discard');

  await expect(page.getByTestId('create-card-draft')).toHaveText([/First/]);
});

test('a guest who chooses a template signs in and then edits it', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Create');

  await pressButton(page, 'Salt Water Swim Club template');
  await signIn(page, await createUser());

  await expectLayerCount(page, 4);
});

test('a template opens when its picture arrives during the press', async ({ page }) => {
  const { title, thumbUrl, front } = (await getCatalogue()).templates[0]!;
  const resumeRequests = await pauseRequests(page, `**${thumbUrl}`);
  await openCreateTab(page);
  const card = page.getByRole('button', { name: `${title} template` });
  const skeleton = card.locator('svg');
  await expect(skeleton).toBeAttached();

  await card.hover();
  await page.mouse.down();
  resumeRequests();
  await expect(skeleton).not.toBeAttached();
  await page.mouse.up();

  await expectLayerCount(page, front.layers.length);
});
