import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton } from './app';

interface Credentials {
  email: string;
  password: string;
}

async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
}

/** Starts on the Welcome screen, and leaves pressing "Sign in" to the caller. */
export async function fillSignInForm(page: Page, credentials: Credentials): Promise<void> {
  await pressButton(page, 'Continue with email');
  await fillCredentials(page, credentials);
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await fillSignInForm(page, credentials);
  await pressButton(page, 'Sign in');
}

/** Starts on the Welcome screen. */
export async function signUp(page: Page, name: string, credentials: Credentials): Promise<void> {
  await pressButton(page, 'Continue with email');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Name', name);
  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');
}

export async function chooseAccountAction(page: Page, label: string): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, 'More options');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}
