import { setTimeout as sleep } from 'node:timers/promises';
import { checkBooks } from './checks/books.ts';
import { checkClients } from './checks/clients.ts';
import { checkInbound } from './checks/inbound.ts';
import { checkOutbound } from './checks/outbound.ts';
import { Dice } from './dice.ts';
import type { Firm } from './firm.ts';
import { ROUND } from './havoc.ts';
import { operate, OPERATION_NAMES } from './operations.ts';
import { settle } from './settle.ts';
import { Weather } from './weather.ts';
import { inNewWorld, type World } from './world.ts';

const IN_FLIGHT = 24;
/** Businesses take turns at being busy, so that operations often meet on the same rows. */
const BUSY_AT_ONCE = 6;
/** A run without these would be clean too, so a short one goes on until all have happened. */
const MUST_HAPPEN = [
  ...OPERATION_NAMES,
  'database connections cut',
  'connections and sockets dropped',
  'answers of a server lost',
  'texts taken with no answer or callback',
  'texts crossed by a STOP',
  'callbacks repeated',
  'callbacks delayed',
];
const MOST_EXTRA = 10_000;

export interface Plan {
  /** Decides the operations and the faults. How they interleave is up to the machine. */
  seed: number;
  operations: number;
  kills: number;
  businesses: number;
  signal?: AbortSignal;
  onProgress?: (line: string) => void;
}

export interface Outcome {
  /** How often each operation and each fault happened. */
  counts: Record<string, number>;
  /** What broke each promise. */
  problems: Record<string, string[]>;
}

/** Operations and faults keep step with each other, so that every fault meets work in flight. */
async function storm(world: World, plan: Plan, dice: Dice): Promise<string[]> {
  const { firms, weather } = world;
  const faults = Array.from({ length: plan.kills }, () => ROUND).flat();
  const stride = plan.operations / (faults.length + 1);
  const failures: string[] = [];
  const untried = (): string[] => MUST_HAPPEN.filter((name) => !weather.counts.has(name));
  let started = 0;
  let struck = 0;

  async function until(isTime: () => boolean): Promise<boolean> {
    while (!isTime() && failures.length === 0) await sleep(10);
    return failures.length === 0;
  }

  async function work(): Promise<void> {
    const mayGoOn = (): boolean =>
      struck === faults.length || started < (struck + ROUND.length) * stride;
    const isEnough = (): boolean =>
      started >= plan.operations &&
      (untried().length === 0 || started >= plan.operations + MOST_EXTRA);
    while ((await until(mayGoOn)) && !isEnough()) {
      const number = ++started;
      if (number % Math.ceil(plan.operations / 20) === 0)
        plan.onProgress?.(
          `${number} operations, ${weather.counts.get('servers killed') ?? 0} kills`,
        );
      const own = dice.for(number);
      const turn = Math.floor((number / plan.operations) * firms.length);
      const firm = firms[(turn + own.below(BUSY_AT_ONCE)) % firms.length] as Firm;
      const scene = { firm, phone: own.pick(firm.phones), words: `${firm.mark} ${number}` };
      weather.count(await operate({ ...world, ...scene, dice: own }));
    }
  }

  async function strike(): Promise<void> {
    for (const fault of faults) {
      if (!(await until(() => started >= (struck + 1) * stride))) return;
      await fault(world, dice.for(`fault ${struck}`));
      struck++;
    }
  }

  weather.isStormy = true;
  const running = [strike(), ...Array.from({ length: IN_FLIGHT }, work)];
  await Promise.all(running.map((part) => part.catch((error) => failures.push(String(error)))));
  return [...failures, ...untried().map((name) => `"${name}" never happened`)];
}

async function countOutcomes({ pool, weather }: World): Promise<Outcome['counts']> {
  const { rows } = await pool.query<{ what: string; times: number }>(`
    select 'texts ' || status as what, count(*)::int as times from texts group by status
    union all select 'slot offers ' || status, count(*)::int from slot_offers group by status
    union all select 'deadlocks', deadlocks::int from pg_stat_database where datname = current_database()`);
  for (const { what, times } of rows) weather.count(what, times);
  return Object.fromEntries([...weather.counts].sort(([a], [b]) => a.localeCompare(b)));
}

export function runFaults(plan: Plan): Promise<Outcome> {
  const dice = new Dice(String(plan.seed));
  return inNewWorld(new Weather(dice.for('weather')), plan, async (world) => {
    plan.onProgress?.(`${plan.businesses} businesses are set up`);
    const unanswered = await storm(world, plan, dice);
    plan.onProgress?.('Waiting for the work to end');
    const unfinished = await settle(world);
    for (const phone of world.firms.flatMap(({ phones }) => phones)) await phone.discardRefused();
    plan.onProgress?.('Checking');
    const problems = {
      'Every inbound text is stored once': await checkInbound(world),
      'Every accepted text went once or shows why not, and none after a STOP':
        await checkOutbound(world),
      "Money equals the provider's books, and no slot is booked twice": await checkBooks(world),
      "Every client equals a fresh load, and none saw another business's data":
        await checkClients(world),
      'All work ended, and no server failed by itself': [
        ...unanswered,
        ...unfinished,
        ...world.weather.surprises,
      ],
    };
    return { counts: await countOutcomes(world), problems };
  });
}
