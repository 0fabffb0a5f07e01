import { createUser } from './support/api';
import { fillField, openApp, openTab, pressButton } from './support/app';
import { createCommunity, followUser, getCards, getVisibleText } from './support/community';
import { expect, test } from './support/fixtures';
import { runOperatorCommand } from './support/server';

test("a new account's profile prompts the first design", async ({ page }) => {
  await openApp(page, await createUser());

  await openTab(page, 'Profile');

  await expect(getVisibleText(page, 'Create your first design')).toBeVisible();
  await pressButton(page, 'Start designing');
  await expect(page.getByRole('tab', { name: 'Create', selected: true })).toBeVisible();
});

test('following back from the follower list shows on both profiles', async ({ page }) => {
  const { owner, viewer } = await createCommunity();
  await followUser(viewer, owner);
  await openApp(page, owner);
  await openTab(page, 'Profile');
  await pressButton(page, '1 Follower');

  await pressButton(page, 'Follow Theo Marsh');

  await expect(page.getByRole('tab', { name: 'Following 1' })).toBeVisible();
  await pressButton(page, 'Theo Marsh 1 follower');
  const profile = page.getByTestId('profile-screen-user');
  await expect(profile.getByRole('button', { name: 'Unfollow Theo Marsh' })).toBeVisible();
});

test("a report of a design reaches the operator's list", async ({ page }) => {
  const { viewer, design } = await createCommunity();
  await openApp(page, viewer, `/d/${design.id}`);

  await pressButton(page, 'More options');
  await pressButton(page, 'Report design');
  await pressButton(page, "Copies someone else's work");
  await fillField(page, 'Details (optional)', `I drew ${design.title}`);
  await pressButton(page, 'Send report');

  await expect(getVisibleText(page, "Thanks. We'll review your report.")).toBeVisible();
  const output = await runOperatorCommand('moderation', 'reports');
  expect(output).toContain(design.id);
  expect(output).toContain(`I drew ${design.title}`);
});

test("blocking hides a designer's work until they are unblocked in Settings", async ({ page }) => {
  const { owner, viewer, design } = await createCommunity();
  await followUser(viewer, owner);
  await openApp(page, viewer);
  await pressButton(page, `${design.title} by Maya Torres`);

  await pressButton(page, 'More options');
  await pressButton(page, 'Block Maya Torres');
  await pressButton(page, 'Block');
  await expect(page.getByTestId('feed-screen')).toBeVisible();
  await expect(getCards(page, design.title)).toBeHidden();

  await openTab(page, 'Profile');
  await pressButton(page, 'More options');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked users');
  await pressButton(page, 'Unblock Maya Torres');
  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  expect((await viewer.client.get(`/designs/${design.id}`)).status).toBe(200);
});
