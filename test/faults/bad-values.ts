import { DAY, pathParameters, type Route } from '@sbm/contract';
import fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;
type Values = Record<string, unknown>;

const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud83d', '\u202e\u200b', '%_\\', `'"; --`, '=1+1', '<b>', '{link}{'],
  ...['__proto__', 'constructor', 'a:* & !(', '1e99', '-1', '+15125550100', 'a@example.com'],
];
const ODD_DATES = ['0000-01-01', '2000-01-01', '2028-02-29', '2099-12-31', '9999-12-31'];
const ODD_NUMBERS = [0, 1, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e99];

const ofAnyType = fc.oneof(
  fc.jsonValue({ maxDepth: 0 }),
  fc.constantFrom<unknown>(
    undefined,
    null,
    [],
    [[null]],
    {},
    { id: {} },
    ...ODD_TEXTS,
    ...ODD_NUMBERS,
  ),
);

const instant = fc.oneof(
  fc
    .integer({ min: -400, max: 400 })
    .map((days) => new Date(Date.now() + days * DAY).toISOString()),
  fc.constantFrom(...ODD_DATES.map((date) => `${date}T12:00:00.000Z`)),
);

function stringOf(
  { format, maxLength = 5000 }: Schema,
  name: string,
  ids: Values,
): fc.Arbitrary<unknown> {
  if (format === 'date-time') return instant;
  if (format === 'date') return instant.map((time) => time.slice(0, 10));
  if (format === 'uuid') {
    const known = Object.keys(ids).flatMap((key) => (key.endsWith('Id') ? ids[key] : []));
    return fc.oneof(fc.constant(ids[name.replace(/s$/, '')]), fc.constantFrom(...known), fc.uuid());
  }
  const longest = ['a', '😀', 'İ ', '{first_name}'].map((part) =>
    part.repeat(maxLength).slice(0, maxLength),
  );
  return fc.oneof(fc.constantFrom(...ODD_TEXTS, ...longest), fc.string({ unit: 'binary' }));
}

/** Of the right shape, so that it gets past the first check, and at the edge of what that allows. */
function edgeOf(schema: Schema, name: string, ids: Values): fc.Arbitrary<unknown> {
  const inner = (part: unknown, key = name): fc.Arbitrary<unknown> =>
    edgeOf((part ?? {}) as Schema, key, ids);
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([key, field]) => [key, inner(field, key)] as const,
      );
      const model = Object.fromEntries(fields);
      return fields.length > 0
        ? fc.record(model, { requiredKeys: schema.required ?? [] })
        : fc.dictionary(fc.constantFrom(...ODD_TEXTS), ofAnyType, { maxKeys: 2 });
    }
    case 'array':
      return fc.array(inner(schema.items), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? 8, 8),
      });
    case 'string':
      return stringOf(schema, name, ids);
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum, schema.maximum, ...ODD_NUMBERS);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return ofAnyType;
  }
}

/** Changes to a valid input: for each field by itself, and then for several at once. */
export function badChanges(route: Route, ids: Values, perField: number): Values[] {
  const { properties = {} } = z.toJSONSchema(route.input, { io: 'input' });
  const single = Object.entries(properties).flatMap(([name, schema]) => {
    const values = fc.oneof(
      { arbitrary: edgeOf(schema as Schema, name, ids), weight: 4 },
      ofAnyType,
    );
    // Otherwise every field of a type would get the same values.
    const seed = fc.hash(`${fc.readConfigureGlobal().seed} ${route.summary} ${name}`);
    return [...new Set(fc.sample(values, { numRuns: perField, seed }))].map((value) => ({
      // An address cannot hold half a character.
      [name]: pathParameters(route).includes(name) ? String(value).toWellFormed() : value,
    }));
  });
  const combined = fc.shuffledSubarray(single, { maxLength: Math.min(3, single.length) });
  return [
    ...single,
    ...fc.sample(combined, perField).map((parts) => Object.assign({}, ...parts) as Values),
  ];
}

const SPLINTERS = [
  '"',
  ',',
  '\n',
  '\r',
  '\0',
  '\ufeff',
  '=\r\n',
  '<',
  '&',
  '99999999',
  'BEGIN:VCARD\n',
];

/** Cut short, with pieces missing, or with noise in it. */
export function damaged(file: Uint8Array): fc.Arbitrary<Buffer<ArrayBuffer>> {
  const noise = fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc
      .tuple(fc.constantFrom(...SPLINTERS), fc.constantFrom(1, 1, 20_000))
      .map(([splinter, times]) => Buffer.from(splinter.repeat(times))),
  );
  const wound = fc.tuple(
    fc.noBias(fc.nat(file.length)),
    fc.constantFrom(0, 1, 8, 200, file.length),
    noise,
  );
  return fc
    .array(wound, { minLength: 1, maxLength: 3 })
    .map((wounds) =>
      wounds.reduce(
        (bytes, [at, lost, added]) =>
          Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + lost)]),
        Buffer.from(file),
      ),
    );
}
