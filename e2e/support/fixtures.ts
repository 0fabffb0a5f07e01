import { test as baseTest, expect } from '@playwright/test';

// Chromium itself logs this for every refused or failed request, which many tests cause.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Shows the system bars, and fails a test that logs a console error. */
export const test = baseTest.extend({
  async context({ context }, use) {
    const errors: string[] = [];
    context.on('weberror', error => errors.push(error.error().stack || String(error.error())));
    context.on('console', message => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await context.addInitScript(() => {
      if (location.protocol === 'http:') {
        localStorage.setItem('preview.systemBars', 'on');
      }
    });
    await use(context);
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
