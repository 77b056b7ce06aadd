import { sql } from 'kysely';
import type { Db } from './database/tables.ts';

/** How the background work of all businesses is doing. */
export interface Vitals {
  textsDue: number;
  oldestTextSeconds: number;
  oldestReplySeconds: number;
  textsFailedLastHour: number;
  oldestPushSeconds: number;
  oldestTaskSeconds: number;
  tasksGivenUp: number;
}

export async function readVitals(ownerDb: Db, now: Date): Promise<Vitals> {
  const { rows } = await sql<Vitals>`
    select * from (
      select count(*) as texts_due,
        coalesce(extract(epoch from ${now}::timestamptz - min(due_at)), 0)::float8
          as oldest_text_seconds,
        coalesce(extract(epoch from ${now}::timestamptz - min(due_at) filter (where priority = 0)), 0)::float8
          as oldest_reply_seconds
      from texts where status = 'queued' and due_at <= ${now}
    ) due, (
      select count(*) as texts_failed_last_hour
      from texts where status = 'failed' and due_at > ${now}::timestamptz - interval '1 hour'
    ) failed, (
      select greatest(extract(epoch from now() - min(due_at)), 0)::float8 as oldest_push_seconds
      from pushes
    ) pushes, (
      select count(*) filter (where attempts >= max_attempts and locked_at is null) as tasks_given_up,
        greatest(extract(epoch from now() - min(run_at) filter (where attempts < max_attempts)), 0)::float8
          as oldest_task_seconds
      from graphile_worker.jobs
    ) tasks`.execute(ownerDb);
  return rows[0] as Vitals;
}
