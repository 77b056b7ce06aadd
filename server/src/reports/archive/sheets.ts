import {
  formatPhone,
  jobStatusLabels,
  toWallClock,
  type Attachment,
  type Job,
  type Member,
  type Message,
  type Series,
} from '@sbm/contract';
import { sql } from 'kysely';
import type { CsvRow } from '../../core/csv.ts';
import type { InBusiness, Tx } from '../../database/tx.ts';
import { paymentRequests } from '../../payments/tables.ts';
import { allSeries, jobs } from '../../schedule/tables.ts';
import { NO_ID, readById, readInBatches } from '../../database/batches.ts';

export interface Source {
  inBusiness: InBusiness;
  timeZone: string;
  team: Member[];
}

type Sheet = AsyncGenerator<CsvRow>;
type Columns<Row> = Record<string, (row: Row) => CsvRow[number]>;
type Customer = Pick<Job, 'contactName' | 'contactPhone'>;

async function* sheet<Row>(rows: AsyncIterable<Row> | Row[], columns: Columns<Row>): Sheet {
  yield Object.keys(columns);
  const cells = Object.values(columns);
  for await (const row of rows) yield cells.map((cell) => cell(row));
}

function timeCell({ timeZone }: Source, instant: string | null): string | null {
  if (!instant) return null;
  const { date, time } = toWallClock(instant, timeZone);
  return `${date} ${time}`;
}

/** A sender chooses a file's name, so only its plainest characters reach the path. */
export function filePath({ id, name }: Pick<Attachment, 'id' | 'name'>): string {
  return `files/${id}-${name.replace(/[^\w.-]/g, '_').slice(-60)}`;
}

const customerColumns: Columns<Customer> = {
  Customer: (row) => row.contactName,
  Phone: (row) => formatPhone(row.contactPhone),
};

function workColumns({ team }: Source): Columns<Job | Series> {
  return {
    ...customerColumns,
    Service: (work) => work.service,
    Address: (work) => work.address,
    'Assigned to': (work) => team.find(({ id }) => id === work.assigneeId)?.name ?? null,
    Price: (work) => work.priceCents && work.priceCents / 100,
    Notes: (work) => work.notes,
    Id: (work) => work.id,
  };
}

export function teamSheet({ team }: Source): Sheet {
  return sheet(team, {
    Name: (member) => member.name,
    'E-mail': (member) => member.email,
    Role: (member) => member.role,
  });
}

const LINE_FIELDS = [
  'conversationId',
  'position',
  'createdAt',
  'channel',
  'direction',
  'sentByName',
  'body',
  'status',
  'callOutcome',
  'callDurationSec',
  'attachments',
] as const;

type ThreadLine = Pick<Message, (typeof LINE_FIELDS)[number]> & Customer;

function readThreads(
  { db }: Tx,
  last?: Pick<Message, 'conversationId' | 'position'>,
): Promise<ThreadLine[]> {
  const [conversationId, position] = [last?.conversationId ?? NO_ID, last?.position ?? 0];
  return db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select([
      ...LINE_FIELDS.map((field) => `messages.${field}` as const),
      'contactName',
      'contactPhone',
    ])
    .where('conversations.id', '>=', conversationId)
    .where(sql<boolean>`(conversation_id, position) > (${conversationId}, ${position})`)
    .orderBy('conversationId')
    .orderBy('position')
    .limit(1000)
    .execute();
}

export function threadSheet(source: Source): Sheet {
  const messages = readInBatches<ThreadLine>(source.inBusiness, readThreads);
  return sheet(messages, {
    ...customerColumns,
    Time: (message) => timeCell(source, message.createdAt),
    Kind: (message) => (message.channel === 'sms' ? 'text' : message.channel),
    Direction: (message) => message.direction,
    By: (message) => message.sentByName,
    Text: (message) => message.body,
    Status: (message) => message.callOutcome ?? message.status,
    Seconds: (message) => message.callDurationSec,
    Files: (message) =>
      message.attachments
        .filter(({ state }) => state === 'ready')
        .map(filePath)
        .join('\n'),
  });
}

export function jobSheet(source: Source): Sheet {
  return sheet(
    readById(source.inBusiness, (tx) => jobs.select(tx)),
    {
      Start: (job) => timeCell(source, job.start),
      End: (job) => timeCell(source, job.end),
      Status: (job) => jobStatusLabels[job.status],
      ...workColumns(source),
      Paid: (job) => job.paidCents / 100,
      Started: (job) => timeCell(source, job.startedAt),
      Completed: (job) => timeCell(source, job.completedAt),
      'Repeating job': (job) => job.seriesId,
    },
  );
}

export function seriesSheet(source: Source): Sheet {
  return sheet(
    readById(source.inBusiness, (tx) => allSeries.select(tx)),
    {
      From: (series) => series.anchorDate,
      Until: ({ rule }) => rule.until,
      Time: (series) => series.time,
      Minutes: (series) => series.minutes,
      Every: ({ rule }) => `${rule.every} ${rule.unit}`,
      'Weekdays (Monday is 1)': ({ rule }) => rule.weekdays.join(' '),
      'Monthly by': ({ rule }) => (rule.unit === 'month' ? rule.monthlyBy : null),
      ...workColumns(source),
    },
  );
}

export function requestSheet(source: Source): Sheet {
  return sheet(
    readById(source.inBusiness, (tx) => paymentRequests.select(tx)),
    {
      Requested: (request) => timeCell(source, request.createdAt),
      ...customerColumns,
      Description: (request) => request.description,
      Amount: (request) => request.amountCents / 100,
      Currency: (request) => request.currency,
      Status: (request) => request.status,
      Job: (request) => request.jobId,
    },
  );
}

/** These outlive their contacts, and the business must honour them wherever it goes next. */
export function optOutSheet(source: Source): Sheet {
  type OptOut = { phone: string; consent: string; since: string };
  const optOuts = readInBatches<OptOut>(source.inBusiness, ({ db }, last) =>
    db
      .selectFrom('consents')
      .select([
        'phone',
        'consent',
        sql<string>`greatest(stopped_at, staff_at, blocked_at)`.as('since'),
      ])
      .where('consent', '<>', 'allowed')
      .where('phone', '>', last?.phone ?? '')
      .orderBy('phone')
      .limit(1000)
      .execute(),
  );
  return sheet(optOuts, {
    Phone: ({ phone }) => formatPhone(phone),
    State: ({ consent }) => consent.replaceAll('_', ' '),
    Since: ({ since }) => timeCell(source, since),
  });
}
