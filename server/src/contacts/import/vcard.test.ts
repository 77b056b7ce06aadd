import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../../core/refusal.ts';
import { personFrom } from './person.ts';
import { cardFacts } from './vcard-facts.ts';
import { readCards, valueParts } from './vcard.ts';

const sign = fc.constantFrom(...'\\;,:=" \nn');
const text = fc.string({ unit: fc.oneof(sign, fc.string({ unit: 'grapheme', maxLength: 1 })) });
const parts = fc.array(text, { minLength: 1, maxLength: 7 });
const width = fc.integer({ min: 1, max: 75 });
const lineEnd = fc.constantFrom('\r\n', '\n', '\r');

const escape = (part) => part.replace(/[\\;,]/g, '\\$&').replaceAll('\n', '\\n');
const cut = (line, length) => line.match(new RegExp(`.{1,${length}}`, 'gsu')) ?? [];
const card = (lines, end = '\r\n') => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join(end);
const read = (file) => [...readCards(file, 'utf-8')];
const person = (...lines) => personFrom(cardFacts(read(card(lines))[0]));

test('any values survive escaping and folding, card by card', () => {
  fc.assert(
    fc.property(fc.array(parts), width, lineEnd, (cards, length, end) => {
      const folded = (values) => cut(`ADR;TYPE=home:${values.map(escape).join(';')}`, length);
      const file = cards.map((values) => card([folded(values).join(`${end} `)], end)).join('');
      expect(read(file).map(([{ value }]) => valueParts(value))).toEqual(cards);
    }),
  );
});

test('any values survive quoted-printable, even when a line breaks inside a letter', () => {
  fc.assert(
    fc.property(parts, width, lineEnd, (values, length, end) => {
      const quoted = values
        .map((part) => Buffer.from(escape(part)).toString('hex').replace(/../g, '=$&'))
        .join(';');
      const lines = quoted.match(new RegExp(`(=..|;){1,${length}}`, 'g')) ?? [];
      const name = `N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:${lines.join(`=${end}`)}`;
      const [[first, next]] = read(card([name, 'TEL:5125550100'], end));
      expect([valueParts(first.value), next.value]).toEqual([values, '5125550100']);
    }),
  );
});

test('whatever the lines, a file is read or refused', () => {
  const start = fc.constantFrom(
    ...['', ' ', 'BEGIN:VCARD', 'END:VCARD', 'TEL;', 'TEL:5125550100', 'N:', 'a.X-ABLabel:'],
    ...['ADR:', 'constructor:', 'FN;QUOTED-PRINTABLE:=', 'FN;CHARSET=x;QUOTED-PRINTABLE:'],
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(start, text)), (lines) => {
      try {
        read(card(lines.map((line) => line.join('')))).map((one) => personFrom(cardFacts(one)));
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
    }),
  );
});

test('quoted-printable is read in the charset that it names, or refused', () => {
  const name = (charset) => `FN;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:Jos=E9 O=92Day`;
  expect(person(name('Windows-1252'), 'TEL:5125550100').names).toEqual(['José O’Day']);
  expect(() => person(name('UTF-8'))).toThrow('Card 1 could not be read as UTF-8');
});

test.each([
  [
    'TEL;VALUE=uri;TYPE="voice,home":tel:+1-512-555-0101',
    'TEL;VALUE=uri;TYPE=cell:tel:+15125550100',
  ],
  ['TEL;TYPE=home:5125550101', 'TEL;TYPE=work;PREF=1:5125550100'],
  ['item1.TEL:5125550101', 'item1.X-ABLabel:_$!<Assistant>!$_', 'TEL:5125550100'],
  ['item1.TEL:5125550101', 'item1.X-ABLabel:_$!<HomeFAX>!$_', 'TEL:5125550100'],
  ['TEL;X-Wife:5125550101', 'tel;home:5125550100'],
])('labels decide which number is texted: %s', (...lines) => {
  expect(person(...lines)).toMatchObject({ phone: '+15125550100', notes: [] });
});
