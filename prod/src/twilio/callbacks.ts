import fastifyFormbody from '@fastify/formbody';
import {
  invalid,
  Refusal,
  type CallStep,
  type CarrierFile,
  type ReceiveCallReport,
  type ReceiveReport,
} from '@sbm/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { CALLBACK_PATH, type Callback } from './addresses.ts';
import { loadSdk, type TwilioSettings } from './client.ts';
import { readStatus } from './messages.ts';
import { writeTwiml } from './twiml.ts';

/** Twilio's form, with the query of the address that we gave it. */
type Fields = Record<string, string | undefined>;
type Handler = (fields: Fields) => Promise<CallStep[] | void>;

/** Twilio signs the public address, whatever a proxy has made of it on the way. */
async function readSigned(settings: TwilioSettings, request: FastifyRequest): Promise<Fields> {
  const { validateRequest } = await loadSdk();
  const signature = String(request.headers['x-twilio-signature'] ?? '');
  const form = (request.body ?? {}) as Fields;
  if (!validateRequest(settings.authToken, signature, settings.publicUrl + request.url, form)) {
    request.log.warn('A Twilio callback had a wrong signature. Check PUBLIC_URL and the token.');
    throw new Refusal(403, 'bad_signature', 'This request was not signed by Twilio.');
  }
  return { ...form, ...(request.query as Fields) };
}

function need(fields: Fields, name: string): string {
  const value = fields[name];
  if (!value) throw invalid(`"${name}" is missing.`, name);
  return value;
}

function readParties(fields: Fields, idName: string): { id: string; from: string; to: string } {
  return { id: need(fields, idName), from: fields.From ?? '', to: fields.To ?? '' };
}

function readFiles(fields: Fields): CarrierFile[] {
  return Array.from({ length: Number(fields.NumMedia) }, (_, index) => ({
    url: need(fields, `MediaUrl${index}`),
    contentType: fields[`MediaContentType${index}`] ?? '',
  }));
}

function handlers(receive: ReceiveReport, call: ReceiveCallReport): Record<Callback, Handler> {
  const referenceIn = (fields: Fields): string => need(fields, 'reference');
  return {
    text: (fields) =>
      receive({
        ...readParties(fields, 'MessageSid'),
        status: 'received',
        body: fields.Body ?? '',
        files: readFiles(fields),
      }),
    status: (fields) =>
      receive({
        ...readParties(fields, 'MessageSid'),
        ...readStatus(need(fields, 'MessageStatus'), Number(fields.ErrorCode)),
        body: '',
        reference: fields.reference,
      }),
    incoming: (fields) => call({ event: 'incoming', ...readParties(fields, 'CallSid') }),
    'hung-up': (fields) => call({ event: 'hung-up', ...readParties(fields, 'CallSid') }),
    'picked-up': (fields) => call({ event: 'picked-up', reference: referenceIn(fields) }),
    'key-pressed': (fields) => call({ event: 'key-pressed', reference: referenceIn(fields) }),
    'bridge-ended': (fields) => call({ event: 'bridge-ended', reference: referenceIn(fields) }),
    'dial-ended': (fields) =>
      call({
        event: 'dial-ended',
        reference: referenceIn(fields),
        wasAnswered: fields.DialCallStatus === 'completed' && fields.DialBridged !== 'false',
        seconds: Number(fields.DialCallDuration) || 0,
      }),
    'record-ended': () => Promise.resolve([{ step: 'hang-up' }]),
    async recorded(fields) {
      if (fields.RecordingStatus !== 'completed') return;
      await call({
        event: 'recorded',
        reference: referenceIn(fields),
        url: `${need(fields, 'RecordingUrl')}.mp3`,
        contentType: 'audio/mpeg',
        seconds: Number(fields.RecordingDuration) || 0,
      });
    },
  };
}

export function addCallbackRoutes(
  settings: TwilioSettings,
  http: FastifyInstance,
  receive: ReceiveReport,
  receiveCall: ReceiveCallReport,
): void {
  void http.register(async (callbacks) => {
    callbacks.removeAllContentTypeParsers();
    await callbacks.register(fastifyFormbody);
    for (const [name, handle] of Object.entries(handlers(receive, receiveCall))) {
      callbacks.post(`${CALLBACK_PATH}/${name}`, async (request, reply) => {
        const steps = await handle(await readSigned(settings, request));
        return reply.type('text/xml; charset=utf-8').send(await writeTwiml(settings, steps ?? []));
      });
    }
  });
}
