import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // PostgreSQL allows 100 connections as installed, and each server under test holds a pool.
    maxWorkers: 3,
    projects: [
      { extends: true, test: { name: 'core', include: ['tests/core/**/*.test.ts'], testTimeout: 60_000 } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['tests/server/**/*.test.ts'],
          testTimeout: 90_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['tests/browser/**/*.test.ts'],
          globalSetup: 'tests/support/exportWebApp.ts',
          // The map draws in software here, and takes every core it finds.
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
          testTimeout: 180_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
      {
        test: {
          name: 'release',
          include: ['tests/release/**/*.test.ts'],
          maxWorkers: 2,
          sequence: { groupOrder: 2 },
          testTimeout: 300_000,
          // Metro bundles three platforms, perhaps from a cold cache.
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
});
