import { execFile, fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { LoggedError } from '@sbm/server';
import { query, type ScratchDatabase } from '../support/databases.ts';
import type { Balancer } from './balancer.ts';
import type { Outside } from './gateways.ts';
import type { FromServer, Question, ServerSettings, ToServer } from './server-process.ts';
import { LOST, PACE, type Weather } from './weather.ts';

export const SERVER_NAMES = ['first', 'second'] as const;

type Name = (typeof SERVER_NAMES)[number];

const CAUSED_BY_THE_RUN = new RegExp(
  `${LOST}|terminating connection|Connection terminated|not queryable|ECONNRESET|EPIPE`,
);

const pathOf = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

interface ServerParts extends Outside {
  database: ScratchDatabase;
  url: string;
  balancer: Balancer;
  weather: Weather;
}

/** The run's server processes. It harms no others, and no connection to another database. */
export class Servers {
  private readonly running = new Map<Name, { child: ChildProcess; port?: number }>();
  private readonly folder: string;

  constructor(private readonly parts: ServerParts) {
    this.folder = pathOf(`../.cache/${parts.database.name}`);
  }

  /** Bundles as production does, so that a restart compiles nothing. */
  async startAll(): Promise<void> {
    const bundle = [pathOf('../../prod/scripts/bundle.mjs'), this.folder];
    await promisify(execFile)(process.execPath, [...bundle, pathOf('server-process.ts')]);
    await Promise.all(SERVER_NAMES.map((name) => this.start(name)));
  }

  start(name: Name): Promise<void> {
    const { database, url, weather, balancer } = this.parts;
    const settings: ServerSettings = {
      databaseUrl: database.url,
      publicUrl: url,
      clockOffset: weather.clockOffset,
      pace: PACE,
    };
    const child = fork(`${this.folder}/server-process.js`, {
      env: { ...process.env, PGAPPNAME: name, FAULT_RUN: JSON.stringify(settings) },
      execArgv: ['--min-semi-space-size=16'],
      serialization: 'advanced',
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    this.running.set(name, { child });
    createInterface(child.stdout as Readable).on('line', (line) => this.readLog(line));

    return new Promise((resolve, reject) => {
      child.on('exit', (code) => {
        if (child.killed) return;
        this.forget(name);
        weather.surprises.push(`The ${name} server ended by itself, with code ${code}`);
        reject(new Error(`The ${name} server ended while starting`));
      });
      child.on('message', (message: FromServer) => {
        if ('id' in message) return void this.answer(message).then((reply) => tell(child, reply));
        this.running.set(name, { child, ...message });
        balancer.ports.add(message.port);
        resolve();
      });
    });
  }

  async kill(name: Name): Promise<void> {
    const child = this.forget(name);
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  /** Answers with how many it cut. */
  async cutDatabaseConnections(name: Name): Promise<number> {
    const cut = await query(
      this.parts.database.url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [name],
    );
    return cut.length;
  }

  moveClockBy(milliseconds: number): void {
    const clockOffset = (this.parts.weather.clockOffset += milliseconds);
    for (const { child } of this.running.values()) tell(child, { clockOffset });
  }

  async stopAll(): Promise<void> {
    await Promise.all(SERVER_NAMES.map((name) => this.kill(name)));
    await rm(this.folder, { recursive: true, force: true });
  }

  private forget(name: Name): ChildProcess | undefined {
    const { child, port } = this.running.get(name) ?? {};
    if (port) this.parts.balancer.ports.delete(port);
    this.running.delete(name);
    return child;
  }

  private answer({ id, service, method, args }: Question): Promise<ToServer> {
    const methods = this.parts[service] as unknown as Record<
      string,
      (...args: unknown[]) => unknown
    >;
    return this.parts.weather
      .carry(`the ${service}`, async () => structuredClone(await methods[method]?.(...args)))
      .then(
        (value) => ({ id, value }),
        (error: unknown) => ({ id, error }),
      );
  }

  private readLog(line: string): void {
    // A kill can cut the last line short.
    if (CAUSED_BY_THE_RUN.test(line) || !line.endsWith('"}')) return;
    const { msg, err, route, task } = JSON.parse(line) as Record<string, string> & {
      err?: LoggedError;
    };
    this.parts.weather.surprises.push([msg, route, task, err?.message].filter(Boolean).join(': '));
  }
}

/** A server that was killed meanwhile hears nothing. */
function tell(child: ChildProcess, message: ToServer): void {
  child.send(message, () => undefined);
}
