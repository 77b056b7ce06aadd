import type { Clock, PushGateway } from '@sbm/server';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { checked, lastItems } from './dev-routes.ts';

/** A token with the word "uninstalled" in it is dead. */
export function standInPush(pool: pg.Pool, clock: Clock): PushGateway {
  return {
    webPushKey: null,
    readReceipts: () => Promise.resolve(new Map()),
    async send(pushes) {
      const live = pushes.filter(({ to }) => !to.includes('uninstalled'));
      await pool.query(
        `insert into dev.pushes ("to", title, body, data, at)
         select *, $2 from json_to_recordset($1) as push ("to" text, title text, body text, data jsonb)`,
        [JSON.stringify(live), clock.now()],
      );
      return pushes.map((push) => ({ status: live.includes(push) ? 'accepted' : 'dead' }));
    },
  };
}

export function addPushRoutes(dev: FastifyInstance, pool: pg.Pool): void {
  dev.get('/pushes', async (request) => {
    const { rows } = await pool.query(
      'select "to", title, body, data, at from dev.pushes order by position desc limit $1',
      [checked(lastItems, request.query).last],
    );
    return { items: rows.reverse(), nextCursor: null };
  });
}
