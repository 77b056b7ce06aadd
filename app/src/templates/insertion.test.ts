import { expect, test } from 'vitest';
import { insertWords } from './insertion';

// Bars mark the selection before, and the cursor after.
test.each([
  ['||', '{name}|'],
  ['Hi||, welcome', 'Hi {name}|, welcome'],
  ['Hi ||welcome', 'Hi {name}| welcome'],
  ['Hi |Bob|!', 'Hi {name}|!'],
  ['(||)', '({name}|)'],
  ['Hi\n||', 'Hi\n{name}|'],
])('%j becomes %j', (marked, expected) => {
  const selection = { start: marked.indexOf('|'), end: marked.lastIndexOf('|') - 1 };
  expect(insertWords(marked.replaceAll('|', ''), '{name}', selection)).toEqual({
    text: expected.replace('|', ''),
    cursor: expected.indexOf('|'),
  });
});

test('without a cursor the words go at the end', () => {
  expect(insertWords('Thanks!', 'Bye').text).toBe('Thanks! Bye');
});
