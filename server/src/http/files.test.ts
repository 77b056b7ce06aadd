import { EventEmitter, once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { csvFile, csvStream } from '../core/csv.ts';
import { createLogger } from '../core/logger.ts';
import { sendFile } from './files.ts';
import { createHttp } from './http.ts';

async function* failingRows(wait) {
  for (let row = 0; row < 50_000; row++) yield [Math.sqrt(row)];
  await wait;
  throw new Error('The database went away');
}

test('a sheet that fails while it waits its turn in an archive fails its reader, not the process', async () => {
  const chunks = csvStream({
    [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(new Error('Gone')) }),
  });
  await setImmediate();
  await expect(chunks.next()).rejects.toThrow('Gone');
});

test.each([1, 500, 501, 1200])(
  'a sheet of %i rows has one byte order mark, and every row once',
  async (length) => {
    const numbers = Array.from({ length }, (_, number) => number);
    const rows = Readable.from(numbers.map((number) => [number, '=1']));
    const bytes = await buffer(csvStream(rows));
    expect(bytes.toString()).toBe(`\uFEFF${numbers.map((number) => `${number},'=1\r\n`).join('')}`);
  },
);

test('a download that fails half way is cut off and logged', async () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(JSON.parse(line)) });
  const http = await createHttp(logger, { publicUrl: 'http://127.0.0.1' });
  onTestFinished(() => http.close());
  const download = new EventEmitter();
  http.get('/', (_request, reply) =>
    sendFile(reply, csvFile('all.csv', failingRows(once(download, 'begun')))),
  );

  const answer = await fetch(await http.listen({ host: '127.0.0.1', port: 0 }));
  download.emit('begun');
  await expect(answer.text()).rejects.toThrow();
  expect(lines).toContainEqual(
    expect.objectContaining({ msg: 'A download broke off', route: '/' }),
  );
});
