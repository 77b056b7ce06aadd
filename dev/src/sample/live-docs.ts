import { startingBlocks, type Checklist, type DocOp, type Industry, type Job } from '@sbm/contract';
import type { Tx } from '@sbm/server/database/tx.ts';
import { checklistsFor, createChecklist } from '@sbm/server/live-docs/checklists.ts';
import { editLiveDoc } from '@sbm/server/live-docs/docs.ts';
import { jobs } from '@sbm/server/schedule/tables.ts';
import { BOOKINGS } from './bookings.ts';
import { actAs } from './hiring.ts';
import { servicesOf } from './trades/services.ts';
import type { SampleWeek } from './week.ts';

interface Routine {
  items: string[];
  teamNote: string;
}

const ANY_TRADE: Routine = {
  items: [
    'Go over the work with the customer',
    'Cover the floor and take a photo',
    'Do the work',
    'Test it with the customer',
    'Clean up and take old parts away',
  ],
  teamNote: 'Park on the street. The dog is loud but friendly.',
};

const ROUTINES: Partial<Record<Industry, Routine>> = {
  lawn_care: {
    items: [
      'Clear toys and hoses',
      'Flag the sprinkler heads',
      'Front yard',
      'Back yard',
      'Blow off the paths',
      'Latch the gate',
    ],
    teamNote: 'The side gate is too narrow for the big mower.',
  },
  cleaning: {
    items: ['Kitchen', 'Bathrooms', 'Bedrooms', 'Floors', 'Take out the trash', 'Lock up'],
    teamNote: 'Unscented products only. Keep the cat indoors.',
  },
  healthcare: {
    items: ['Check in', 'Confirm contact details', 'Forms signed', 'Book the next visit'],
    teamNote: 'Prefers the ground-floor room.',
  },
};

function routineOf({ business }: SampleWeek): Routine {
  return ROUTINES[business.industry] ?? ANY_TRADE;
}

/** Comes before the jobs, so that they start with their copies. */
export async function addChecklists(week: SampleWeek): Promise<void> {
  const { routine, repair, big } = servicesOf(week.business.industry);
  for (const [service] of [routine, repair, big]) {
    await week.step(`checklist ${service}`, week.daysAgo(7, '08:00'), async (tx) => {
      if ((await checklistsFor(tx, [{ service }])).length > 0) return;
      await createChecklist(tx, await actAs(tx), { service, items: routineOf(week).items });
    });
  }
}

function ticksOf(job: Job, templates: Checklist[]): DocOp[] {
  const items = startingBlocks(templates, job.service);
  const done = job.status === 'completed' ? items : items.slice(0, job.startedAt ? 2 : 0);
  return done.map(({ id }) => ({ op: 'check', blockId: id, checked: true }));
}

async function writeIn(week: SampleWeek, tx: Tx, jobId: string, isToday: boolean): Promise<void> {
  const job = await jobs.find(tx, jobId);
  if (!job) return;
  const ops = ticksOf(job, await checklistsFor(tx, [job]));
  const text = routineOf(week).teamNote;
  if (isToday) ops.push({ op: 'add', block: { id: 'note', kind: 'text', text, teamOnly: true } });
  if (ops.length === 0) return;
  const member = await actAs(tx, job.assigneeId ?? undefined);
  const doneAt = job.completedAt ?? job.startedAt ?? tx.now;
  await editLiveDoc(tx, { ...member, doneAt }, { jobId, baseVersion: 1, ops });
}

export async function addLiveDocs(week: SampleWeek): Promise<void> {
  await week.step('live docs', week.tools.clock.now(), async (tx) => {
    for (const [name, [day]] of Object.entries(BOOKINGS)) {
      if (day <= 0) await writeIn(week, tx, week.idOf(`job ${name}`), day === 0);
    }
  });
}
