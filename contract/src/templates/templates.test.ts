import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { templates } from '../settings.ts';
import { firstName } from './first-name.ts';
import { commonPlaceholders, fillTemplate, whyNotFillable } from './placeholders.ts';
import { defaultWording, writeExample } from './template.ts';

describe('first names', () => {
  test.each([
    ['Maria Alvarez', 'Maria'],
    ['  maria alvarez', 'Maria'],
    ['MARIA ALVAREZ', 'Maria'],
    ['MARY-JANE WATSON', 'Mary-Jane'],
    ['DeShawn Price', 'DeShawn'],
    ['TJ Miller', 'TJ'],
    ['J.R. Ewing', 'J.R.'],
    ['Renée Dubois', 'Renée'],
    ['Alvarez, Maria', 'Maria'],
    ['van der Berg, Anna', 'Anna'],
    ['Tom Becker, Jr.', 'Tom'],
    ['Tom & Sue Becker', 'Tom'],
    ['Tom/Sue Becker', 'Tom'],
    ['Dr. Grace Okafor', 'Grace'],
    ['Mrs. Prescott', 'Mrs. Prescott'],
    ['(Tenant) Ben', 'Ben'],
    ['🏠 Linh❤️', 'Linh'],
    ['Hoa Nguyen', 'Hoa'],
    ['王芳', '王芳'],
  ])('%j is greeted as %j', (name, expected) => expect(firstName(name)).toBe(expected));

  test.each([
    '',
    '(512) 555-0100',
    'maria@example.com',
    'The Beckers',
    'Mr. and Mrs. Smith',
    'Mr.',
    'J. Smith',
    'Acme Rentals, LLC',
    '418 Pecan Grove Rd',
    'Unknown',
  ])('%j falls back to "there"', (name) => expect(firstName(name)).toBe('there'));

  test('any name gives a greeting that starts with a letter, on one line', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect(firstName(name)).toMatch(/^\p{L}.*$/u);
      }),
    );
  });
});

describe('placeholders', () => {
  const whyNot = (template) => whyNotFillable(template, commonPlaceholders);

  test.each(['{first_name}', '{First Name}', '{firstName}', '{{ first_name }}'])(
    '%s is filled',
    (typed) => {
      expect(whyNot(typed)).toBeNull();
      expect(fillTemplate(`Hi ${typed}!`, { first_name: 'Maria' })).toBe('Hi Maria!');
    },
  );

  test.each([
    ['Hi {name}', '{name} is not a placeholder. You can use {first_name}, {business_name}.'],
    ['Hi {first_name, welcome', '{first_name is missing a brace.'],
    ['Hi first_name}', 'first_name} is missing a brace.'],
    ['Hi [First Name]', 'Write {first_name} in place of [First Name].'],
    ['Save 10% or 20% [today only]', null],
  ])('%j: %s', (typed, expected) => expect(whyNot(typed)).toBe(expected));

  test('a value stays text, whatever it looks like', () => {
    const value = fc.oneof(fc.string(), fc.constantFrom('{business_name}', '$&', '$1'));
    fc.assert(
      fc.property(value, value, (first_name, business_name) => {
        expect(fillTemplate('{first_name} at {business_name}', { first_name, business_name })).toBe(
          `${first_name} at ${business_name}`,
        );
      }),
    );
  });
});

test.each(templates)(
  '$title keeps its own rules by default, and has a filled example',
  (template) => {
    for (const industry of ['plumbing', 'healthcare']) {
      const business = { name: 'Oak Street', industry, settings: {} };
      expect(template.shape.safeParse(defaultWording(business, template)).error).toBeUndefined();
      expect(writeExample(business, template)).not.toMatch(/[{}]/);
    }
  },
);
