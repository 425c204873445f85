import { findChromium } from '@graat/backend/src/platform/printer.ts';
import { defineConfig } from '@playwright/test';

export function tour(language, width, height, textScale = 1) {
  return {
    name: `${language}-${width}x${height}${textScale === 1 ? '' : '-large-text'}`,
    testDir: 'tour',
    timeout: 300_000,
    use: { language, textScale, viewport: { width, height } },
  };
}

export default defineConfig({
  globalSetup: './support/build.ts',
  outputDir: 'output/results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Never the company's zone.
    timezoneId: 'Europe/Bucharest',
    launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { viewport: { width: 390, height: 844 } } },
    tour('nl', 360, 640, 1.3),
  ],
});
