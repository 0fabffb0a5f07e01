import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './environment';

const MIN_TARGET_SIZE = 44;
const STABILITY_INTERVAL_MS = 400;
const MAX_CAPTURE_COUNT = 12;
const CONTROL_SELECTOR = ['button', 'radio', 'switch', 'tab', 'slider', 'checkbox']
  .map(role => `[role=${role}]`)
  .join();

/** Writes out/screenshots/<viewport>/<name>.png, then checks accessibility and target sizes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const directory = path.join(REPOSITORY_DIRECTORY, 'out/screenshots', test.info().project.name);
  await captureStableScreenshot(page, path.join(directory, `${name}.png`));

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // The rule concerns scrolling with a desktop keyboard.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(descriptions, `axe violations in ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small targets in ${name}`).toEqual([]);
}

/** Captures until two consecutive screenshots are equal, so that images have loaded. */
async function captureStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    const current = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previous?.equals(current)) {
      return;
    }
    previous = current;
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
  }
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}
