import {
  addDays,
  businessCurrency,
  instantAt,
  mondayOf,
  readSetting,
  toWallClock,
  type OverviewWeek,
  type reportRoutes,
} from '@sbm/contract';
import { sql } from 'kysely';
import type { Handlers } from '../http/handler.ts';

export const overviewHandlers: Handlers<typeof reportRoutes> = {
  async getOverview(tx, _actor, { weeks: count }) {
    const { timeZone } = tx.business;
    const today = toWallClock(tx.now, timeZone).date;
    const midnight = (date: string): string => instantAt({ date, time: '00:00' }, timeZone);
    const weeks = Array.from({ length: count }, (_, index) => {
      const monday = addDays(mondayOf(today), -7 * (count - 1 - index));
      return { monday, begins: midnight(monday), ends: midnight(addDays(monday, 7)) };
    });

    const since = weeks[0]?.begins;
    const { rows } = await sql<OverviewWeek>`
      with recent as materialized (
        select contact_id, lead_at, first_answered_at from conversations
        where lead_at >= ${since} and consent <> 'blocked'),
      refilled as materialized (
        select jobs.created_at from slot_offers join jobs on jobs.id = booked_job_id
        where slot_offers.status = 'claimed' and slot_offers."end" >= ${since} and jobs.status <> 'cancelled')
      select monday, leads.*,
        (select count(*) from refilled where created_at >= begins and created_at < ends) as slots_refilled,
        (select coalesce(sum(amount_cents), 0) from ledger
         where at >= begins and at < ends and currency = ${readSetting(tx.business, businessCurrency)}) as collected_cents,
        (select count(*) from review_invites where sent_at >= begins and sent_at < ends) as review_invites
      from json_to_recordset(${JSON.stringify(weeks)}) as week (monday text, begins timestamptz, ends timestamptz),
      lateral (
        select count(*) as leads,
          count(*) filter (where exists (
            select from jobs where contact_id = recent.contact_id
              and created_at >= lead_at and status <> 'cancelled')) as leads_booked,
          count(*) filter (where first_answered_at is null) as leads_unanswered,
          (percentile_cont(0.5) within group (order by extract(epoch from first_answered_at - lead_at))
            filter (where first_answered_at >= lead_at))::int as first_reply_seconds
        from recent where lead_at >= begins and lead_at < ends) leads
      order by monday
    `.execute(tx.db);
    return { weeks: rows };
  },
};
