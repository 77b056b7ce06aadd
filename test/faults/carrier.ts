import type { CarrierRefusal, CarrierReport, Finding } from '@sbm/server';
import type { Callbacks } from './callbacks.ts';
import { FICKLE } from './people.ts';
import { LOST, PACE, type Weather } from './weather.ts';

interface Text {
  from: string;
  to: string;
  body: string;
}

export interface ReceivedText extends Text {
  id: string;
  at: Date;
  /** When a server first answered that it had stored it. */
  acknowledgedAt?: Date;
}

export interface SentText extends Text {
  id: string;
  at: Date;
  reference: string;
  status: 'delivered' | 'failed';
}

/** Lives in the run's own process, and so outlives every server. It removes no repeats. */
export class Carrier {
  readonly received: ReceivedText[] = [];
  readonly sent: SentText[] = [];
  onDelivered?: (text: SentText) => void;
  private readonly listed = new Map<string, Set<CarrierReport>>();

  constructor(
    private readonly weather: Weather,
    private readonly callbacks: Callbacks,
  ) {}

  /** A customer texts a business. */
  receive(written: Text): Promise<void> {
    const id = `in-${this.received.length}`;
    const text: ReceivedText = { ...written, id, at: this.weather.now() };
    this.received.push(text);
    const unlist = this.list(text.to, { ...text });
    return this.callbacks.make('/carrier', text, () => {
      text.acknowledgedAt ??= this.weather.now();
      unlist();
    });
  }

  async send(
    written: Text & { reference: string },
    askedAt: number,
  ): Promise<{ id: string } | { refusal: CarrierRefusal['kind'] }> {
    const { weather, callbacks } = this;
    // A gateway promises to send nothing once its caller has stopped waiting.
    if (Date.now() - askedAt > PACE.timeout / 2) throw new Error(LOST);
    if (weather.strikes('texts refused', 50))
      return { refusal: weather.dice.pick(['passing', 'permanent'] as const) };
    if (FICKLE.includes(written.to) && weather.strikes('texts crossed by a STOP', 3)) {
      await this.receive({ from: written.to, to: written.from, body: 'STOP' });
      return { refusal: 'passing' };
    }

    const status = weather.strikes('texts undeliverable', 40) ? 'failed' : 'delivered';
    const text: SentText = { ...written, id: `out-${this.sent.length}`, at: weather.now(), status };
    this.sent.push(text);
    if (status === 'delivered') this.onDelivered?.(text);
    const unlist = this.list(text.from, { ...text, reference: undefined });
    if (weather.strikes('texts taken with no answer or callback', 30)) throw new Error(LOST);
    if (weather.dice.oneIn(4)) void callbacks.make('/carrier', { ...text, status: 'sent' });
    void callbacks.make('/carrier', text, unlist);
    return { id: text.id };
  }

  find({ from, to, body }: Text, since: Date, ignoreIds: string[]): Finding {
    if (this.weather.strikes('texts untraceable', 4)) return { outcome: 'unknown' };
    const match = this.sent
      .slice(this.sent.findLastIndex(({ at }) => at < since) + 1)
      .filter(({ id }) => !ignoreIds.includes(id))
      .find((text) => text.from === from && text.to === to && text.body === body);
    return match
      ? { outcome: 'went', id: match.id, status: match.status }
      : { outcome: 'did-not-go' };
  }

  listReports(number: string, since: Date): CarrierReport[] {
    return [...(this.listed.get(number) ?? [])].filter(({ at = since }) => at >= since);
  }

  /**
   * Most reports leave the list once they are acknowledged. Otherwise the servers' sweep would
   * fetch, and so hide, a text that was acknowledged and then lost.
   */
  private list(number: string, report: CarrierReport): () => void {
    const reports = this.listed.get(number) ?? new Set();
    this.listed.set(number, reports.add(report));
    const stays = this.weather.dice.oneIn(50);
    return () => void (stays || reports.delete(report));
  }
}
