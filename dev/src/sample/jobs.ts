import { repeatRule, type Job } from '@sbm/contract';
import type { Tx } from '@sbm/server/database/tx.ts';
import { contacts } from '@sbm/server/contacts/table.ts';
import { bookJob } from '@sbm/server/schedule/jobs.ts';
import { saveJob } from '@sbm/server/schedule/rows.ts';
import { startSeries } from '@sbm/server/schedule/series.ts';
import { BOOKINGS, type Booking } from './bookings.ts';
import { actAs } from './hiring.ts';
import { servicesOf } from './trades/services.ts';
import type { SampleWeek } from './week.ts';

/** Takes a job as far as the clock says it has come. */
async function workOn(tx: Tx, job: Job): Promise<void> {
  if (job.start > tx.now) return;
  const begun = await saveJob(tx, job, { status: 'in_progress' }, { doneAt: job.start });
  if (job.end <= tx.now) await saveJob(tx, begun, { status: 'completed' }, { doneAt: job.end });
}

// Not `createJob`, which would alert the team of each one.
async function book(week: SampleWeek, tx: Tx, id: string, booking: Booking): Promise<void> {
  const [day, hours, customer, size, colleague, { repeat, notes, is } = {}] = booking;
  const contact = await contacts.find(tx, week.idOf(customer));
  if (!contact) return;

  const { industry } = week.business;
  const [service, dollars] = servicesOf(industry)[size];
  const booked = await bookJob(tx, {
    id,
    contactId: contact.id,
    assigneeId: colleague && (await actAs(tx, week.idOf(colleague))).id,
    start: week.daysAgo(-day, hours.slice(0, 5)).toISOString(),
    end: week.daysAgo(-day, hours.slice(-5)).toISOString(),
    service,
    priceCents: dollars * 100,
    notes,
    address: industry === 'healthcare' ? '' : undefined,
    // So that filling the week sends no text on the same day.
    remind: day !== 1,
  });
  let job = repeat ? await startSeries(tx, booked, repeatRule.parse(repeat)) : booked;
  if (is) job = await saveJob(tx, job, is === 'cancelled' ? { status: is } : { answer: is });
  await workOn(tx, job);
}

export async function addJobs(week: SampleWeek): Promise<void> {
  for (const [name, booking] of Object.entries<Booking>(BOOKINGS)) {
    // At the present time, from which reminders and later visits are planned.
    await week.step(`job ${name}`, week.tools.clock.now(), (tx) =>
      book(week, tx, week.idOf(`job ${name}`), booking),
    );
  }
}
