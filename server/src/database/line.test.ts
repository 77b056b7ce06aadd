import { createDatabase } from '@sbm/test';
import fc from 'fast-check';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { lineOn, lineOnPool } from './line.ts';
import { keptStatement } from './packet.ts';

const database = await createDatabase();
afterAll(() => database.drop());

async function connect(config) {
  const client = new pg.Client({ connectionString: database.url, ...config });
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return { client, line: lineOn(client) };
}

const quotient = keptStatement('select 12 / $1::int as whole_part');

test('any mix of statements gets the answers that the driver gets by itself', async () => {
  const [{ line }, { client }] = [await connect(), await connect()];
  const texts = [
    'select n, nullif($1::text, n::text) as words, $3::bytea as bytes from generate_series(1, $2) n',
    'select $1::text as words, $2::int[] as numbers, $3::jsonb as whole',
    'select from generate_series(1, $1)',
  ];
  const statements = texts.map((text) => fc.constantFrom({ text }, keptStatement(text)));
  const words = fc.option(fc.string({ unit: 'grapheme' }));
  const few = fc.nat(3);
  const question = fc.oneof(
    fc.tuple(statements[0], fc.tuple(words, few, fc.uint8Array())),
    fc.tuple(statements[1], fc.tuple(words, fc.array(few), fc.record({ a_b: words }))),
    fc.tuple(statements[2], fc.tuple(few)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(question, { minLength: 1 }), async (questions) => {
      const answers = await Promise.all(questions.map((asked) => line.ask(...asked)));
      for (const [index, [{ text }, values]] of questions.entries()) {
        const { command, rowCount, rows } = await client.query(text, values);
        expect(answers[index]).toEqual({ command, rowCount, rows });
      }
    }),
  );
});

test('kept statements of one tick travel together, others alone, and all keep their order', async () => {
  const { line } = await connect();
  await line.ask({ text: 'create temporary sequence turn' });
  // Outside a transaction, one packet is one transaction.
  const text = `select nextval('turn')::int as turn, txid_current()::int as packet`;
  const [kept, unkept] = [keptStatement(text), { text }];
  const ask = async (statement) => (await line.ask(statement)).rows[0];
  const early = [kept, kept, unkept, unkept].map(ask);
  await new Promise(process.nextTick);
  const rows = await Promise.all([...early, ask(kept), ask(kept)]);

  const packets = [...new Set(rows.map(({ packet }) => packet))];
  expect(rows.map(({ turn }) => turn)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(rows.map(({ packet }) => packets.indexOf(packet))).toEqual([0, 0, 1, 2, 3, 3]);
});

test('statements that failed or were skipped at their first run work at the next', async () => {
  const { line } = await connect();
  const skipped = keptStatement('select 1 as one');
  const outcomes = await Promise.allSettled([line.ask(quotient, [0]), line.ask(skipped)]);
  expect(outcomes.map(({ reason }) => reason.code)).toEqual(['22012', '22012']);

  expect((await line.ask(quotient, [4])).rows).toEqual([{ wholePart: 3 }]);
  expect((await line.ask(skipped)).rows).toEqual([{ one: 1 }]);
});

test('a value that cannot be written or read fails its own statement alone', async () => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TEXT, JSON.parse);
  const { line } = await connect({ types });
  const outcomes = await Promise.allSettled([
    line.ask({ text: 'select $1::jsonb' }, [{ big: 1n }]),
    line.ask({ text: `select 'no JSON'::text` }),
    line.ask(quotient, [4]),
  ]);
  expect(outcomes.map(({ reason, value }) => reason?.name ?? value.rows)).toEqual([
    'TypeError',
    'SyntaxError',
    [{ wholePart: 3 }],
  ]);
});

test('an empty statement has an empty answer, and takes no other’s', async () => {
  const { line } = await connect();
  const answers = await Promise.all([line.ask({ text: '' }), line.ask(quotient, [4])]);
  expect(answers.map(({ rows }) => rows)).toEqual([[], [{ wholePart: 3 }]]);
});

test('a cut connection fails what is under way and what waits behind it', async () => {
  const { line } = await connect();
  const underway = line.ask({ text: 'select pg_terminate_backend(pg_backend_pid())' });
  await new Promise(process.nextTick);
  const outcomes = await Promise.allSettled([underway, line.ask(quotient, [4])]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  await expect(line.ask(quotient, [4])).rejects.toThrow('not queryable');
});

test('a line on a pool gives its connection back, also after a failure', async () => {
  const pool = new pg.Pool({ connectionString: database.url, max: 1 });
  onTestFinished(() => pool.end());
  const line = lineOnPool(pool);
  await expect(line.ask(quotient, [0])).rejects.toThrow('division by zero');
  for (const divisor of [3, 4])
    expect((await line.ask(quotient, [divisor])).rows).toEqual([{ wholePart: 12 / divisor }]);
});
