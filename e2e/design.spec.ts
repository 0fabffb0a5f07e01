import { openApp, openTab, pressButton } from './support/app';
import { createCommunity, followUser, getCards, getVisibleText } from './support/community';
import { expect, test } from './support/fixtures';
import { dragFingers, getBox, getCenter, getFingerPair } from './support/touch';

test('Remix makes a private copy that is marked as a remix', async ({ page }) => {
  const { viewer, design } = await createCommunity();
  await openApp(page, viewer, `/d/${design.id}`);

  await pressButton(page, 'Remix');
  await expect(page.getByRole('button', { name: 'Close editor' })).toBeVisible();
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByRole('tab', { name: 'Private 1' }).click();
  await pressButton(page, `${design.title}, a remix by Theo Marsh`);

  await expect(page.getByRole('button', { name: /^Remixed from/ })).toContainText('by Maya Torres');
});

test('a Remix that is retried after a lost response makes one copy', async ({ page }) => {
  const { viewer, design } = await createCommunity();
  await openApp(page, viewer, `/d/${design.id}`);
  await page.route('**/remix', route => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/remix')),
    pressButton(page, 'Remix'),
  ]);

  await pressButton(page, 'Remix');

  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  expect((await viewer.client.get('/designs')).data.items).toHaveLength(1);
});

test('a design that does not allow remixing has no Remix button', async ({ page }) => {
  const { viewer, design } = await createCommunity({ allowRemix: false });

  await openApp(page, viewer, `/d/${design.id}`);

  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remix', exact: true })).toBeHidden();
});

test('the toggle and a swipe both change the side', async ({ page }) => {
  const { design } = await createCommunity();
  await openApp(page, undefined, `/d/${design.id}`);

  await page.getByRole('radio', { name: 'Back' }).click();
  await expect(page.getByTestId('design-preview-back')).toBeInViewport({ ratio: 0.99 });
  await page.getByTestId('design-preview-back').hover();
  await page.mouse.wheel(-400, 0);

  await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();
});

test('the zoom view follows a pinch and a double tap', async ({ page }) => {
  const { design } = await createCommunity();
  const viewport = page.getByRole('img', { name: `Front of ${design.title}` });
  const getImageWidth = async () =>
    Math.round((await getBox(viewport.locator('img').first())).width);
  await openApp(page, undefined, `/d/${design.id}`);
  await pressButton(page, 'Zoom in');
  const center = await getCenter(viewport);

  await dragFingers(
    page,
    getFingerPair(center, { x: 20, y: 0 }),
    getFingerPair(center, { x: 160, y: 0 }),
  );
  await expect.poll(getImageWidth).toBe(4 * 390);

  await viewport.dblclick();
  await expect.poll(getImageWidth).toBe(390);
});

test('the owner publishes a private design from its detail', async ({ page }) => {
  const { owner, viewer, design } = await createCommunity({ visibility: 'private' });
  await openApp(page, owner, `/d/${design.id}`);

  await pressButton(page, 'Private');
  await page.getByRole('radio', { name: 'Public' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Public' })).toBeVisible();
  expect((await viewer.client.get(`/designs/${design.id}`)).data.allowRemix).toBe(false);
});

test("a deleted design leaves its owner's profile", async ({ page }) => {
  const { owner, design } = await createCommunity();
  await openApp(page, owner);
  await openTab(page, 'Profile');
  await pressButton(page, `${design.title} by Maya Torres`);

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete design');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'Create your first design')).toBeVisible();
});

test('a design that was deleted meanwhile says so and leaves the feed', async ({ page }) => {
  const { owner, viewer, design } = await createCommunity();
  await followUser(viewer, owner);
  await openApp(page, viewer);
  await expect(getCards(page, design.title)).toBeVisible();
  await owner.client.delete(`/designs/${design.id}`);

  await pressButton(page, `${design.title} by Maya Torres`);
  await expect(getVisibleText(page, 'This design is no longer available')).toBeVisible();
  await pressButton(page, 'Browse designs');

  await expect(page.getByTestId('feed-screen')).toBeVisible();
  await expect(getCards(page, design.title)).toBeHidden();
});
