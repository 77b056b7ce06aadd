import { expect, test } from 'vitest';
import { excerpt } from './excerpt';

test.each([
  ['Renée’s tap\nis LEAKING', "leak renee's", '[Renée’s] tap is [LEAKING]'],
  ['We ask $3,600.00 for a tankless heater', 'heat', '…$3,600.00 for a tankless [heater]'],
  ['Water-heater, theater', 'heater', 'Water-[heater], theater'],
  ['Nothing here', '.*', 'Nothing here'],
])('%j searched for %j reads %j', (body, query, shown) => {
  const pieces = excerpt(body, query).map(({ text, matches }) => (matches ? `[${text}]` : text));
  expect(pieces.join('')).toBe(shown);
});
