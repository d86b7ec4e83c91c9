import { defineConfig } from 'vitest/config';

const shared = {
  setupFiles: 'testing/setup.ts',
  testTimeout: 30_000,
  hookTimeout: 30_000,
  expect: { requireAssertions: true, poll: { timeout: 15_000 } },
};
const project = (name: string, include: string) => ({
  test: { ...shared, name, include: [include], exclude: ['**/node_modules/**'] },
});

export default defineConfig({
  test: {
    projects: [
      project('domain', 'domain/**/*.test.ts'),
      project('backend', 'backend/**/*.test.ts'),
      project('frontend', 'frontend/**/*.test.ts'),
      project('operations', 'testing/operations/*.test.ts'),
      project('recorded', 'testing/recorded/*.test.ts'),
      project('release', 'testing/release/*.test.ts'),
    ],
  },
});
