import { setTimeout as sleep } from 'node:timers/promises';
import { toStorable } from '@sbm/contract';
import type { CarrierReport } from '@sbm/server';
import { lineOnPool } from '@sbm/server/database/line.ts';
import { keptStatement } from '@sbm/server/database/packet.ts';
import { readAddress } from '@sbm/server/texting/addresses.ts';
import type pg from 'pg';

export type KeepRecord = (report: CarrierReport, now: Date) => Promise<unknown>;

const GATHER_MS = 3;

const keepRecords = keptStatement(`insert into dev.carrier_records (id, number, report, at)
  select * from json_to_recordset($1) as record (id text, number text, report text, at timestamptz)
  on conflict (id) do update set report = excluded.report`);

/**
 * Keeps the carrier's own record of a customer's text, or of the latest status of one of ours.
 * A real carrier costs our server nothing for that, so those that come together share one insert.
 */
export function recordKeeper(pool: pg.Pool): KeepRecord {
  const line = lineOnPool(pool);
  const unwritten = new Map<string, object>();
  let nextWrite: Promise<unknown> | undefined;

  function write(): Promise<unknown> {
    const records = JSON.stringify([...unwritten.values()]);
    unwritten.clear();
    nextWrite = undefined;
    return line.ask(keepRecords, [records]);
  }

  return (report, now) => {
    const { status = 'received', at = now } = report;
    const id = toStorable(report.id);
    const number = readAddress(status === 'received' ? report.to : report.from);
    unwritten.set(id, {
      id,
      number,
      at,
      report: JSON.stringify({ status, ...report, reference: undefined }),
    });
    return (nextWrite ??= sleep(GATHER_MS).then(write));
  };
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
