// npm run faults -- [--seed 1] [--operations 100000] [--kills 100] [--businesses 100]
import { parseArgs } from 'node:util';
import { groupBy } from '@sbm/contract';
import { runFaults } from './run.ts';

const PROBLEMS_SHOWN = 15;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    operations: { type: 'string', default: '100000' },
    kills: { type: 'string', default: '100' },
    businesses: { type: 'string', default: '100' },
  },
});

function count(name: keyof typeof values): number {
  if (/^[1-9]\d*$/.test(values[name])) return Number(values[name]);
  console.error(`--${name} takes a whole number from 1 up, not "${values[name]}".`);
  process.exit(2);
}

function say(line: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(4)} s  seed ${values.seed}: ${line}`);
}

const interrupted = new AbortController();
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => interrupted.abort());

const { counts, problems } = await runFaults({
  seed: count('seed'),
  operations: count('operations'),
  kills: count('kills'),
  businesses: count('businesses'),
  signal: interrupted.signal,
  onProgress: say,
});

console.table(counts);
for (const [promise, found] of Object.entries(problems)) {
  console.log(found.length === 0 ? `ok      ${promise}` : `FAILED  ${promise} (${found.length})`);
  for (const [problem, { length }] of [...groupBy(found, String)].slice(0, PROBLEMS_SHOWN))
    console.log(`        ${problem}${length > 1 ? ` (${length} times)` : ''}`);
}
const isClean = Object.values(problems).flat().length === 0;
say(isClean ? 'clean' : 'FAILED');
process.exit(isClean ? 0 : 1);
