import { createUser } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { chooseAccountAction } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';

test('sign-in screens', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Continue with email');
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await expect(page.getByText('Use 2 to 40 characters.')).toBeVisible();
  await captureScreen(page, 'sign-up-invalid');
  await pressButton(page, 'Back');

  await fillField(page, 'Email', `a.long.address.${Date.now()}@example.com`);
  await fillField(page, 'Password', 'not the password');
  await pressButton(page, 'Sign in');
  await expect(page.getByText("That email or password isn't right.")).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await pressButton(page, 'Forgot your password?');
  await context.setOffline(true);
  await pressButton(page, 'Send code');
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'reset-request-offline');

  await context.setOffline(false);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await captureScreen(page, 'reset-confirm');
});

test('settings screens', async ({ page }) => {
  await openApp(page, await createUser());
  await chooseAccountAction(page, 'Edit profile');
  await fillField(page, 'Bio', 'Sea swimmer and weekend illustrator. '.repeat(4));
  await captureScreen(page, 'edit-profile');

  await pressButton(page, 'Back');
  await captureScreen(page, 'edit-profile-discard');
  await pressButton(page, 'Discard');

  await chooseAccountAction(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, 'Contact us');
  await expect(page.getByText('hello@inkloom.example')).toBeVisible();
  await captureScreen(page, 'settings-contact');
  await pressButton(page, 'Close');

  await pressButton(page, 'Privacy Policy');
  await captureScreen(page, 'privacy-policy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
});
