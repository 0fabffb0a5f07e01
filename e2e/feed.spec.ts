import type { Page } from '@playwright/test';
import { openApp, openTab, pressButton } from './support/app';
import {
  createCommunity,
  createUniqueDesign,
  FEED_URL,
  followUser,
  getCards,
  getVisibleText,
  pauseRequests,
} from './support/community';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** The list recycles its cards, so their document order is not their order on screen. */
function getFirstCardText(page: Page): Promise<string | null | undefined> {
  return getCards(page).evaluateAll(cards => {
    const getOffset = (card: Element) =>
      card.getBoundingClientRect().x + card.getBoundingClientRect().y;
    return cards.sort((first, second) => getOffset(first) - getOffset(second))[0]?.textContent;
  });
}

test('tapping Like twice raises the count and returns it, on the feed and the detail', async ({
  page,
}) => {
  const { owner, viewer, design } = await createCommunity();
  await followUser(viewer, owner);
  const getLikeCount = async () => (await owner.client.get(`/designs/${design.id}`)).data.likeCount;
  await openApp(page, viewer);

  await pressButton(page, `Like ${design.title}, 0 likes`);
  await expect.poll(getLikeCount).toBe(1);
  await pressButton(page, `${design.title} by Maya Torres`);
  await pressButton(page, `Unlike ${design.title}, 1 like`);
  await expect.poll(getLikeCount).toBe(0);
  await pressButton(page, 'Back');

  await expect(getCards(page, design.title).getByTestId('design-button-like')).toHaveText('0');
});

test("a follow raises the designer's count and puts their new design first", async ({ page }) => {
  const { owner, viewer, design } = await createCommunity();
  await openApp(page, viewer, `/d/${design.id}`);
  await expect(getVisibleText(page, '0 followers')).toBeVisible();

  await pressButton(page, 'Follow Maya Torres');
  await expect(getVisibleText(page, '1 follower')).toBeVisible();
  await pressButton(page, 'Back');
  const newDesign = await createUniqueDesign(owner);
  await createUniqueDesign(viewer);
  await openTab(page, 'Feed');

  await expect.poll(() => getFirstCardText(page)).toContain(newDesign.title);
});

test('stored cards and their images show at start before any response arrives', async ({
  page,
}) => {
  const { owner, viewer, design } = await createCommunity();
  await followUser(viewer, owner);
  const image = getCards(page, design.title).locator('img');
  await openApp(page, viewer);
  await expect(image).toBeAttached();

  await pauseRequests(page, `${API_URL}/**`);
  await page.reload();

  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('offline, the feed keeps its cards under a banner and queues no like', async ({
  page,
  context,
}) => {
  const { owner, viewer, design } = await createCommunity();
  await followUser(viewer, owner);
  const banner = page.getByText("You're offline. Showing earlier designs.");
  await openApp(page, viewer);
  await expect(getCards(page, design.title)).toBeVisible();

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await pressButton(page, `Like ${design.title}, 0 likes`);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await Promise.all([page.waitForResponse(FEED_URL), context.setOffline(false)]);

  await expect(banner).toBeHidden();
  expect((await owner.client.get(`/designs/${design.id}`)).data.likeCount).toBe(0);
});

test('a guest who taps Like is asked to sign in', async ({ page }) => {
  await createCommunity();
  await openApp(page);

  await getCards(page).first().getByTestId('design-button-like').click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('scrolling through 500 designs mounts a bounded number of cards', async ({ page }) => {
  const { design } = await createCommunity();
  const designs = Array.from({ length: 500 }, (_, index) => ({
    ...design,
    id: `design-${index}`,
    title: `Design ${index + 1}`,
  }));
  await page.route(FEED_URL, route => {
    const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const end = start + 50;
    const nextCursor = end < designs.length ? String(end) : null;
    return route.fulfill({ json: { items: designs.slice(start, end), nextCursor } });
  });
  await openApp(page);
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    expect(await getVisibleText(page, 'Design 500').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  await expect.poll(() => page.getByTestId('feed-card-design').count()).toBeLessThan(30);
});
