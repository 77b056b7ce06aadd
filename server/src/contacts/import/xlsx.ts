import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { importLimits, MINUTE } from '@sbm/contract';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import type { Refusal } from '../../core/refusal.ts';
import { inBatches } from './batches.ts';
import { tooLarge, unreadable, wrongKind } from './refusals.ts';
import { RowCollector, type Row } from './rows.ts';

export interface Sheet<Cells = Row> {
  name: string;
  rows: Cells[];
}

function damaged(): Refusal {
  return unreadable('This Excel file is damaged. Export it again, or save it as CSV.');
}

/** What the archive says that it holds, without unpacking any of it. */
function listArchive(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  function noteAndSkip(entry: UnzipFileInfo): boolean {
    entries.push(entry);
    return false;
  }
  try {
    unzipSync(bytes, { filter: noteAndSkip });
  } catch {
    throw damaged();
  }
  return entries;
}

/** The reader never pauses, and fills in every cell up to the farthest, so it gets a bounded thread. */
async function readInThread(bytes: Uint8Array): Promise<Sheet<string[]>[]> {
  const thread = new Worker(new URL('xlsx-thread.js', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });
  try {
    const answer = await once(thread, 'message', { signal: AbortSignal.timeout(MINUTE) });
    return answer[0] as Sheet<string[]>[];
  } catch (error) {
    const isTooLarge = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw isTooLarge ? tooLarge('spreads over too many rows and columns') : damaged();
  } finally {
    await thread.terminate();
  }
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const entries = listArchive(bytes);
  if (entries.reduce((sum, entry) => sum + entry.originalSize, 0) > importLimits.bytes)
    throw tooLarge(`is larger than ${importLimits.megabytes} MB when unpacked`);
  if (!entries.some((entry) => entry.name === 'xl/workbook.xml'))
    throw wrongKind('a zip archive, or a Numbers, OpenDocument or Word file');

  const sheets: Sheet[] = [];
  for (const { name, rows } of await readInThread(bytes)) {
    const collector = new RowCollector();
    for await (const batch of inBatches(rows.entries())) {
      for (const [index, cells] of batch) collector.add(index + 1, cells);
    }
    sheets.push({ name, rows: collector.rows });
  }
  return sheets;
}
