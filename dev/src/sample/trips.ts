import { contacts } from '@sbm/server/contacts/table.ts';
import { conversations } from '@sbm/server/inbox/tables.ts';
import { bookJob } from '@sbm/server/schedule/jobs.ts';
import { findLiveSession, reportPoint, startTracking } from '@sbm/server/tracking/sessions.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import { servicesOf } from './trades/services.ts';
import type { SampleWeek } from './week.ts';

const AUSTIN = { lat: 30.2551, lng: -97.7622 };

/** A colleague is on the way to a customer right now. A clinic's patients come to it instead. */
export async function addTrip(week: SampleWeek): Promise<void> {
  const { industry } = week.business;
  if (industry === 'healthcare') return;
  const [sessionId, driverId] = [week.idOf('trip'), week.idOf('Tasha Greene')];

  await week.step('trip', week.minutesAgo(10), async (tx) => {
    const contact = await contacts.find(tx, week.idOf('Helen Prescott'));
    const driver = await actAs(tx, driverId);
    if (contact?.consent !== 'allowed' || driver.id !== driverId) return;
    const [service, dollars] = servicesOf(industry).small;
    const job = await bookJob(tx, {
      contactId: contact.id,
      assigneeId: driverId,
      start: week.minutesAgo(-15).toISOString(),
      end: week.minutesAgo(-60).toISOString(),
      service,
      priceCents: dollars * 100,
      remind: false,
    });
    await startTracking(tx, driver, { id: sessionId, jobId: job.id, onMyWay: true });
    const { lastReplyId } = await conversations.get(tx, job.conversationId);
    await settleText(week, tx, lastReplyId ?? '');
  });
  await week.step('trip point', week.minutesAgo(0), async (tx) => {
    if (!(await findLiveSession(tx, sessionId))) return;
    await reportPoint(tx, await actAs(tx, driverId), { sessionId, ...AUSTIN });
  });
}
