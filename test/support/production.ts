import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { LocalDeployment } from '../providers/deployment.ts';
import { untilHealthy } from './processes.ts';

export { LocalDeployment } from '../providers/deployment.ts';

const FOLDER = fileURLToPath(new URL('../../prod/', import.meta.url));
const { scripts } = JSON.parse(readFileSync(`${FOLDER}../package.json`, 'utf8')) as {
  scripts: { start: string };
};
const NODE_FLAGS = scripts.start.match(/--\S+/g) ?? [];

export async function bundleProduction(): Promise<void> {
  await promisify(execFile)(process.execPath, [`${FOLDER}scripts/bundle.mjs`]);
}

/** Runs what `npm start` runs. `stop` sends SIGTERM, and answers with the exit code. */
export async function spawnProduction(
  local: LocalDeployment,
): Promise<{ pid: number; stop(): Promise<number | null> }> {
  // Away from `.env` and with no other setting, so that it never finds real keys.
  const child = spawn(process.execPath, [...NODE_FLAGS, 'main.js'], {
    cwd: `${FOLDER}dist`,
    env: { ...local.env, LOG_LEVEL: 'warn', USER: userInfo().username },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  await untilHealthy(local.url, child);
  return {
    pid: child.pid as number,
    async stop() {
      child.kill('SIGTERM');
      await exited;
      return child.exitCode;
    },
  };
}
