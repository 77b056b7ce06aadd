import { expect, test } from 'vitest';
import { toSafeReport } from './safe-report';

test('a crash report keeps its place in the code and its business, and nothing that was on screen', () => {
  const stacktrace = { frames: [{ filename: 'app:///entry.js', lineno: 7 }] };
  const value = 'Cannot read "marked text" of marked@example.com, (512) 555-0142, code 12345678';
  const report = toSafeReport({
    type: undefined,
    message: 'marked',
    transaction: '/inbox?search=marked',
    request: { url: 'https://example.com/sign-in?code=marked' },
    user: { email: 'marked@example.com' },
    breadcrumbs: [{ message: 'marked' }],
    extra: { __serialized__: { body: 'marked' } },
    contexts: { device: { name: 'marked’s phone' }, os: { name: 'iOS' } },
    tags: { businessId: 'acme', url: 'marked' },
    exception: { values: [{ type: 'TypeError', value, stacktrace }] },
  });

  expect(JSON.stringify(report)).not.toMatch(/marked|555|1234/);
  expect(report).toMatchObject({
    tags: { businessId: 'acme' },
    contexts: { os: { name: 'iOS' } },
    exception: { values: [{ value: expect.stringMatching(/^Cannot read /), stacktrace }] },
  });
});
