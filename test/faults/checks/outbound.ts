import { groupBy, type TextPurpose, type TextStatus } from '@sbm/contract';
import { readReference } from '@sbm/server/texting/delivery.ts';
import type { ReceivedText, SentText } from '../carrier.ts';
import type { World } from '../world.ts';

interface Shown {
  id: string;
  from: string;
  to: string;
  body: string;
  purpose: TextPurpose;
  status: TextStatus;
  reason: string | null;
  /** When the sender began its last attempt. */
  startedAt: Date | null;
}

function whyUntrue(shown: Shown, copies: SentText[]): string | undefined {
  // A person's Retry makes a new reference.
  if (new Set(copies.map(({ reference }) => reference)).size < copies.length)
    return `reached the carrier ${copies.length} times`;
  if (
    copies.some(
      ({ from, to, body }) => from !== shown.from || to !== shown.to || body !== shown.body,
    )
  )
    return `reached the carrier as ${JSON.stringify(copies)}`;

  const hasArrived = copies.some(({ status }) => status === 'delivered');
  const isTrue = hasArrived
    ? shown.status === 'delivered' || shown.reason?.includes('may have been sent')
    : shown.status === 'failed' || shown.status === 'skipped';
  const fate = copies.map(({ status }) => status).join(', ') || 'nothing';
  return isTrue
    ? undefined
    : `shows as ${shown.status} (${shown.reason}), and the carrier has: ${fate}`;
}

/** START ends a STOP. For a member's own text, so does anything else that the customer writes. */
function stopInForce(
  { startedAt, purpose }: Shown,
  written: ReceivedText[],
): ReceivedText | undefined {
  if (!startedAt) return undefined;
  const before = written.filter(({ at }) => at <= startedAt);
  const lifted = before.findLast(({ body }) =>
    purpose === 'personal' ? body !== 'STOP' : body === 'START',
  );
  return before.find(
    ({ body, at, acknowledgedAt }) =>
      body === 'STOP' &&
      acknowledgedAt &&
      acknowledgedAt < startedAt &&
      (!lifted || lifted.at < at),
  );
}

export async function checkOutbound({ pool, carrier, firms }: World): Promise<string[]> {
  const { rows } = await pool.query<Shown>(`
    select messages.id, phone_number as from, contact_phone as to, messages.body, messages.purpose,
      messages.status, messages.reason, sent_at as "startedAt"
    from messages left join texts using (business_id, id)
    join conversations on (conversations.business_id, conversations.id) = (messages.business_id, conversation_id)
    join businesses on businesses.id = messages.business_id
    where direction = 'out'`);
  const ids = new Set<string | undefined>(rows.map(({ id }) => id));
  const byBody = groupBy(rows, ({ body }) => body);
  const copies = groupBy(carrier.sent, ({ reference }) => readReference(reference)?.id);
  const written = groupBy(carrier.received, ({ from, to }) => from + to);
  const typed = firms.flatMap(({ phones }) =>
    phones.flatMap((phone) => phone.accepted('sendMessage')),
  );

  return [
    ...typed.flatMap(({ body = '' }) => {
      const times = byBody.get(body)?.length ?? 0;
      return times === 1 ? [] : `"${body}" left an outbox, and is in ${times} messages`;
    }),
    ...[...copies.keys()].flatMap((id) =>
      ids.has(id) ? [] : `The text ${id} went, and is in no thread`,
    ),
    ...rows.flatMap((shown) => {
      const stop = stopInForce(shown, written.get(shown.to + shown.from) ?? []);
      const problem = stop
        ? `started after the STOP ${stop.id} was stored`
        : whyUntrue(shown, copies.get(shown.id) ?? []);
      return problem ? `The text ${shown.id} ("${shown.body}") ${problem}` : [];
    }),
  ];
}
