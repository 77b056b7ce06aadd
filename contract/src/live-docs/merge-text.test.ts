import { expect, test } from 'vitest';
import { followCursor, mergeText } from './merge-text.ts';

test.each([
  [
    'Check the valve today',
    'Replace the valve today',
    'Check the valve Friday',
    'Replace the valve Friday',
  ],
  ['Check valve', 'Replace valve', 'Check valves', 'Replace valves'],
  ['valve', 'Main valve', 'valve leaks', 'Main valve leaks'],
  ['one two three', 'one three', 'one two three four', 'one three four'],
  ['Old\nlines', 'New\nlines', 'Old\nlines 👍', 'New\nlines 👍'],
  // Typing goes on after a clash.
  ['Bring a la', 'Bring a pump / la', 'Bring a ladder', 'Bring a pump / ladder'],
])('different parts of “%s” both change', (base, theirs, mine, text) => {
  expect(mergeText(base, theirs, mine)).toEqual({ text, hasClashed: false });
  expect(mergeText(base, mine, theirs)).toEqual({ text, hasClashed: false });
});

test.each([
  ['Use the 2 inch pipe', 'Use the 3 inch pipe', 'Use the 4 inch pipe', 'Use the 3 / 4 inch pipe'],
  ['', 'Dog', 'Gate', 'Dog / Gate'],
  ['Call Bob first', 'Call first', 'Call Rob first', 'Call Rob first'],
])('the same words of “%s” keep all that was typed', (base, theirs, mine, text) => {
  expect(mergeText(base, theirs, mine)).toEqual({ text, hasClashed: true });
});

test('a text of one word, thousands of times over, still merges', () => {
  const base = 'a '.repeat(4900).trim();
  expect(mergeText(base, `first ${base}`, `${base} last`).text).toBe(`first ${base} last`);
});

test.each([
  ['the va|lve', 'Check the va|lve'],
  ['the va|lve', 'the va|lve today'],
  ['the va|lve', 'Check the va|lve today'],
  ['the valve|', 'Check the valve| today'],
  ['Check the old |valve', 'Check |valve'],
  ['Bring la|', 'Bring pump / la|'],
  ['all go|ne', '|'],
])('the cursor of “%s” becomes “%s”', (before, after) => {
  const [from, to] = [before, after].map((text) => text.replace('|', ''));
  expect(followCursor(from, to, before.indexOf('|'))).toBe(after.indexOf('|'));
});
