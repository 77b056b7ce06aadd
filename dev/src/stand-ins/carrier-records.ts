import { toStorable } from '@sbm/contract';
import type { CarrierReport } from '@sbm/server';
import { readAddress } from '@sbm/server/texting/addresses.ts';
import type pg from 'pg';

/** The carrier's own record of a customer's text, or of the latest status of one of ours. */
export async function keepRecord(pool: pg.Pool, report: CarrierReport, now: Date): Promise<void> {
  const { status = 'received', at = now } = report;
  await pool.query(
    `insert into dev.carrier_records (id, number, report, at) values ($1, $2, $3, $4)
     on conflict (id) do update set report = excluded.report`,
    [
      toStorable(report.id),
      readAddress(status === 'received' ? report.to : report.from),
      JSON.stringify({ ...report, status, reference: undefined }),
      at,
    ],
  );
}

export async function recordsSince(
  pool: pg.Pool,
  number: string,
  since: Date,
): Promise<CarrierReport[]> {
  const { rows } = await pool.query<{ report: string; at: string }>(
    'select report, at from dev.carrier_records where number = $1 and at >= $2 order by at, position',
    [number, since],
  );
  return rows.map(({ report, at }) => ({
    ...(JSON.parse(report) as CarrierReport),
    at: new Date(at),
  }));
}

export async function forgetRecord(pool: pg.Pool, id: string): Promise<void> {
  await pool.query('delete from dev.carrier_records where id = $1', [id]);
}
