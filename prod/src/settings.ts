import { existsSync } from 'node:fs';
import { DEFAULT_COUNTRIES, isCountry } from '@sbm/server/texting/countries.ts';
import { z } from 'zod';
import { isCreatorRule } from './creators.ts';
import { Problem } from './problem.ts';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** `wanted` says what to give, and reads well after both "is missing" and "is not right". */
function setting(wanted: string, isRight: RegExp | ((given: string) => boolean)): z.ZodString {
  const test = typeof isRight === 'function' ? isRight : (given: string) => isRight.test(given);
  return z.string(wanted).refine(test, wanted);
}

function address(wanted: string, isRight: (url: URL) => boolean): z.ZodString {
  return setting(wanted, (given) => URL.canParse(given) && isRight(new URL(given)));
}

function list(wanted: string, isRight: (item: string) => boolean): z.ZodType<string[], string> {
  return z
    .string(wanted)
    .transform((given): string[] => given.toLowerCase().match(/[^\s,;]+/g) ?? [])
    .refine((items) => items.length > 0 && items.every(isRight), wanted);
}

function isSecure({ protocol, hostname }: URL): boolean {
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname));
}

function isSecureOrigin(given: string): boolean {
  const url = URL.parse(given);
  return !!url && isSecure(url) && url.href === `${url.origin}/`;
}

const origin = setting(
  'Give an https address with no path, like https://texts.example.com.',
  isSecureOrigin,
).transform((given) => new URL(given).origin);

const sentryDsn = address(
  "Give the DSN from the Sentry project's Client Keys.",
  (url) => isSecure(url) && /^\w+$/.test(url.username) && /\/\d+$/.test(url.pathname),
).optional();

export const settingsShape = z.object({
  DATABASE_URL: address('Write it like postgres://user:password@host/database.', (url) =>
    /^postgres(ql)?:$/.test(url.protocol),
  ),
  PUBLIC_URL: origin,
  TRUSTED_PROXIES: setting(
    'Give the number of proxies in front of this server, like 1.',
    /^\d$/,
  ).transform(Number),
  BUSINESS_CREATORS: list(
    'Say who may create a business: e-mail addresses, domains like example.com, or the word anyone.',
    isCreatorRule,
  ),
  SMTP_URL: address('Write it like smtps://user:password@smtp.example.com.', (url) =>
    /^smtps?:$/.test(url.protocol),
  ),
  MAIL_FROM: setting(
    'Give one address, like no-reply@example.com or Acme <no-reply@example.com>.',
    (given) => z.email().safeParse(mailbox(given)).success,
  ),
  TWILIO_ACCOUNT_SID: setting('Give the Account SID, which starts with AC.', /^AC[0-9a-f]{32}$/i),
  TWILIO_AUTH_TOKEN: setting("Give the account's Auth Token, of 32 characters.", /^\w{32}$/),
  STRIPE_SECRET_KEY: setting(
    'Give the secret key, which starts with sk_ or rk_.',
    /^[sr]k_(live|test)_\w+$/,
  ),
  STRIPE_WEBHOOK_SECRET: setting(
    "Give the webhook endpoint's signing secret, which starts with whsec_.",
    /^whsec_\S+$/,
  ),
  WEB_PUSH_PRIVATE_KEY: setting('Make one with: npm run operator new-push-key', /^[\w-]{43}$/),

  HOST: setting('Give an address to listen on, like 0.0.0.0.', /^[\w.:-]+$/).default('127.0.0.1'),
  PORT: setting(
    'Give a number from 1 to 65535.',
    (given) => /^[1-9]\d*$/.test(given) && Number(given) < 65536,
  )
    .transform(Number)
    .default(3000),
  LOG_LEVEL: setting('Choose debug, info, warn or error.', /^(debug|info|warn|error)$/i)
    .toLowerCase()
    .default('info'),
  ALLOWED_COUNTRIES: list('Give two-letter country codes, like US,CA,GB.', (code) =>
    isCountry(code.toUpperCase()),
  )
    .transform((codes) => codes.map((code) => code.toUpperCase()))
    .default(DEFAULT_COUNTRIES),
  MAP_TILE_URL: setting(
    'Write it like https://tiles.example.com/{z}/{x}/{y}.png.',
    /^https:\/\/[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})\S+$/,
  ).default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  MAP_TILE_CREDIT: z.string().default('© OpenStreetMap contributors'),
  METRICS_TOKEN: setting('Give at least 24 characters, with no space.', /^[!-~]{24,}$/).optional(),
  SENTRY_DSN: sentryDsn,
  EXPO_PUBLIC_SENTRY_DSN: sentryDsn,
  EXPO_ACCESS_TOKEN: setting('Give the token as Expo shows it.', /^[!-~]+$/).optional(),

  TWILIO_API_URL: origin.optional(),
  STRIPE_API_URL: origin.optional(),
  // Expo's package reads this one for itself.
  EXPO_BASE_URL: origin.optional(),
  WEB_PUSH_ORIGINS: list('Give https addresses with no path.', isSecureOrigin).default([]),
});

export type Settings = z.output<typeof settingsShape>;

/** The address in "Name <address>". */
export function mailbox(from: string): string {
  return /^[^<>\n]*<(.*)>$/.exec(from)?.[1] ?? from;
}

/** Names every missing or bad setting at once, and never shows a value. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const checked = settingsShape.safeParse(given);
  if (checked.success) return checked.data;

  const faults = checked.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `- ${name} is ${given[name] ? 'not right' : 'missing'}. ${message}`;
  });
  throw new Problem(['Mend these settings, in the environment or in .env:', ...faults].join('\n'));
}

/** The environment wins over a `.env` file in the working folder. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return readSettings(process.env);
}
