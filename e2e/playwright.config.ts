import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';
import {
  API_URL,
  PREVIEW_URL,
  REPOSITORY_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './support/environment';

const serverOptions = {
  cwd: REPOSITORY_DIRECTORY,
  env: { ...SERVER_ENVIRONMENT, NODE_ENV: 'development' },
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
} as const;

export default defineConfig({
  outputDir: '../test-results',
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 45_000,
    hasTouch: true,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 } } },
    { name: '360x640', testDir: 'screens', use: { viewport: { width: 360, height: 640 } } },
    { name: '430x932', testDir: 'screens', use: { viewport: { width: 430, height: 932 } } },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run inkloom -- prepare --reset && npm run dev:server',
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: 'npx vite build dev --logLevel error && npx vite preview dev',
      url: PREVIEW_URL,
    },
  ],
});
