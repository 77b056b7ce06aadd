// A local server in the shapes of Twilio's API. It shows that our calls agree with those shapes
// as we read them, and cannot show that Twilio itself accepts them.
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import fastifyFormbody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  found,
  newSid,
  TwilioAccount,
  TwilioFault,
  type Form,
  type TwilioFile,
  type TwilioMessage,
} from './twilio/account.ts';
import { addNumberRoutes, addTrafficRoutes, type Call } from './twilio/api.ts';
import { addServiceRoutes } from './twilio/services.ts';

export interface CustomerText {
  from: string;
  to: string;
  body: string;
  files?: TwilioFile[];
  at?: Date;
}

/** What the product answered to a callback. */
export interface Answer {
  status: number;
  twiml: string;
}

/** The address that a verb of the product's TwiML names. */
export function addressIn({ twiml }: Answer, verb: string, attribute = 'action'): string {
  return found(new RegExp(`<${verb} [^>]*?${attribute}="([^"]*)"`).exec(twiml)?.[1]).replaceAll(
    '&amp;',
    '&',
  );
}

export class LocalTwilio {
  readonly account = new TwilioAccount();
  readonly settings = { accountSid: this.account.sid, authToken: newSid(''), apiUrl: '' };
  /** Plays a proxy: a callback is signed for the address that Twilio was given, and arrives here. */
  proxyTo = '';
  /** Whether each text is reported as sent and then as delivered. */
  delivers = true;
  /** With `loses-answer`, a write takes effect and its connection breaks. */
  fault: 'ok' | 'rate-limit' | 'server-error' | 'lists-fail' | 'silent' | 'loses-answer' = 'ok';
  /** Each request to the API, as "GET /path". */
  readonly requests: string[] = [];
  /** The Authorization header of each request to the file store, which is another origin. */
  readonly fileStoreCredentials: (string | undefined)[] = [];
  fileStoreUrl = '';

  private readonly api = Fastify({ forceCloseConnections: true });
  private readonly fileStore = Fastify({ forceCloseConnections: true });
  private readonly root = `/2010-04-01/Accounts/${this.account.sid}`;
  private readonly deliveries: Promise<unknown>[] = [];

  async start(): Promise<this> {
    const { api, fileStore, account } = this;
    await api.register(fastifyFormbody);
    this.guard();
    api.get(`${this.root}.json`, () => ({
      sid: account.sid,
      status: 'active',
      type: account.type,
    }));
    addServiceRoutes(api, account);
    await api.register(
      (inAccount, _options, done) => {
        addNumberRoutes(inAccount, account);
        addTrafficRoutes(inAccount, account, (message) => this.deliver(message));
        this.addFileRoutes(inAccount);
        done();
      },
      { prefix: this.root },
    );
    this.settings.apiUrl = await api.listen({ host: '127.0.0.1', port: 0 });
    this.fileStoreUrl = await fileStore.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  async stop(): Promise<void> {
    await Promise.all(this.deliveries);
    await Promise.all([this.api.close(), this.fileStore.close()]);
  }

  textsTo(phone: string): TwilioMessage[] {
    return this.account.messages.filter(({ to, form }) => form && to === phone);
  }

  /** A customer's text whose callback never arrives. */
  missText({ files = [], at = new Date(), ...text }: CustomerText): TwilioMessage {
    const message: TwilioMessage = {
      ...{ ...text, at, direction: 'inbound', status: 'received' },
      sid: newSid(files.length > 0 ? 'MM' : 'SM'),
      fileSids: files.map((file) => this.account.addFile('ME', file)),
    };
    this.account.messages.push(message);
    return message;
  }

  /** A customer's text, posted to the webhook of the number. */
  async receiveText(text: CustomerText): Promise<Answer & { sid: string }> {
    const { sid, from, to, body, fileSids } = this.missText(text);
    const form: Form = { MessageSid: sid, From: from, To: to, Body: body, SmsStatus: 'received' };
    form.NumMedia = String(fileSids.length);
    fileSids.forEach((file, index) => {
      form[`MediaUrl${index}`] =
        `${this.settings.apiUrl}${this.root}/Messages/${sid}/Media/${file}`;
      form[`MediaContentType${index}`] = found(this.account.files.get(file)).contentType;
    });
    return { sid, ...(await this.callBack(this.account.numbers.get(to)?.form.SmsUrl, form)) };
  }

  /** Moves a text of ours on, and posts its status callback. */
  report(sid: string, status: string, errorCode?: number): Promise<Answer> {
    const { from, to, form } = Object.assign(this.account.message(sid), { status, errorCode });
    return this.callBack(form?.StatusCallback, {
      ...{ MessageSid: sid, MessageStatus: status, From: from, To: to },
      ...(errorCode && { ErrorCode: String(errorCode) }),
    });
  }

  /** Keeps a voicemail, and answers with its `RecordingUrl`. */
  record(bytes: Buffer): string {
    const sid = this.account.addFile('RE', { bytes, contentType: 'audio/mpeg' });
    return `${this.settings.apiUrl}${this.root}/Recordings/${sid}`;
  }

  /** Written from Twilio's description, so that the package does not check its own work. */
  sign(url: string, form: Form): string {
    const fields = Object.keys(form)
      .sort()
      .map((name) => name + form[name]);
    return createHmac('sha1', this.settings.authToken)
      .update(url + fields.join(''))
      .digest('base64');
  }

  /** Posts a signed form to an address that the product gave to Twilio. */
  async callBack(given: string | undefined, fields: Form): Promise<Answer> {
    const { origin, pathname, search } = new URL(found(given));
    const target = new URL(pathname + search, this.proxyTo || origin);
    if (!['127.0.0.1', 'localhost'].includes(target.hostname)) {
      throw new Error(`${target.origin} is not on this machine. Set proxyTo.`);
    }
    const form = { AccountSid: this.account.sid, ApiVersion: '2010-04-01', ...fields };
    const answer = await fetch(target, {
      method: 'POST',
      headers: { 'x-twilio-signature': this.sign(origin + pathname + search, form) },
      body: new URLSearchParams(form),
    });
    return { status: answer.status, twiml: await answer.text() };
  }

  private deliver({ sid }: TwilioMessage): void {
    if (!this.delivers) return;
    const reported = this.report(sid, 'sent').then(() => this.report(sid, 'delivered'));
    // Twilio gives up on a server that is down.
    this.deliveries.push(reported.catch(() => undefined));
  }

  private addFileRoutes(inAccount: FastifyInstance): void {
    for (const path of ['/Messages/:sid/Media/:file', '/Recordings/:file.mp3']) {
      inAccount.get<Call>(path, ({ params }, reply) =>
        reply.redirect(`${this.fileStoreUrl}/${params.file}`, 307),
      );
    }
    this.fileStore.get<Call>('/*', ({ params, headers }, reply) => {
      this.fileStoreCredentials.push(headers.authorization);
      const { contentType, bytes } = found(this.account.files.get(params['*'] ?? ''));
      return reply.type(contentType).send(bytes);
    });
  }

  private guard(): void {
    const { api, settings } = this;
    api.setErrorHandler(({ status = 500, code, message }: TwilioFault, _request, reply) => {
      const more_info = `https://www.twilio.com/docs/errors/${code}`;
      return reply.status(status).send({ status, code, message, more_info });
    });
    api.addHook('preHandler', async ({ method, url, headers, socket }) => {
      this.requests.push(`${method} ${url.replace(this.root, '')}`);
      if (
        headers.authorization !== `Basic ${btoa(`${settings.accountSid}:${settings.authToken}`)}`
      ) {
        throw new TwilioFault(401, 20003, 'Authenticate');
      }
      const { fault } = this;
      if (fault === 'rate-limit') throw new TwilioFault(429, 20429, 'Too Many Requests');
      if (fault === 'silent') await once(socket, 'close');
      const isBroken = fault === 'server-error' || (fault === 'lists-fail' && method === 'GET');
      if (fault === 'silent' || isBroken) {
        throw new TwilioFault(500, 20500, 'Internal Server Error');
      }
    });
    api.addHook('onSend', ({ method, socket }, _reply, _payload, done) => {
      if (this.fault === 'loses-answer' && method !== 'GET') socket.destroy();
      done();
    });
  }
}
