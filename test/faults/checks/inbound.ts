import { groupBy } from '@sbm/contract';
import type { World } from '../world.ts';

/** One that was never acknowledged must be there too, by the sweep. */
export async function checkInbound({ pool, carrier }: World): Promise<string[]> {
  const { rows } = await pool.query<Record<'id' | 'from' | 'to' | 'body', string>>(`
    select provider_id as id, contact_phone as from, phone_number as to, body
    from messages
    join conversations on (conversations.business_id, conversations.id) = (messages.business_id, conversation_id)
    join businesses on businesses.id = messages.business_id
    where direction = 'in'`);
  const stored = groupBy(rows, ({ id }) => id);

  return carrier.received.flatMap(({ id, from, to, body, acknowledgedAt }) => {
    const text = `The ${acknowledgedAt ? '' : 'un'}acknowledged text ${id} ("${body}")`;
    const copies = stored.get(id) ?? [];
    if (copies.length !== 1) return `${text} is stored ${copies.length} times`;
    const isRight = copies.every(
      (copy) => copy.from === from && copy.to === to && copy.body === body,
    );
    return isRight ? [] : `${text} is stored as ${JSON.stringify(copies)}`;
  });
}
