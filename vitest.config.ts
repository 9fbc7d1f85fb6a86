import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'faults', include: ['faults/*.test.ts'], env: { BENCH_FROM_SOURCE: '1' } },
      },
      {
        extends: true,
        test: { name: 'packages', include: ['packages/**/*.test.ts', 'apps/web/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'browser', include: ['e2e/**/*.test.ts'], globalSetup: 'e2e/support/build.ts' },
      },
    ],
  },
});
