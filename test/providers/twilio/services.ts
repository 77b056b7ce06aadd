import type { FastifyInstance } from 'fastify';
import { found, TwilioFault, type TwilioAccount, type TwilioService } from './account.ts';
import type { Call } from './api.ts';

function listOf(key: string, items: object[]): object {
  return { [key]: items, meta: { key, page: 0, page_size: 50, next_page_url: null } };
}

export function addServiceRoutes(api: FastifyInstance, account: TwilioAccount): void {
  const service = (sid = ''): TwilioService => found(account.services.get(sid));
  const show = (sid?: string): object => ({
    sid,
    use_inbound_webhook_on_number: service(sid).usesNumberWebhook,
  });

  api.get('/v1/Services', () => listOf('services', [...account.services.keys()].map(show)));
  api.get<Call>('/v1/Services/:sid', ({ params }) => show(params.sid));
  api.post<Call>('/v1/Services/:sid', ({ params, body }) => {
    service(params.sid).usesNumberWebhook = body.UseInboundWebhookOnNumber === 'true';
    return show(params.sid);
  });

  api.get<Call>('/v1/Services/:sid/PhoneNumbers', ({ params }) => {
    const numbers = service(params.sid).numbers.map((number) => ({ phone_number: number }));
    return listOf('phone_numbers', numbers);
  });

  api.post<Call>('/v1/Services/:sid/PhoneNumbers', ({ params, body }, reply) => {
    const { PhoneNumber = '' } = account.numberBySid(body.PhoneNumberSid).form;
    const joining = service(params.sid);
    const holder = [...account.services.values()].find((one) => one.numbers.includes(PhoneNumber));
    if (holder) throw new TwilioFault(409, holder === joining ? 21710 : 21712, 'In a service');
    joining.numbers.push(PhoneNumber);
    return reply.status(201).send({ sid: body.PhoneNumberSid, phone_number: PhoneNumber });
  });

  api.get<Call>('/v1/Services/:sid/Compliance/Usa2p', ({ params }) =>
    listOf('compliance', [{ campaign_status: service(params.sid).campaignStatus }]),
  );
}
