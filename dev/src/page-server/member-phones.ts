import { setMemberPhone } from '@sbm/server/calls/member-phones.ts';
import { members } from '@sbm/server/team/members.ts';
import type { FastifyInstance } from 'fastify';
import type { SampleTools } from '../sample/week.ts';
import { aboutBusiness, checked } from '../stand-ins/dev-routes.ts';
import type { MemberPhone } from './answers.ts';

export type CallTools = Omit<SampleTools, 'login'>;

/** Kept for fiction, in an area that no sample customer is given. */
const PRETEND_NUMBERS = Array.from({ length: 100 }, (_, index) => `+19075550${199 - index}`);

/** Gives a proven number to each member who has none. */
export function handOutNumbers({ server, clock }: CallTools, businessId: string): Promise<void> {
  return server.transactAt(clock)({ businessId }, async (tx) => {
    const team = await members.select(tx).orderBy('createdAt').forNoKeyUpdate().execute();
    const taken = await tx.db.selectFrom('memberPhones').select('phone').execute();
    const free = PRETEND_NUMBERS.filter((number) => !taken.some(({ phone }) => phone === number));
    for (const member of team.filter(({ hasPhone }) => !hasPhone))
      await setMemberPhone(tx, member, free.shift() ?? null);
  });
}

export function addMemberPhoneRoutes(dev: FastifyInstance, tools: CallTools): void {
  dev.get('/member-phones', async (request) => {
    const { rows } = await tools.pool.query<MemberPhone>(
      `select members.id, members.name, ring_me as "ringMe", phone, (
         select body from dev.texts where "from" = phone_number and "to" = unproven_phone
         order by position desc limit 1) as "codeText"
       from members join businesses on businesses.id = business_id
       left join member_phones on member_id = members.id
       where businesses.id = $1 order by role desc, members.created_at`,
      [checked(aboutBusiness, request.query).businessId],
    );
    return { items: rows, nextCursor: null };
  });

  dev.post('/member-phones', async (request) => {
    await handOutNumbers(tools, checked(aboutBusiness, request.body).businessId);
    return {};
  });
}
