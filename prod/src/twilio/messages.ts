import { SECOND } from '@sbm/contract';
import type {
  CarrierFile,
  CarrierReport,
  DeliveryStatus,
  Failure,
  Finding,
  FindOptions,
  SendOptions,
} from '@sbm/server';
import { callbackUrl } from './addresses.ts';
import type { Twilio, TwilioSettings } from './client.ts';
import { failureOf, unlessMissing } from './errors.ts';
import { accountUrl } from './media.ts';

type Message = Awaited<ReturnType<Twilio['messages']['create']>>;
type Text = Pick<Message, 'to' | 'from' | 'body'>;

const PAGE_SIZE = 100;
const CLOCK_DRIFT = 5 * SECOND;
const VALIDITY_SECONDS = { least: 60, most: 36_000 };

/** Any other status means that the text is still with Twilio. */
const STATUSES: Record<string, DeliveryStatus> = {
  sent: 'sent',
  partially_delivered: 'sent',
  delivered: 'delivered',
  read: 'delivered',
  undelivered: 'failed',
  failed: 'failed',
  canceled: 'failed',
};

export function readStatus(given: string, code?: number): Failure & { status: DeliveryStatus } {
  const status = STATUSES[given] ?? 'queued';
  return status === 'failed' && code ? { status, ...failureOf(code) } : { status };
}

export async function sendMessage(
  twilio: Twilio,
  settings: TwilioSettings,
  { to, from, body }: Text,
  { reference, mediaUrls, serviceId, validFor = Infinity }: SendOptions,
): Promise<{ id: string }> {
  const { least, most } = VALIDITY_SECONDS;
  const { sid } = await twilio.messages.create({
    to,
    from,
    body: body || undefined,
    mediaUrl: mediaUrls,
    messagingServiceSid: serviceId,
    statusCallback: callbackUrl(settings, 'status', reference),
    validityPeriod: Math.min(Math.max(Math.floor(validFor / SECOND), least), most),
  });
  return { id: sid };
}

/**
 * Newest first. A list that is filtered by date can lag by minutes and leaves out unsent texts,
 * so this reads the plain list, which is in order of sending, until it is past `since`.
 */
async function messagesSince(
  twilio: Twilio,
  between: { to?: string; from?: string },
  since: number,
): Promise<Message[]> {
  const messages: Message[] = [];
  let page = await twilio.messages.page({ ...between, pageSize: PAGE_SIZE });
  for (;;) {
    messages.push(...page.instances.filter(({ dateCreated }) => +dateCreated >= since));
    const isPast = page.instances.some(({ dateSent }) => dateSent && +dateSent < since);
    if (isPast || !page.nextPageUrl) return messages;
    page = await twilio.messages.getPage(page.nextPageUrl);
  }
}

/** Twilio's times have no milliseconds. */
function wholeSecond(time: Date): number {
  return +time - (+time % SECOND);
}

export async function findMessage(
  twilio: Twilio,
  { to, from, body }: Text,
  { since, ignoreIds }: FindOptions,
): Promise<Finding> {
  const recent = await messagesSince(twilio, { to, from }, +since - CLOCK_DRIFT);
  const unmatched = recent.filter(
    ({ sid, direction }) => direction === 'outbound-api' && !ignoreIds.includes(sid),
  );
  const match = unmatched.find((message) => message.body === body);
  if (match)
    return { outcome: 'went', id: match.sid, ...readStatus(match.status, match.errorCode) };
  // Smart Encoding and trial accounts change a text's words.
  const mayBeReworded = unmatched.some(({ dateCreated }) => +dateCreated >= wholeSecond(since));
  return { outcome: mayBeReworded ? 'unknown' : 'did-not-go' };
}

async function filesOf(settings: TwilioSettings, message: Message): Promise<CarrierFile[]> {
  if (!Number(message.numMedia)) return [];
  const files = (await message.media().list().catch(unlessMissing)) ?? [];
  return files.map(({ sid, contentType }) => ({
    url: `${accountUrl(settings)}Messages/${message.sid}/Media/${sid}`,
    contentType,
  }));
}

function asReport({ sid: id, from, to, body, dateCreated: at }: Message): CarrierReport {
  return { id, from, to, body, at };
}

export async function listReports(
  twilio: Twilio,
  settings: TwilioSettings,
  number: string,
  since: Date,
): Promise<CarrierReport[]> {
  const sent = await messagesSince(twilio, { from: number }, wholeSecond(since));
  const received = await messagesSince(twilio, { to: number }, wholeSecond(since));
  // A text between two numbers of the account is listed twice, once in each direction.
  const reports: CarrierReport[] = sent
    .filter(({ direction }) => direction === 'outbound-api')
    .map((message) => ({ ...asReport(message), ...readStatus(message.status, message.errorCode) }));
  for (const message of received.toReversed()) {
    // One that is still `receiving` may lack its pictures.
    if (message.direction !== 'inbound' || message.status === 'receiving') continue;
    const files = await filesOf(settings, message);
    reports.push({ ...asReport(message), status: 'received', files });
  }
  return reports;
}

export async function forgetMessage(twilio: Twilio, id: string): Promise<void> {
  await twilio.messages(id).remove().catch(unlessMissing);
}
