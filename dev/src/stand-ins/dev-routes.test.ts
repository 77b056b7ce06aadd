import { startTestServer } from '@sbm/test';
import { describe, expect, test } from 'vitest';

const { http } = await startTestServer();

const reads = [
  '',
  '/main.css',
  '/mail',
  '/texts',
  '/pushes',
  '/clock',
  '/faults',
  '/overview',
  '/business',
  '/chat',
];
const writes = [
  '/texts',
  '/clock',
  '/faults',
  '/sample-week',
  '/earlier-weeks',
  '/full-team',
  '/pretend-phones',
];

describe.each([
  ...reads.map((path) => ['GET', `/dev${path}`]),
  ...writes.map((path) => ['POST', `/dev${path}`]),
])('%s %s', (method, url) => {
  const statusFor = async (caller) => (await http.inject({ method, url, ...caller })).statusCode;

  test('answers on loopback', async () => {
    for (const host of ['localhost:3000', '127.0.0.1:3000', '[::1]:3000'])
      expect([200, 400]).toContain(await statusFor({ headers: { host } }));
  });

  test('is hidden from the network, from borrowed names and from proxies', async () => {
    for (const caller of [
      { remoteAddress: '192.168.1.20' },
      { headers: { host: '192.168.1.10:3000' } },
      { headers: { host: 'localhost.example.com' } },
      { headers: { host: '127.0.0.1.example.com' } },
      { headers: { 'x-forwarded-for': '127.0.0.1' } },
      { headers: { 'x-forwarded-host': 'tunnel.example.com' } },
      { headers: { 'x-real-ip': '203.0.113.7' } },
      { headers: { forwarded: 'for=203.0.113.7' } },
    ])
      expect(await statusFor(caller), JSON.stringify(caller)).toBe(404);
  });
});

test("another site's page may not read the mailbox", async () => {
  const { headers } = await http.inject({
    url: '/dev/mail',
    headers: { origin: 'https://example.com' },
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
