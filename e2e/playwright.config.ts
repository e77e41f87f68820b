import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const SIMULATION_FILES = ['simulation.spec.ts', 'trackingHistory.spec.ts'];

function findChromium(): string {
  try {
    return (
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
    );
  } catch {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
}

export default defineConfig({
  globalSetup: ['./support/clock.ts', './support/globalSetup.ts'],
  outputDir: '../build/playwright',
  tsconfig: '../tsconfig.tools.json',
  reporter: 'list',
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  projects: [
    // The longest tests start first, so that both workers finish together.
    { name: 'simulations', testMatch: SIMULATION_FILES },
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: SIMULATION_FILES, fullyParallel: true },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 600_000 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', '--disable-lcd-text'],
    },
  },
});
