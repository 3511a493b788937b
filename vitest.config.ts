import { defineConfig } from 'vitest/config';

const serviceTests = ['tests/services/**/*.test.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps,training,tests}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'apps/console/**', 'tests/acceptance/**', ...serviceTests],
          testTimeout: 240_000,
          hookTimeout: 240_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
      {
        test: {
          name: 'services',
          include: serviceTests,
          testTimeout: 300_000,
          hookTimeout: 300_000,
          expect: { poll: { timeout: 40_000 } },
        },
      },
    ],
  },
});
