import { toWallClock, type Block, type FileAnswer } from '@sbm/contract';
import { makeZip } from 'client-zip';
import { exportContacts } from '../../contacts/export.ts';
import { csvStream } from '../../core/csv.ts';
import type { InBusiness } from '../../database/tx.ts';
import { checklists } from '../../live-docs/checklists.ts';
import { liveDocs } from '../../live-docs/docs.ts';
import { ledgerRows } from '../../payments/books.ts';
import { members } from '../../team/members.ts';
import { savedReplies } from '../../templates/saved-replies.ts';
import { readById } from '../../database/batches.ts';
import * as sheets from './sheets.ts';

interface ArchivedFile {
  name: string;
  input: string | FileAnswer['body'];
}

const ALL_TIME = { from: '1970-01-01T00:00:00.000Z', to: '9999-01-01T00:00:00.000Z' };

function docLine(block: Block): string {
  const marks = {
    text: '',
    item: block.checked ? '[x] ' : '[ ] ',
    photo: `[photo: files/${block.mediaId}-*] `,
  };
  const remarks = [block.checked && block.checkedByName, block.teamOnly && 'team only'];
  const remark = remarks.filter(Boolean).join(', ');
  return `${marks[block.kind]}${block.text}${remark && ` (${remark})`}\n`;
}

async function* allFiles(source: sheets.Source): AsyncGenerator<ArchivedFile> {
  const { inBusiness } = source;
  const profile = await inBusiness(async (tx) => ({
    ...tx.business,
    savedReplies: await savedReplies.select(tx).execute(),
    checklists: await checklists.select(tx).execute(),
  }));
  yield { name: 'business.json', input: JSON.stringify(profile, null, 2) };
  yield { name: 'team.csv', input: csvStream(sheets.teamSheet(source)) };
  yield { name: 'contacts.csv', input: (await inBusiness(exportContacts)).body };
  yield { name: 'opt-outs.csv', input: csvStream(sheets.optOutSheet(source)) };
  yield { name: 'threads.csv', input: csvStream(sheets.threadSheet(source)) };
  yield { name: 'jobs.csv', input: csvStream(sheets.jobSheet(source)) };
  yield { name: 'repeating-jobs.csv', input: csvStream(sheets.seriesSheet(source)) };
  yield { name: 'payment-requests.csv', input: csvStream(sheets.requestSheet(source)) };
  yield { name: 'payments.csv', input: csvStream(ledgerRows(inBusiness, ALL_TIME)) };

  for await (const { jobId, content } of readById(inBusiness, (tx) => liveDocs.select(tx), 50)) {
    if (content.blocks.length > 0)
      yield { name: `docs/job-${jobId}.txt`, input: content.blocks.map(docLine).join('') };
  }

  const media = readById(
    inBusiness,
    ({ db }) => db.selectFrom('media').select(['id', 'name', 'bytes']),
    4,
  );
  for await (const file of media) {
    if (file.bytes) yield { name: sheets.filePath(file), input: file.bytes };
  }
}

/** Read only as fast as it is downloaded, so its size does not show in the server's memory. */
export async function downloadArchive(inBusiness: InBusiness): Promise<FileAnswer> {
  const { now, ...source } = await inBusiness(async (tx) => ({
    inBusiness,
    now: tx.now,
    timeZone: tx.business.timeZone,
    team: await members.select(tx).orderBy('name').execute(),
  }));
  return {
    fileName: `archive-${toWallClock(now, source.timeZone).date}.zip`,
    contentType: 'application/zip',
    body: makeZip(allFiles(source) as Parameters<typeof makeZip>[0]),
  };
}
