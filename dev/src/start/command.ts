import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sbm/contract';
import { StartProblem } from './problem.ts';

const STOP_WITHIN = 4 * SECOND;

interface Stoppable {
  stop(): Promise<void>;
}

/** Hands over something that runs, to be stopped when the command ends. */
export type Keep = <Part extends Stoppable>(part: Part) => Part;

function oneLine(error: unknown): string {
  if (error instanceof StartProblem) return error.message;
  return `Could not start: ${String(error).replace(/\s+/g, ' ')}`;
}

/** Runs a command until a signal ends it, or until it fails, which it says in one line. */
export async function runCommand(main: (keep: Keep) => Promise<void>): Promise<void> {
  const parts: Stoppable[] = [];
  let isEnding = false;

  async function end(problem?: string): Promise<void> {
    if (isEnding) return;
    isEnding = true;
    if (problem) console.error(problem);
    await Promise.race([Promise.allSettled(parts.map((part) => part.stop())), sleep(STOP_WITHIN)]);
    process.exit(problem ? 1 : 0);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end());

  // npm passes a signal to its shell, and some shells die of it without passing it on.
  if (process.env.npm_lifecycle_event) {
    const parent = process.ppid;
    setInterval(() => void (process.ppid !== parent && end()), SECOND / 5).unref();
  }

  await main((part) => {
    parts.push(part);
    return part;
  }).catch((error: unknown) => end(oneLine(error)));
}
