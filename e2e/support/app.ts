import { expect, type Page } from '@playwright/test';
import type { TestUser } from './api';

/** Opens the app after the Welcome screen, with the stored session of `user` or of a guest. */
export async function openApp(page: Page, user?: TestUser, path = '/'): Promise<void> {
  await page.addInitScript(
    ({ token, account }) => {
      const sessionKey = 'inkloom/v1/device/session';
      if (localStorage.getItem(sessionKey) === null) {
        localStorage.setItem(sessionKey, JSON.stringify({ account, isBrowsingAsGuest: !account }));
        if (token) {
          localStorage.setItem('preview.token', token);
        }
      }
    },
    { token: user?.token, account: user?.user ?? null },
  );
  await page.goto(path);
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
}

export async function openTab(
  page: Page,
  name: 'Feed' | 'Create' | 'Orders' | 'Profile',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(value);
}
