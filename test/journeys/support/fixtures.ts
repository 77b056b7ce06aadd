import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { DateTime } from 'luxon';
import {
  Client,
  createDatabase,
  createTeam,
  spawnServer,
  type ServerProcess,
  type Team,
  type Teammate,
} from '../../support/anywhere.ts';
import { moveToWeekdayMorning } from './clock.ts';
import { sizes, storedSession } from './devices.ts';

export interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in on it. Nobody is on a newcomer's or a customer's. */
  as?: Teammate;
  size?: keyof typeof sizes;
}

interface Fixtures {
  /** The product's time as the journey starts: a weekday at 10:00. */
  morning: DateTime;
  /** A new business with a number, and an owner who has skipped the first steps. */
  team: Team;
  /** Opens an address on a device of its own, which is a phone unless told otherwise. */
  open: (address: string, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: ServerProcess & { databaseUrl: string } }>({
  // The clock and the faults belong to a database, so workers cannot share one.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const database = await createDatabase();
      try {
        const server = await spawnServer(database.url);
        await use({ ...server, databaseUrl: database.url });
        await server.stop();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  morning: [
    async ({ server }, use) => {
      await new Client(server.url).dev('/faults', { carrier: 'ok', payments: 'ok' });
      await use(await moveToWeekdayMorning(server));
    },
    { auto: true },
  ],

  team: async ({ server }, use) => {
    const team = await createTeam(server);
    await team.owner.call('updateSettings', { showsFirstSteps: false });
    await use(team);
  },

  open: async ({ browser, server }, use) => {
    const devices: BrowserContext[] = [];
    const uncaught: string[] = [];

    await use(async (address, { as, size = 'phone', ...options } = {}) => {
      const device = await browser.newContext({
        baseURL: server.url,
        storageState: as && storedSession(as),
        ...sizes[size],
        ...options,
      });
      devices.push(device);
      device.on('weberror', (event) => uncaught.push(event.error().stack || event.error().message));
      device.on('console', (line) => {
        if (line.text().includes('Content Security Policy')) uncaught.push(line.text());
      });
      device.on('response', (response) => {
        if (response.status() === 500) uncaught.push(`500 from ${response.url()}`);
      });
      const page = await device.newPage();
      await page.goto(address);
      return page;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(uncaught, 'errors that a page or the server did not catch').toEqual([]);
  },
});
