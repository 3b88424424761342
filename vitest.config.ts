import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['server/src/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'sqlite', include: SERVER_TESTS } },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: SERVER_TESTS,
          globalSetup: 'scripts/testing/postgres-global.ts',
          setupFiles: 'scripts/testing/postgres-env.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['server/system/**/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
