import type { Page } from '@playwright/test';
import { createUser, getCatalogue } from '../support/api';
import { fillField, openApp, openTab, pressButton } from '../support/app';
import {
  createCommunity,
  createTemplateDesign,
  FEED_URL,
  followUser,
  getVisibleText,
  pauseRequests,
} from '../support/community';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Montgomerie';
const LONGEST_TITLE = 'The Extraordinarily Long Way Home Across the Windswept Dunes';
const LONGEST_BIO = 'Illustrator, printmaker and collector of very long words. '
  .repeat(3)
  .slice(0, 160);

async function captureState(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name);
}

test('feed states', async ({ page, context }) => {
  const [owner, viewer] = await Promise.all([createUser('Ravi Anand'), createUser()]);
  await followUser(viewer, owner);
  for (const title of ['Go Figure', 'Still Blooming', 'Salt Water Swim Club', 'The Low Orbits']) {
    await createTemplateDesign(owner, title);
  }
  await page.route(FEED_URL, route => route.abort());
  const resumeFeed = await pauseRequests(page, FEED_URL);
  await openApp(page, viewer);
  await captureScreen(page, 'feed-loading');
  resumeFeed();
  await captureState(page, 'feed-error', "This didn't load");

  await page.route(FEED_URL, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await pressButton(page, 'Try again');
  await captureState(page, 'feed-empty', 'Follow designers or create your first design.');

  await page.unroute(FEED_URL);
  await openTab(page, 'Feed');
  await page.getByTestId('design-button-like').first().click();
  await captureScreen(page, 'feed');

  await context.setOffline(true);
  await captureState(page, 'feed-offline', /Showing earlier designs/);
  await page.getByTestId('feed-card-open').first().click();
  await captureState(page, 'detail-offline', /This may be out of date/);
  await pressButton(page, 'Ravi Anand');
  await captureState(page, 'profile-offline', "You're offline");
});

test("another user's design and profile", async ({ page }) => {
  const [author, owner, viewer] = await Promise.all([
    createUser('Inès Duval'),
    createUser('Theo Marsh'),
    createUser('Juno Park'),
  ]);
  let design = await createTemplateDesign(author, 'Go Figure', { title: 'Les Figues' });
  for (const { client } of [owner, author]) {
    design = (await client.post(`/designs/${design.id}/remix`)).data;
    await client.patch(`/designs/${design.id}`, { visibility: 'public', allowRemix: true });
  }
  await Promise.all([followUser(author, owner), followUser(viewer, author)]);
  await pauseRequests(page, FEED_URL);
  const resumeDesign = await pauseRequests(page, `${API_URL}/designs/${design.remixOfId}`);
  await openApp(page, viewer, `/d/${design.remixOfId}`);
  await captureScreen(page, 'detail-loading');
  resumeDesign();
  await captureState(page, 'detail', '1 follower');
  await getVisibleText(page, /^Adapted from/).scrollIntoViewIfNeeded();
  await captureState(page, 'detail-remixes', 'Remixes');

  await pressButton(page, 'Zoom in');
  await captureState(page, 'detail-zoom', 'Pinch or double-tap to zoom');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share');
  await captureState(page, 'share', 'Copy');
  await pressButton(page, 'Close');

  await pressButton(page, 'Theo Marsh 1 follower');
  await captureState(page, 'profile-other', 'Les Figues');
  await pressButton(page, '1 Follower');
  await captureState(page, 'followers', 'Inès Duval');
  await page.getByRole('tab', { name: 'Following 0' }).click();
  await captureState(page, 'following-empty', 'Not following anyone yet');
  await pressButton(page, 'Back');

  await pressButton(page, 'More options');
  await captureState(page, 'safety-menu', 'Report profile');
  await pressButton(page, 'Report profile');
  await captureState(page, 'report-reason', "What's the problem?");
  await pressButton(page, 'Spam or a scam');
  await fillField(page, 'Details (optional)', 'Asks people to pay outside the app.');
  await captureScreen(page, 'report-details');

  await page.goto(`${API_URL}/d/${design.id}`);
  await captureState(page, 'share-page', 'Open in Inkloom');
  await page.goto(`${API_URL}/d/unknown`);
  await captureState(page, 'share-page-unavailable', "This design isn't available");
});

test('own profile and designs', async ({ page }) => {
  const owner = await createUser('Maya Torres');
  await openApp(page, owner);
  await openTab(page, 'Profile');
  await captureState(page, 'profile-empty', 'Create your first design');

  const bio = "Sea swimmer and weekend illustrator. Making shirts for clubs that don't exist yet.";
  await owner.client.patch('/users/me', { bio });
  await createTemplateDesign(owner, 'Go Figure');
  await createTemplateDesign(owner, 'Salt Water Swim Club');
  await createTemplateDesign(owner, 'Still Blooming', { visibility: 'private' });
  await page.reload();
  await openTab(page, 'Profile');
  await captureState(page, 'profile', bio);

  await page.getByRole('tab', { name: 'Private 1' }).click();
  await pressButton(page, 'More options');
  await captureState(page, 'profile-menu', 'Sign out');
  await pressButton(page, 'Close');
  await pressButton(page, 'Still Blooming by Maya Torres');
  await captureState(page, 'detail-owner', 'Edit');
  await pressButton(page, 'Share');
  await captureState(page, 'share-private', 'This design is private');
  await pressButton(page, 'Close');

  await pressButton(page, 'Private');
  await page.getByRole('radio', { name: 'Public' }).click();
  await captureState(page, 'detail-visibility', 'Allow remix');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await captureState(page, 'detail-owner-menu', 'Delete design');
  await pressButton(page, 'Delete design');
  await captureState(page, 'detail-delete', 'Delete this design?');
});

test('longest text and blocking', async ({ page }) => {
  const [owner, viewer] = await Promise.all([createUser(LONGEST_NAME), createUser()]);
  await owner.client.patch('/users/me', { bio: LONGEST_BIO });
  const design = await createTemplateDesign(owner, 'The Low Orbits', { title: LONGEST_TITLE });
  const resumeProfile = await pauseRequests(page, `${API_URL}/users/${owner.user.id}`);
  await openApp(page, viewer, `/d/${design.id}`);
  await pressButton(page, LONGEST_NAME);
  await captureScreen(page, 'profile-loading');
  resumeProfile();
  await captureState(page, 'profile-longest', LONGEST_TITLE);
  await pressButton(page, 'Back');
  await captureState(page, 'detail-longest', '0 followers');
  await pressButton(page, 'Share');
  await captureState(page, 'share-longest', 'Copy');
  await pressButton(page, 'Close');

  await pressButton(page, `${LONGEST_NAME} 0 followers`);
  await pressButton(page, 'More options');
  await pressButton(page, `Block ${LONGEST_NAME}`);
  await captureState(page, 'block-dialog', `Block ${LONGEST_NAME}?`);
  await pressButton(page, 'Block');
  await captureState(page, 'profile-blocked', `You've blocked ${LONGEST_NAME}`);
  await pressButton(page, 'Back');
  await captureState(page, 'detail-unavailable', 'This design is no longer available');

  await pressButton(page, 'Browse designs');
  await openTab(page, 'Profile');
  await pressButton(page, 'More options');
  await pressButton(page, 'Settings');
  const resumeList = await pauseRequests(page, `${API_URL}/users/me/blocks`);
  await pressButton(page, 'Blocked users');
  await captureScreen(page, 'blocked-users-loading');
  resumeList();
  await captureState(page, 'blocked-users', 'Unblock');
  await pressButton(page, `Unblock ${LONGEST_NAME}`);
  await captureState(page, 'blocked-users-empty', "You haven't blocked anyone");
});

test('a guest, a discontinued shirt and a deleted remix source', async ({ page }) => {
  const { owner, viewer, design } = await createCommunity({ title: 'Off Duty' });
  const remix = (await viewer.client.post(`/designs/${design.id}/remix`)).data;
  await viewer.client.patch(`/designs/${remix.id}`, { visibility: 'public' });
  await owner.client.delete(`/designs/${design.id}`);
  const catalogue = await getCatalogue();
  catalogue.styleColors.find(color => color.id === design.colorId)!.active = false;
  await page.route(`${API_URL}/catalogue`, route => route.fulfill({ json: catalogue }));

  await openApp(page, undefined, `/d/${remix.id}`);
  await expect(getVisibleText(page, 'Original design unavailable')).toBeVisible();
  await captureState(page, 'detail-discontinued', 'This shirt is no longer made');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await captureState(page, 'profile-guest', 'Keep your designs in one place');
});
