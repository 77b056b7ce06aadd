import { RELOAD_EVENT } from '@sbm/contract';
import { Refusal } from '@sbm/server';
import type pg from 'pg';
import { readSwitch, setSwitch } from '../stand-ins/switches.ts';
import { addCalls } from './calls.ts';
import { addCampaign, addSavedReplies } from './campaigns.ts';
import { addColleagues } from './colleagues.ts';
import { addCustomers } from './customers.ts';
import { addEarlierWeeks } from './earlier-weeks.ts';
import { addJobs } from './jobs.ts';
import { addChecklists, addLiveDocs } from './live-docs.ts';
import { addPayments } from './payments.ts';
import { addPhotos } from './photos.ts';
import { addTeamwork } from './teamwork.ts';
import { addThreads } from './threads.ts';
import { addTrip } from './trips.ts';
import { SampleWeek, type SamplePart, type SampleTools } from './week.ts';

/** In order. A feature adds its file here, and a business that was filled before gets just that part. */
const PARTS: Record<string, SamplePart> = {
  addColleagues,
  addCustomers,
  addSavedReplies,
  addCampaign,
  addThreads,
  addPhotos,
  addChecklists,
  addJobs,
  addLiveDocs,
  addPayments,
  addTeamwork,
  addTrip,
  addCalls,
};

export async function missingParts(pool: pg.Pool, businessId: string): Promise<SamplePart[]> {
  const done = await readSwitch<string[]>(pool, `sample parts ${businessId}`, []);
  return Object.entries(PARTS).flatMap(([name, part]) => (done.includes(name) ? [] : [part]));
}

async function fill(
  tools: SampleTools,
  businessId: string,
  what: string,
  parts: SamplePart[],
): Promise<void> {
  const { server, clock } = tools;
  const business = await server.transactAt(clock)({ businessId }, (tx) =>
    Promise.resolve(tx.business),
  );
  if (!business.phoneNumber)
    throw new Refusal(409, 'no_number', 'Claim a business number in the app first.');

  const week = new SampleWeek(tools, business);
  for (const part of parts) await part(week);

  // The log is pruned by age, so backdated events would leave a gap in it. Apps load afresh instead.
  await week.step(`end of ${what}`, clock.now(), (tx) => {
    tx.forgetEarlierEvents();
    tx.emit(RELOAD_EVENT, {});
    return Promise.resolve();
  });
}

export async function fillWeek(tools: SampleTools, businessId: string): Promise<void> {
  const names = Object.keys(PARTS);
  await fill(
    tools,
    businessId,
    `${names.length} parts`,
    await missingParts(tools.pool, businessId),
  );
  await setSwitch(tools.pool, `sample parts ${businessId}`, names);
}

export async function fillEarlierWeeks(tools: SampleTools, businessId: string): Promise<void> {
  await fill(tools, businessId, 'earlier weeks', [addColleagues, addEarlierWeeks]);
  await setSwitch(tools.pool, `earlier weeks ${businessId}`, true);
}

export function hasEarlierWeeks(pool: pg.Pool, businessId: string): Promise<boolean> {
  return readSwitch(pool, `earlier weeks ${businessId}`, false);
}
