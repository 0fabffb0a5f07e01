import type { Page } from '@playwright/test';
import { createCredentials, createDesign, createUser, guestClient } from './support/api';
import { fillField, openApp, openTab, pressButton } from './support/app';
import { chooseAccountAction, signIn, signUp } from './support/auth';
import { expect, test } from './support/fixtures';
import { readMail } from './support/server';

async function expectSignedInAs(page: Page, name: string): Promise<void> {
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a new account stays signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await signUp(page, 'Ana Reyes', createCredentials());
  await expectSignedInAs(page, 'Ana Reyes');

  await page.goto('/');

  await expectSignedInAs(page, 'Ana Reyes');
});

test('an unreachable server offers a retry that signs in', async ({ page }) => {
  const user = await createUser();
  await page.route('**/auth/signin', route => route.abort(), { times: 1 });
  await page.goto('/');

  await signIn(page, user);
  await pressButton(page, 'Retry');

  await expectSignedInAs(page, user.user.displayName);
});

test('a guest who signs in continues with the action that prompted it', async ({ page }) => {
  const user = await createUser();
  const design = await createDesign(user);
  await openApp(page, undefined, `/d/${design.id}`);

  await pressButton(page, 'Order');
  await signIn(page, user);

  await expect(page.getByRole('heading', { name: 'Size and quantity' })).toBeVisible();
});

test('the mailed code resets the password and signs in', async ({ page }) => {
  const { email, user } = await createUser();
  await page.goto('/');
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => readMail(email)).toHaveLength(1);

  await fillField(page, 'Code', readMail(email)[0]!.body.match(/\d{8}/)![0]);
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save and sign in');

  await expectSignedInAs(page, user.displayName);
});

test('social sign-in returns from the provider signed in', async ({ page, context }) => {
  // The local provider's page links a third-party stylesheet.
  await context.route('https://**', route => route.abort());
  await page.goto('/');
  const providerPage = page.waitForEvent('popup');

  await pressButton(page, 'Continue with Google');
  await (
    await providerPage
  )
    .getByRole('button', { name: 'sam' })
    .first()
    .click({ noWaitAfter: true });

  await expectSignedInAs(page, 'Sam Okafor');
});

test('signing out leaves no private design on the phone', async ({ page }) => {
  const user = await createUser();
  const design = await createDesign(user, { title: 'Only mine', visibility: 'private' });
  const readPhoneStorage = () =>
    page.evaluate(async () => {
      const files = await (await caches.open('inkloom-files')).keys();
      return JSON.stringify([localStorage, files.map(file => file.url)]);
    });
  await openApp(page, user, `/d/${design.id}`);
  await expect.poll(readPhoneStorage).toContain(design.id);
  await pressButton(page, 'Back');

  await chooseAccountAction(page, 'Sign out');

  for (const privateValue of [design.id, user.email, user.token]) {
    await expect.poll(async () => (await readPhoneStorage()).includes(privateValue)).toBe(false);
  }
});

test('an edited profile shows its new name and keeps its photo', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await chooseAccountAction(page, 'Edit profile');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles('catalogue/photos/starter/river-otters.webp');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();

  await fillField(page, 'Name', 'Robin Otter');
  await pressButton(page, 'Save');

  await expectSignedInAs(page, 'Robin Otter');
  expect((await user.client.get('/users/me')).data.avatarUrl).toMatch(/^\/avatars\//);
});

test('a deleted account can no longer sign in', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await chooseAccountAction(page, 'Settings');

  for (const label of ['Delete account', 'Delete my account', 'Delete']) {
    await pressButton(page, label);
  }

  await expect(page.getByRole('heading', { name: 'Wear your own idea' })).toBeVisible();
  const { email, password } = user;
  await expect(guestClient.post('/auth/signin', { email, password })).rejects.toThrow('401');
});
