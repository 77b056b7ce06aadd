import {
  addDays,
  addTime,
  ALERT_EVENT,
  instantAt,
  MINUTE,
  toWallClock,
  weekdayOf,
  type Alert,
  type Contact,
  type Job,
  type Message,
  type Period,
  type RouteInput,
  type RouteOutput,
} from '@sbm/contract';
import { vi } from 'vitest';
import { createTeam, newPhone, Team, type Teammate } from './team.ts';
import type { TestServer } from './test-server.ts';

/** A team with a calendar. Its days count from a Monday that is at least a week ahead. */
export class Office extends Team {
  private readonly monday: string;

  constructor(
    private readonly server: TestServer,
    { business, owner }: Team,
  ) {
    super(business, owner);
    const { date } = toWallClock(server.clock.now().getTime(), business.timeZone);
    this.monday = addDays(date, 15 - weekdayOf(date));
  }

  date(day: number): string {
    return addDays(this.monday, day);
  }

  at(day: number, time = '10:00', minutes = 60): Period {
    const start = instantAt({ date: this.date(day), time }, this.business.timeZone);
    return { start, end: addTime(start, minutes * MINUTE) };
  }

  customer(details: Partial<RouteInput<'createContact'>> = {}): Promise<Contact> {
    return this.owner.call('createContact', { name: 'Maria Lopez', phone: newPhone(), ...details });
  }

  /** On Wednesday at 10, for a new customer. */
  async book(details: Partial<RouteInput<'createJob'>> = {}): Promise<RouteOutput<'createJob'>> {
    const contactId = details.contactId ?? (await this.customer()).id;
    return this.owner.call('createJob', {
      service: 'Mowing',
      ...this.at(2),
      ...details,
      contactId,
    });
  }

  change(
    { id }: Job,
    changes: Partial<RouteInput<'updateJob'>>,
  ): Promise<RouteOutput<'updateJob'>> {
    return this.owner.call('updateJob', { ...changes, jobId: id });
  }

  days(first: number, count: number): { from: string; to: string } {
    return { from: this.at(first, '00:00').start, to: this.at(first + count, '00:00').start };
  }

  async jobs(first = 0, count = 70): Promise<Job[]> {
    return (await this.owner.call('listJobs', this.days(first, count))).items;
  }

  /** Waits until the tasks that are due have run, and this business's due texts and nudges have gone. */
  async settle(): Promise<void> {
    const pending = `select from graphile_worker.jobs where run_at <= now()
      union all select from conversations where business_id = $1 and nudge_at <= $2
      union all select from texts where business_id = $1 and status = 'queued' and (send_at is null or send_at <= $2)`;
    await vi.waitUntil(
      async () =>
        (await this.server.sql(pending, [this.business.id, this.server.clock.now()])).length === 0,
      { timeout: 30_000, interval: 20 },
    );
  }

  async goTo(day: number, time: string): Promise<void> {
    await this.settle();
    await this.owner.dev('/clock', { now: this.at(day, time).start });
    await this.settle();
  }

  async textsTo(phone: string): Promise<string[]> {
    await this.settle();
    return this.server.carrier.textsTo(phone).map(({ body }) => body);
  }

  threadOf({ conversationId }: Job): Promise<Message[]> {
    return this.thread({ id: conversationId });
  }

  /** The titles of the alerts that a member got. */
  async alertsOf({ member }: Teammate): Promise<string[]> {
    const events = await this.server.sql<{ data: Alert }>(
      'select data from events where business_id = $1 and type = $2 order by seq',
      [this.business.id, ALERT_EVENT],
    );
    return events.flatMap(({ data }) => (data.memberIds.includes(member.id) ? data.title : []));
  }
}

export async function createOffice(
  server: TestServer,
  profile?: Partial<RouteInput<'createBusiness'>>,
): Promise<Office> {
  return new Office(server, await createTeam(server, profile));
}
