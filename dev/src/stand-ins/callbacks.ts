import type pg from 'pg';

const REPEAT_CHANCE = 0.2;
const REPEAT_AFTER_MS = 1500;

/** Stored, so that a callback outlives the server as a real provider's would. Some come twice. */
export async function callBackLater(
  pool: pg.Pool,
  path: string,
  body: object,
  delay: number,
): Promise<void> {
  const delays = Math.random() < REPEAT_CHANCE ? [delay, delay + REPEAT_AFTER_MS] : [delay];
  await pool.query(
    `insert into dev.callbacks (path, body, due_at)
     select $1, $2, now() + unnest($3::int[]) * interval '1 millisecond'`,
    [path, body, delays],
  );
}

export async function makeDueCallbacks(pool: pg.Pool, origin: string): Promise<void> {
  const { rows } = await pool.query<{ id: string; path: string; body: object }>(`
    update dev.callbacks set due_at = now() + interval '5 seconds'
    where id in (select id from dev.callbacks where due_at <= now() limit 200 for update skip locked)
    returning id, path, body`);
  await Promise.all(
    rows.map(async ({ id, path, body }) => {
      const headers = { 'content-type': 'application/json' };
      const answer = await fetch(origin + path, {
        method: 'POST',
        headers,
        body: JSON.stringify(body),
      });
      await answer.arrayBuffer();
      if (answer.status < 500) await pool.query('delete from dev.callbacks where id = $1', [id]);
    }),
  );
}
