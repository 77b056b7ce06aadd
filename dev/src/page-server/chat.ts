import { field } from '@sbm/contract';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { filesOfText } from '../stand-ins/carrier-files.ts';
import { aboutBusiness, checked } from '../stand-ins/dev-routes.ts';
import type { ChatText } from './answers.ts';

const SHOWN_TEXTS = 200;

/** A customer's phone holds what the carrier accepted for it, and what the business got from it. */
export function addChatRoutes(dev: FastifyInstance, pool: pg.Pool): void {
  dev.get('/chat', async (request) => {
    const { businessId, phone } = checked(
      aboutBusiness.extend({ phone: field.phone }),
      request.query,
    );
    const { rows } = await pool.query<ChatText>(
      `select id, body, at, false as "isMine", position, ${filesOfText('texts.id')} as files
       from dev.texts
       where "to" = $2 and "from" = (select phone_number from businesses where id = $1)
       union all
       select id::text, body, created_at, true, position, ${filesOfText('provider_id')}
       from messages
       where business_id = $1 and direction = 'in' and channel = 'sms' and conversation_id in (
         select id from conversations where business_id = $1 and contact_phone = $2)
       order by at desc, position desc limit $3`,
      [businessId, phone, SHOWN_TEXTS],
    );
    return { items: rows.reverse(), nextCursor: null };
  });
}
