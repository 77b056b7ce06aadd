import { sql, type RawBuilder } from 'kysely';
import { asJson } from '../database/json.ts';
import type { Tx } from '../database/tx.ts';
import type { Text } from './texts.ts';

export type SentText = Pick<
  Text,
  'id' | 'topic' | 'subjectId' | 'asks' | 'withdrawn' | 'expiresAt'
> & {
  sentAt: string;
};

/** The newest text of ours that this number has, or may have. */
export function lastSentTo(phone: RawBuilder<string>): RawBuilder<SentText | null> {
  return sql`(
    select ${asJson<SentText>(['id', 'topic', 'subjectId', 'asks', 'withdrawn', 'expiresAt', 'sentAt'])}
    from texts where phone = ${phone} and sent_at is not null order by sent_at desc limit 1)`;
}

/** True when a lone YES from this number could answer nothing but this text. */
export async function isOnlyQuestion(tx: Tx, phone: string, text: SentText): Promise<boolean> {
  if (!text.asks) return false;
  const another = await tx.db
    .selectFrom('texts')
    .select('id')
    .where('phone', '=', phone)
    .where('sentAt', 'is not', null)
    .where((eb) => eb.and({ asks: true, withdrawn: null }))
    .where('expiresAt', '>', tx.now)
    .where('subjectId', '<>', text.subjectId)
    .executeTakeFirst();
  return !another;
}
