import { describe, expect, test } from 'vitest';
import { campaignStage, formatSendingTime, textsAhead } from './progress.ts';
import { writePromotion } from './wording.ts';

describe('a promotion', () => {
  const write = (template, name = 'Al’s Pools') =>
    writePromotion({ name, settings: {} }, template, 'Maria Alvarez');

  test.each([
    ['Hi {first_name}', 'Al’s Pools: Hi Maria'],
    ['Hi from {business_name}', 'Hi from Al’s Pools'],
    ["Hi from AL'S POOLS!", "Hi from AL'S POOLS!"],
    ['Sal’s Pools closed', 'Al’s Pools: Sal’s Pools closed'],
  ])('%j names the business once', (template, expected) => {
    expect(write(template)).toBe(`${expected}\nReply STOP to opt out.`);
  });

  test('a customer who shares its name does not stand in for the business', () => {
    expect(write('Hi {first_name}', 'Maria')).toMatch(/^Maria: Hi Maria/);
  });

  test.each([
    'Reply STOP to unsubscribe',
    'Text “stop” anytime',
    'To opt out, reply STOP.',
    'Sale! STOP to end',
    '(STOP 2 opt-out)',
  ])('%j already says how to opt out', (template) => {
    expect(write(template)).toBe(`Al’s Pools: ${template}`);
  });

  test.each(['Stop by today', 'We send stop valves free', 'Your one stop to end leaks'])(
    '%j gets the opt-out line',
    (template) => expect(write(template)).toMatch(/\nReply STOP to opt out\.$/),
  );
});

describe('progress', () => {
  const at = (time) => `2027-03-01T${time}:00.000Z`;
  const now = Date.parse(at('12:00'));
  const sending = { status: 'sending', queuedCount: 100, createdAt: at('11:59') };

  test.each([
    [{}, 'sending'],
    [{ sendAt: at('15:00'), waitsUntil: at('15:00') }, 'scheduled'],
    [{ sendAt: at('13:00'), waitsUntil: at('15:00') }, 'waiting'],
    [{ waitsUntil: at('12:00') }, 'sending'],
    [{ status: 'done' }, 'done'],
    [{ status: 'done', stoppedAt: at('12:00') }, 'stopped'],
  ])('%j is %s', (state, stage) =>
    expect(campaignStage({ ...sending, ...state }, now)).toBe(stage),
  );

  test('only earlier campaigns that are sending stand ahead', () => {
    const others = [
      sending,
      { ...sending, queuedCount: 7, createdAt: at('11:50') },
      { ...sending, createdAt: at('11:00'), waitsUntil: at('15:00') },
      { ...sending, createdAt: at('12:00') },
    ];
    expect(textsAhead(sending, others, now)).toBe(7);
  });

  test('time is told in round words', () => {
    expect([59, 60, 500].map(formatSendingTime)).toEqual([
      'under a minute',
      'about 1 minute',
      'about 8 minutes',
    ]);
  });
});
