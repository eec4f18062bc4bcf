import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.{test,spec}.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker opens connection pools; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
