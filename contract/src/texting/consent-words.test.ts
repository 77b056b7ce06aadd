import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMeaning } from './consent-words.ts';

const misread = (bodies, meaning) => bodies.filter((body) => readMeaning(body).request !== meaning);

test('a keyword counts in any letter case, with any signs around it', () => {
  const stops = [
    'stop',
    'stopall',
    'unsubscribe',
    'cancel',
    'end',
    'quit',
    'revoke',
    'optout',
    'opt out',
    'opt-out',
  ];
  const signs = fc.string({ unit: fc.constantFrom(...' .!"“”*\n\u200e🛑'), maxLength: 4 });
  const word = fc.mixedCase(fc.constantFrom(...stops, 'start', 'unstop'));
  fc.assert(
    fc.property(signs, word, signs, (before, typed, after) => {
      expect(readMeaning(before + typed + after).request).toBe(
        stops.includes(typed.toLowerCase()) ? 'stop' : 'start',
      );
    }),
  );
});

test('plain requests to stop are opt-outs', () => {
  const requests = [
    'STOP STOP STOP',
    'Please stop',
    'Quit. Thanks',
    'Wrong number. STOP',
    'STOP. Wrong number',
    'Stop, I’m not interested',
    'We moved to Ohio. Unsubscribe',
    'Can you stop texting me?',
    'Stop texting me at this number',
    'stop texting my phone',
    'Stop texting me about your offers',
    'stop calling and texting me',
    'stop text me',
    'Stop sending me these',
    'Please stop sending these text messages',
    'Don’t text me again',
    'Please don’t text',
    'Do not contact',
    'Do not call or text this number',
    'don’t text me at all',
    'Could you please not text me anymore',
    'No more texts please',
    'I don’t want any more messages',
    'I no longer wish to be contacted',
    'Take me off your mailing list',
    'Remove my phone number',
    'Opt me out',
    'I would like to opt out of these texts',
    'I revoke my consent',
    'Don’t text me before nine, in fact stop texting me',
  ];
  expect(misread(requests, 'stop')).toEqual([]);
});

test('the same words about something else are ordinary texts', () => {
  const ordinary = [
    '',
    '👍',
    'Please cancel',
    'Cancel my appointment',
    'Stop! That’s the wrong house',
    'The heater quit',
    'It drips non stop',
    'End of the week works',
    'When can you start?',
    'Start Monday',
    'After your next stop text me',
    'Don’t text me before 9',
    'Don’t text me the invoice, e-mail it',
    'Please don’t stop texting me',
    'Why did you stop texting me?',
    'You never text me back',
    'If you don’t text me I won’t know',
    'Sorry, I’ll stop bothering you',
    'Stop texting my wife, text me',
    'Did you lose my number?',
    'Take me off the waiting list',
    'I want to opt out of the warranty',
    'Opt me out of the service plan',
    'Liked “Spring tune-ups are $79. Reply STOP to opt out.”',
  ];
  expect(misread(ordinary, null)).toEqual([]);
});
