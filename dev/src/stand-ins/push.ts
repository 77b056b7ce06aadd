import type { Clock, PushGateway } from '@sbm/server';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';

export function standInPush(pool: pg.Pool, clock: Clock): PushGateway {
  return {
    async send(pushes) {
      await pool.query(
        `insert into dev.pushes ("to", title, body, data, at)
         select *, $2 from json_to_recordset($1) as push ("to" text, title text, body text, data jsonb)`,
        [JSON.stringify(pushes), clock.now()],
      );
      return { deadTokens: [] };
    },
  };
}

export function addPushRoutes(dev: FastifyInstance, pool: pg.Pool): void {
  dev.get('/pushes', async () => {
    const { rows } = await pool.query(
      'select "to", title, body, data, at from dev.pushes order by position',
    );
    return { items: rows, nextCursor: null };
  });
}
