import { userInfo } from 'node:os';

export interface DevSettings {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  host: string;
  publicUrl: string;
  /** Where people open the app: Metro under `npm run dev`, or else the server itself. */
  appUrl: string;
  allowedOrigins: (string | RegExp)[];
  logLevel: string;
}

export function readSettings(env: NodeJS.ProcessEnv): DevSettings {
  const port = Number(env.PORT ?? 3000);
  const publicUrl = env.PUBLIC_URL ?? `http://localhost:${port}`;
  const login = encodeURIComponent(env.PGUSER ?? userInfo().username);
  return {
    databaseUrl: env.DATABASE_URL ?? `postgres://${login}@localhost:5432/service_messaging`,
    port,
    host: '127.0.0.1',
    publicUrl,
    appUrl: publicUrl,
    allowedOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    logLevel: env.LOG_LEVEL ?? 'warn',
  };
}
