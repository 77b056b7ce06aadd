import { normalizePhone } from '@sbm/contract';
import { CarrierRefusal } from '@sbm/server';
import type pg from 'pg';

const SOLD_OUT_AREA = '212';
const OFFERED = 20;

/** 555-0199 down to 555-0100, which are kept for fiction. */
function sampleNumbers(areaCode: string): string[] {
  if (areaCode === SOLD_OUT_AREA || !normalizePhone(`+1${areaCode}5550199`)) return [];
  return Array.from({ length: 100 }, (_, index) => `+1${areaCode}5550${199 - index}`);
}

export async function freeNumbers(pool: pg.Pool, areaCode: string): Promise<string[]> {
  const { rows } = await pool.query<{ number: string }>(
    'select unnest($1::text[]) as number except select number from dev.numbers order by 1 desc limit $2',
    [sampleNumbers(areaCode), OFFERED],
  );
  return rows.map(({ number }) => number);
}

export async function buyNumber(pool: pg.Pool, number: string): Promise<'claimed' | 'taken'> {
  if (!sampleNumbers(number.slice(2, 5)).includes(number)) return 'taken';
  await pool.query('insert into dev.numbers values ($1) on conflict do nothing', [number]);
  return 'claimed';
}

export async function requireNumber(pool: pg.Pool, number: string): Promise<void> {
  const { rowCount } = await pool.query('select from dev.numbers where number = $1', [number]);
  if (!rowCount) throw new CarrierRefusal(`The account does not have ${number}.`, 'permanent');
}

export async function giveNumberBack(pool: pg.Pool, number: string): Promise<void> {
  await pool.query('delete from dev.numbers where number = $1', [number]);
}
