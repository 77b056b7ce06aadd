import { toStorable } from '@sbm/contract';
import type { CarrierReport } from '@sbm/server';
import { readAddress } from '@sbm/server/texting/addresses.ts';
import type pg from 'pg';

const GATHER_MS = 50;

const keepRecords = `insert into dev.carrier_records (id, number, report, at)
  select * from json_to_recordset($1) as record (id text, number text, report text, at timestamptz)
  on conflict (id) do update set report = excluded.report`;

/**
 * The carrier's own record of customers' texts, and of the latest status of each of ours.
 * A real carrier costs our server nothing for that, so those that come together share one insert.
 */
export class CarrierRecords {
  private readonly unwritten = new Map<string, object>();
  private lastWrite: Promise<unknown> = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly pool: pg.Pool) {}

  /** It is written a moment later, or by `flush`. */
  keep(report: CarrierReport, now: Date): void {
    const { status = 'received', at = now } = report;
    const id = toStorable(report.id);
    this.unwritten.set(id, {
      id,
      number: readAddress(status === 'received' ? report.to : report.from),
      at,
      report: JSON.stringify({ status, ...report, reference: undefined }),
    });
    this.timer ??= setTimeout(() => void this.flush().catch(() => undefined), GATHER_MS);
  }

  flush(): Promise<unknown> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const write = (): Promise<void> => this.write();
    return (this.lastWrite = this.lastWrite.then(write, write));
  }

  /** What could not be written stays for the next try. */
  private async write(): Promise<void> {
    const records = new Map(this.unwritten);
    if (records.size === 0) return;
    await this.pool.query(keepRecords, [JSON.stringify([...records.values()])]);
    for (const [id, record] of records) {
      if (this.unwritten.get(id) === record) this.unwritten.delete(id);
    }
  }

  async since(number: string, since: Date): Promise<CarrierReport[]> {
    await this.flush();
    const { rows } = await this.pool.query<{ report: string; at: string }>(
      'select report, at from dev.carrier_records where number = $1 and at >= $2 order by at, position',
      [number, since],
    );
    return rows.map(({ report, at }) => ({
      ...(JSON.parse(report) as CarrierReport),
      at: new Date(at),
    }));
  }

  async forget(id: string): Promise<void> {
    await this.flush();
    await this.pool.query('delete from dev.carrier_records where id = $1', [id]);
  }
}
