import { expect } from '@playwright/test';
import { createDatabase } from '../../support/anywhere.ts';
import { bundleProduction, LocalDeployment, spawnProduction } from '../../support/production.ts';
import { test as base } from './fixtures.ts';

export const test = base.extend<{ production: LocalDeployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  production: async ({}, use) => {
    const [database] = await Promise.all([createDatabase(), bundleProduction()]);
    const local = await new LocalDeployment().start(database.url);
    try {
      const server = await spawnProduction(local);
      await use(local);
      expect(await server.stop(), 'the exit code after SIGTERM').toBe(0);
    } finally {
      await local.stop();
      await database.drop();
    }
  },
});
