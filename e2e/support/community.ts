import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { DesignDetail, DesignInput } from '../../src/services/api/generatedApi';
import { createDesign, createUser, getCatalogue, type TestUser } from './api';
import { API_URL } from './environment';

export const FEED_URL = `${API_URL}/feed*`;

interface Community {
  owner: TestUser;
  viewer: TestUser;
  design: DesignDetail;
}

export async function createTemplateDesign(
  owner: TestUser,
  templateTitle: string,
  overrides: Partial<DesignInput> = {},
): Promise<DesignDetail> {
  const { templates } = await getCatalogue();
  const templateIndex = templates.findIndex(template => template.title === templateTitle);
  return createDesign(owner, overrides, templateIndex);
}

/** Saves a text design whose title no other test uses. */
export function createUniqueDesign(
  owner: TestUser,
  overrides: Partial<DesignInput> = {},
): Promise<DesignDetail> {
  const title = `Off Duty ${randomUUID().slice(0, 6)}`;
  return createTemplateDesign(owner, 'Off Duty', { title, ...overrides });
}

/** Creates Maya Torres with one design, and Theo Marsh to look at it. */
export async function createCommunity(overrides: Partial<DesignInput> = {}): Promise<Community> {
  const [owner, viewer] = await Promise.all([createUser('Maya Torres'), createUser('Theo Marsh')]);
  return { owner, viewer, design: await createUniqueDesign(owner, overrides) };
}

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await follower.client.post(`/users/${followee.user.id}/follow`);
}

export function getCards(page: Page, title?: string): Locator {
  return page.getByTestId('feed-card-design').filter({ visible: true, hasText: title });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Delays the matching requests until the returned function is called. */
export async function pauseRequests(page: Page, url: string | RegExp): Promise<() => void> {
  let resumeRequests = () => {};
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(url, route => resumption.then(() => route.fallback()));
  return resumeRequests;
}
