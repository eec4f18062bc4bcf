import {defineConfig} from 'vitest/config';

// Code that runs on Node. The phone app's tests use Jest (jest.config.js).
export default defineConfig({
  test: {
    include: ['{core,desktop,dev,scripts}/**/__tests__/**/*.test.{ts,tsx}'],
    testTimeout: 30_000,
  },
});
