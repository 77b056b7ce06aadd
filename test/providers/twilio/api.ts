import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  newSid,
  TwilioFault,
  type Form,
  type TwilioAccount,
  type TwilioMessage,
  type TwilioNumber,
} from './account.ts';

export interface Call {
  Params: Form;
  Querystring: Form;
  Body: Form;
}

const CANADIAN_AREAS = ['416', '514', '604'];

function asDate(date: Date): string {
  return date.toUTCString().replace('GMT', '+0000');
}

function pageOf({ url, query }: FastifyRequest<Call>, key: string, all: object[]): object {
  const [page, size] = [Number(query.Page ?? 0), Number(query.PageSize ?? 50)];
  const [start, end] = [page * size, (page + 1) * size];
  const next = new URLSearchParams({ ...query, Page: String(page + 1) }).toString();
  return {
    [key]: all.slice(start, end),
    ...{ page, page_size: size, start, end: end - 1, uri: url, previous_page_uri: null },
    next_page_uri: end < all.length ? `${url.split('?')[0]}?${next}` : null,
  };
}

export function addNumberRoutes(api: FastifyInstance, account: TwilioAccount): void {
  const show = ({ sid, form }: TwilioNumber): object => ({
    sid,
    account_sid: account.sid,
    phone_number: form.PhoneNumber,
    capabilities: { sms: true, mms: true, voice: true, fax: false },
    sms_url: form.SmsUrl ?? '',
    sms_method: form.SmsMethod ?? 'POST',
    sms_application_sid: form.SmsApplicationSid ?? '',
    voice_url: form.VoiceUrl ?? null,
    voice_method: form.VoiceMethod ?? 'POST',
    voice_application_sid: form.VoiceApplicationSid ?? null,
    status_callback: form.StatusCallback ?? '',
    status_callback_method: form.StatusCallbackMethod ?? 'POST',
    trunk_sid: form.TrunkSid ?? null,
  });

  api.get<Call>('/AvailablePhoneNumbers/:country/Local.json', ({ params, query, url }) => {
    const { AreaCode = '' } = query;
    const country = CANADIAN_AREAS.includes(AreaCode) ? 'CA' : 'US';
    const numbers = params.country === country ? account.forSale(AreaCode).slice(0, 30) : [];
    return {
      uri: url,
      available_phone_numbers: numbers.map((number) => ({
        phone_number: number,
        iso_country: country,
      })),
    };
  });

  api.get<Call>('/IncomingPhoneNumbers.json', (request) => {
    const matches = [...account.numbers]
      .filter(([number]) => number.includes(request.query.PhoneNumber ?? ''))
      .map(([, owned]) => show(owned));
    return pageOf(request, 'incoming_phone_numbers', matches);
  });

  api.post<Call>('/IncomingPhoneNumbers.json', ({ body }, reply) => {
    const { PhoneNumber = '' } = body;
    if (!account.forSale(PhoneNumber.slice(2, 5)).includes(PhoneNumber)) {
      throw new TwilioFault(400, 21422, `${PhoneNumber} is not available`);
    }
    return reply.status(201).send(show(account.addNumber(PhoneNumber, body)));
  });

  api.post<Call>('/IncomingPhoneNumbers/:sid.json', ({ params, body }) => {
    const owned = account.numberBySid(params.sid);
    Object.assign(owned.form, body);
    return show(owned);
  });

  api.delete<Call>('/IncomingPhoneNumbers/:sid.json', ({ params }, reply) => {
    account.numbers.delete(account.numberBySid(params.sid).form.PhoneNumber ?? '');
    return reply.status(204).send();
  });
}

export function addTrafficRoutes(
  api: FastifyInstance,
  account: TwilioAccount,
  onAccepted: (message: TwilioMessage) => void,
): void {
  const show = ({ sid, direction, from, to, body, status, ...message }: TwilioMessage): object => ({
    ...{ sid, direction, from, to, body, status, account_sid: account.sid },
    error_code: message.errorCode ?? null,
    num_media: String(message.fileSids.length),
    date_created: asDate(message.at),
    date_sent: status === 'queued' ? null : asDate(message.at),
  });

  function readParties({ From: from = '', To: to = '' }: Form): { from: string; to: string } {
    if (!account.numbers.has(from)) throw new TwilioFault(400, 21606, `${from} is not yours`);
    const code = account.refusals.get(to);
    if (code) throw new TwilioFault(400, code, `Cannot reach ${to}`);
    return { from, to };
  }

  api.post<Call>('/Messages.json', ({ body: form }, reply) => {
    if (!form.Body && !form.MediaUrl) throw new TwilioFault(400, 21602, 'A body is required');
    const message: TwilioMessage = {
      ...readParties(form),
      ...{ sid: newSid(form.MediaUrl ? 'MM' : 'SM'), body: form.Body ?? '', form },
      ...{ direction: 'outbound-api', status: 'queued', at: new Date(), fileSids: [] },
    };
    account.messages.push(message);
    const accepted = show(message);
    onAccepted(message);
    return reply.status(201).send(accepted);
  });

  api.get<Call>('/Messages.json', (request) => {
    const { To, From } = request.query;
    const matches = account.messages
      .filter(({ to, from }) => to === (To ?? to) && from === (From ?? from))
      .toSorted((a, b) => +a.at - +b.at);
    return pageOf(request, 'messages', matches.reverse().map(show));
  });

  api.delete<Call>('/Messages/:sid.json', ({ params }, reply) => {
    account.messages.splice(account.messages.indexOf(account.message(params.sid)), 1);
    return reply.status(204).send();
  });

  api.get<Call>('/Messages/:sid/Media.json', (request) => {
    const files = account.message(request.params.sid).fileSids.map((sid) => ({
      sid,
      parent_sid: request.params.sid,
      content_type: account.files.get(sid)?.contentType,
    }));
    return pageOf(request, 'media_list', files);
  });

  api.post<Call>('/Calls.json', ({ body: form }, reply) => {
    const call = { sid: newSid('CA'), ...readParties(form), status: 'queued' };
    account.calls.push({ sid: call.sid, form });
    return reply.status(201).send(call);
  });
}
