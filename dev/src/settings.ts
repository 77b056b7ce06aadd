import { userInfo } from 'node:os';
import type { MapTiles } from '@sbm/server';
import { standInTiles } from './stand-ins/map-tiles.ts';
import { StartProblem } from './start/problem.ts';

export interface DevSettings {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  host: string;
  publicUrl: string;
  /** Where people open the app: Metro under `npm run dev`, or else the server itself. */
  appUrl: string;
  allowedOrigins: (string | RegExp)[];
  mapTiles: MapTiles;
  logLevel: string;
}

export const EXAMPLE_DATABASE_URL = 'postgres://USER:PASSWORD@localhost:5432/service_messaging';

export function readPort(env: NodeJS.ProcessEnv, name: string, usual: number, lowest = 0): number {
  const given = env[name]?.trim() || String(usual);
  const port = Number(given);
  if (/^\d+$/.test(given) && port >= lowest && port <= 65535) return port;
  throw new StartProblem(
    `${name} is not a port. Set it to a number up to 65535, such as ${usual}.`,
  );
}

function readDatabaseUrl(env: NodeJS.ProcessEnv): string {
  const given = env.DATABASE_URL?.trim();
  if (!given) {
    const login = encodeURIComponent(env.PGUSER || userInfo().username);
    return `postgres://${login}@localhost:5432/service_messaging`;
  }
  if (/^postgres(ql)?:\/\/[^/?#]*\/[^/?#@]+(\?|$)/.test(given) && URL.canParse(given)) return given;
  // The value is not repeated, since it may hold a password.
  throw new StartProblem(
    `DATABASE_URL is not a database's address. Write it like ${EXAMPLE_DATABASE_URL}, and percent-encode any / ? # in the password.`,
  );
}

function readPublicUrl(env: NodeJS.ProcessEnv, port: number): string {
  const url = env.PUBLIC_URL?.trim() || `http://localhost:${port}`;
  if (/^https?:\/\//.test(url) && URL.canParse(url)) return url.replace(/\/$/, '');
  throw new StartProblem('PUBLIC_URL is not a web address. Write it like http://localhost:3000.');
}

function readMapTiles(env: NodeJS.ProcessEnv): MapTiles {
  const url = env.MAP_TILE_URL?.trim();
  if (!url) return standInTiles;
  if (/^https?:\/\//.test(url) && ['{z}', '{x}', '{y}'].every((part) => url.includes(part))) {
    return { url, credit: env.MAP_TILE_CREDIT?.trim() || '© OpenStreetMap contributors' };
  }
  throw new StartProblem(
    'MAP_TILE_URL is not a tile address. Write it like https://tiles.example.com/{z}/{x}/{y}.png.',
  );
}

export function readSettings(env: NodeJS.ProcessEnv): DevSettings {
  const port = readPort(env, 'PORT', 3000);
  const publicUrl = readPublicUrl(env, port);
  return {
    databaseUrl: readDatabaseUrl(env),
    port,
    host: '127.0.0.1',
    publicUrl,
    appUrl: publicUrl,
    allowedOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    mapTiles: readMapTiles(env),
    logLevel: env.LOG_LEVEL || 'warn',
  };
}
