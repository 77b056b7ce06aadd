import type { NotNull } from 'kysely';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import type { Text } from './texts.ts';

export type SentText = Pick<
  Text,
  'id' | 'topic' | 'subjectId' | 'asks' | 'withdrawn' | 'expiresAt'
> & {
  sentAt: string;
};

const findLastSent = prepared<{ phone: string }, SentText>('find last text sent', (db, param) =>
  db
    .selectFrom('texts')
    .select(['id', 'topic', 'subjectId', 'asks', 'withdrawn', 'expiresAt', 'sentAt'])
    .where('phone', '=', param('phone'))
    .where('sentAt', 'is not', null)
    .orderBy('sentAt', 'desc')
    .limit((eb) => eb.lit(1))
    .$narrowType<{ sentAt: NotNull }>(),
);

/** The newest text of ours that this number has, or may have. */
export async function lastTextSentTo(tx: Tx, phone: string): Promise<SentText | undefined> {
  const [last] = await findLastSent(tx, { phone });
  return last;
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
