import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { isCreator } from './creators.ts';
import { readSettings, settingsShape } from './settings.ts';

const good = {
  DATABASE_URL: 'postgres://sbm:secret@db.example.com/sbm',
  PUBLIC_URL: ' https://Texts.example.com/ ',
  TRUSTED_PROXIES: '1',
  BUSINESS_CREATORS: 'Dana@Example.org, @example.com;example.net ',
  SMTP_URL: 'smtps://user:secret@smtp.example.com',
  MAIL_FROM: 'Acme <no-reply@example.com>',
  TWILIO_ACCOUNT_SID: `AC${'0'.repeat(32)}`,
  TWILIO_AUTH_TOKEN: '0'.repeat(32),
  STRIPE_SECRET_KEY: 'sk_test_1',
  STRIPE_WEBHOOK_SECRET: 'whsec_1',
  WEB_PUSH_PRIVATE_KEY: 'a'.repeat(43),
};
const example = readFileSync('.env.example', 'utf8');

function faultsOf(env) {
  try {
    return readSettings(env) && [];
  } catch ({ message }) {
    return message.split('\n').slice(1);
  }
}

test('an unfilled .env.example gets every required setting named at once', () => {
  expect(
    faultsOf(parseEnv(example)).map((line) => /^- (\w+) is missing\. ./.exec(line)[1]),
  ).toEqual(Object.keys(good));
});

test('.env.example and the manual list every setting', () => {
  const names = Object.keys(settingsShape.shape);
  const manual = readFileSync('docs/deploy.md', 'utf8');
  expect(example.match(/(?<=^(# )?)[A-Z_]+(?==)/gm).sort()).toEqual(names.toSorted());
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

test.each([
  ['DATABASE_URL', 'mysql://sbm:hunter2@db/sbm'],
  ['PUBLIC_URL', 'http://plain.example.com'],
  ['PUBLIC_URL', 'https://example.com/texts'],
  ['TRUSTED_PROXIES', 'true'],
  ['BUSINESS_CREATORS', 'everyone'],
  ['BUSINESS_CREATORS', ';'],
  ['MAIL_FROM', 'a@example.com, b@example.com'],
  ['STRIPE_SECRET_KEY', 'pk_live_1'],
  ['PORT', '70000'],
  ['METRICS_TOKEN', 'short'],
  ['SENTRY_DSN', 'https://sentry.example.com'],
  ['MAP_TILE_URL', 'https://tiles.example.com/{z}/{x}.png'],
])('%s=%s is named, and its value is not shown', (name, value) => {
  const faults = faultsOf({ ...good, [name]: value });
  expect(faults).toEqual([expect.stringContaining(`${name} is not right.`)]);
  expect(faults[0]).not.toContain(value);
});

test('settings are read as people type them', () => {
  const { PUBLIC_URL, BUSINESS_CREATORS: rules } = readSettings({ ...good, SENTRY_DSN: '' });
  const allowed = ['dana@example.org', 'a@example.com', 'a@example.net'];
  const refused = [
    'xdana@example.org',
    'a@notexample.com',
    'a@sub.example.com',
    'example.com@a.co',
  ];

  expect(PUBLIC_URL).toBe('https://texts.example.com');
  expect([...allowed, ...refused].filter((email) => isCreator(rules, email))).toEqual(allowed);
  expect(isCreator(['anyone'], refused[0])).toBe(true);
});
