import type pg from 'pg';

export async function readSwitch<Value>(
  pool: pg.Pool,
  name: string,
  initial: Value,
): Promise<Value> {
  const { rows } = await pool.query<{ value: Value }>(
    'select value from dev.switches where name = $1',
    [name],
  );
  return rows[0]?.value ?? initial;
}

export async function setSwitch(pool: pg.Pool, name: string, value: unknown): Promise<void> {
  await pool.query(
    'insert into dev.switches values ($1, $2) on conflict (name) do update set value = $2',
    [name, JSON.stringify(value)],
  );
}
