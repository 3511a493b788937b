import { defineConfig } from 'vitest/config';

const serviceTests = ['tests/services/**/*.test.ts'];
const patience = { testTimeout: 300_000, hookTimeout: 300_000, expect: { poll: { timeout: 40_000 } } };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps,training,tests}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'apps/console/**', 'tests/acceptance/**', ...serviceTests],
          ...patience,
        },
      },
      { test: { name: 'services', include: serviceTests, ...patience } },
      {
        test: {
          name: 'postgres',
          include: ['tests/scenarios/*.test.ts'],
          // These need a data folder, or no server.
          exclude: ['tests/scenarios/{commands,demo,detector,stored-data}.test.ts'],
          env: { TRAFFIC_TEST_ON_POSTGRES: '1' },
          ...patience,
        },
      },
    ],
  },
});
