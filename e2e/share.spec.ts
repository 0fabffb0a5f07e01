import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createUser } from './support/api';
import { openApp, pressButton } from './support/app';
import {
  createCommunity,
  createTemplateDesign,
  getVisibleText,
  pauseRequests,
} from './support/community';
import { expect, test } from './support/fixtures';

const SHARE_LOG_PREFIX = 'Shared with message: ';

/** The preview's share sheet downloads the image and logs the message. */
async function shareCard(page: Page, buttonName: string) {
  const [download, log] = await Promise.all([
    page.waitForEvent('download'),
    page.waitForEvent('console', message => message.text().startsWith(SHARE_LOG_PREFIX)),
    pressButton(page, buttonName),
  ]);
  const imagePath = test.info().outputPath('card.png');
  await download.saveAs(imagePath);
  return { image: await readFile(imagePath), message: log.text().slice(SHARE_LOG_PREFIX.length) };
}

/** Returns the size of a PNG and the fractions of its pixels that are opaque, yellow and blue. */
function measureImage(page: Page, image: Buffer) {
  return page.evaluate(
    async url => {
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const counts = { opaque: 0, yellow: 0, blue: 0 };
      for (let index = 0; index < data.length; index += 4) {
        const [red = 0, green = 0, blue = 0, alpha] = data.subarray(index, index + 4);
        counts.opaque += Number(alpha === 255);
        counts.yellow += Number(Math.min(red, green) > blue + 30);
        counts.blue += Number(blue > red + 40);
      }
      const [opaque, yellow, blue] = Object.values(counts).map(count => count / (width * height));
      return { width, height, opaque, yellow, blue };
    },
    `data:image/png;base64,${image.toString('base64')}`,
  );
}

test('sharing waits for a slow preview, so the PNG holds the shirt and the design', async ({
  page,
}) => {
  const owner = await createUser('Maya Torres');
  const design = await createTemplateDesign(owner, 'Salt Water Swim Club');
  const resumePreview = await pauseRequests(page, /\/previews\/.*\/front\.webp/);
  await openApp(page, owner, `/d/${design.id}`);
  await pressButton(page, 'Share');
  await expect(page.getByRole('button', { name: 'Share image and link' })).toBeDisabled();

  const sharing = shareCard(page, 'Share image and link');
  resumePreview();
  const { image } = await sharing;

  const measurements = await measureImage(page, image);
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
  expect(measurements).toMatchObject({ width: 1080, height: 1350, opaque: 1 });
  expect(measurements.yellow, 'the shirt').toBeGreaterThan(0.25);
  expect(measurements.blue, 'the photo of the sea').toBeGreaterThan(0.01);
});

test('a public design is shared with its link, or as the image alone', async ({ page }) => {
  const { viewer, design } = await createCommunity();
  await openApp(page, viewer, `/d/${design.id}`);
  await pressButton(page, 'Share');

  expect((await shareCard(page, 'Share image and link')).message).toContain(design.shareUrl);
  expect((await shareCard(page, 'Share image only')).message).toBe('(none)');
});

test('a private design is shared as an image only', async ({ page }) => {
  const { owner, design } = await createCommunity({ visibility: 'private' });
  await openApp(page, owner, `/d/${design.id}`);
  await pressButton(page, 'Share');

  expect((await shareCard(page, 'Share image')).message).toBe('(none)');
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeHidden();
});

test("the copied link opens the design's web page", async ({ page, context }) => {
  const { viewer, design } = await createCommunity();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, viewer, `/d/${design.id}`);
  await pressButton(page, 'Share');

  await pressButton(page, 'Copy link');
  await expect(getVisibleText(page, 'Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(page.getByRole('heading', { name: design.title })).toBeVisible();
  await expect(page.getByAltText('The front of the shirt')).not.toHaveJSProperty('naturalWidth', 0);
});
