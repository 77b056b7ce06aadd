import { isDeepStrictEqual } from 'node:util';
import { liveDocKind, type Entity, type Page } from '@sbm/contract';
import { readOfKey, toRead, type Read } from '../../../app/src/sync/reads.ts';
import { createListSelector, selectIsOutdated } from '../../../app/src/sync/views.ts';
import type { Client } from '../../support/client.ts';
import type { Phone } from '../phone.ts';
import { untilNone } from '../settle.ts';
import type { World } from '../world.ts';

type Fields = Record<string, unknown>;

async function loadAfresh(client: Client, { name, input }: Read, most: number): Promise<Entity[]> {
  const items: Entity[] = [];
  let cursor: string | null = null;
  do {
    const page = (await client.call(name, { ...input, cursor } as never)) as Page<Entity>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < most);
  return items.slice(0, most);
}

function firstDifference({ key }: Read, held: Entity[], fresh: Entity[]): string[] {
  const longer = held.length > fresh.length ? held : fresh;
  const at = longer.findIndex((_, index) => !isDeepStrictEqual(held[index], fresh[index]));
  if (at < 0) return [];
  const [ours, theirs] = [{ ...held[at] }, { ...fresh[at] }] as [Fields, Fields];
  const differing = Object.keys({ ...ours, ...theirs }).filter(
    (name) => !isDeepStrictEqual(ours[name], theirs[name]),
  );
  const show = (row: Fields): string =>
    JSON.stringify(differing.slice(0, 4).map((name) => [name, row[name]]));
  return [`Row ${at} of ${key} has ${show(ours)}, and afresh ${show(theirs)}`];
}

/** Of every list and doc that the phone holds, whether or not it is on screen. */
async function differences(client: Client, phone: Phone): Promise<string[]> {
  phone.retryFailedLoads();
  const state = phone.app.store.getState();
  const found: string[] = [];
  for (const [key, { boundary }] of Object.entries(state.cache.lists)) {
    const read = readOfKey(key);
    const held = createListSelector(read)(state);
    found.push(
      ...firstDifference(
        read,
        held,
        await loadAfresh(client, read, boundary ? held.length : Infinity),
      ),
    );
  }
  for (const doc of Object.values(state.cache.tables[liveDocKind.name] ?? {})) {
    const input = { jobId: doc.id };
    const read = toRead('getLiveDoc', input);
    if (!selectIsOutdated(state, read))
      found.push(...firstDifference(read, [doc], [await client.call('getLiveDoc', input)]));
  }
  return [...found, ...phone.unloaded().map(({ key }) => `${key} is on screen, and never loaded`)];
}

export async function checkClients({ firms }: World): Promise<string[]> {
  const problems = firms.map(async ({ mark, team, phones, leaks }) => {
    // The last events may still be on their way.
    const stale = await Promise.all(
      phones.map((phone) => untilNone(() => differences(team.owner, phone))),
    );
    return [...[...leaks].map((other) => `saw data of ${other}`), ...stale.flat()].map(
      (problem) => `A phone of ${mark}: ${problem}`,
    );
  });
  return (await Promise.all(problems)).flat();
}
