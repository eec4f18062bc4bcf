import {defineConfig} from '@playwright/test';
import which from 'which';
import {
  DATABASE_URL,
  MOCK_URL,
  PORTS,
  PREVIEW_URL,
  SERVER_URL,
} from './e2e/support/addresses';

const PREVIEW_OPTIONS = '--config dev/preview/vite.config.mjs --logLevel error';
const serverOptions = {reuseExistingServer: !process.env.CI, timeout: 300_000};

export default defineConfig({
  outputDir: `build/playwright/${process.env.PLAYWRIGHT_RUN_NAME ?? 'results'}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: '*.shots.ts',
      timeout: 600_000,
    },
    {name: 'bench', testDir: 'e2e', testMatch: '*.bench.ts', timeout: 600_000},
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npx tsx dev/mock-server/main.ts',
      url: `${MOCK_URL}/health`,
      env: PORTS,
    },
    {
      ...serverOptions,
      command: 'npm run dev --prefix server',
      url: `${SERVER_URL}/health`,
      env: {
        PORT: PORTS.SERVER_PORT,
        DATABASE_URL,
        BREACH_CATALOGUE_URL: `${MOCK_URL}/api/v3/breaches`,
        RATE_LIMIT_PER_MINUTE: '10000',
      },
    },
    {
      ...serverOptions,
      command: `npx vite build ${PREVIEW_OPTIONS} && npx vite preview ${PREVIEW_OPTIONS}`,
      url: PREVIEW_URL,
      env: PORTS,
    },
  ],
});
