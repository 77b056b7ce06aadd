// A local push service and the browsers behind it, written from RFC 8030, 8291 and 8292, so that
// the package does not check its own work.
import * as crypto from 'node:crypto';
import Fastify from 'fastify';

export interface Subscriber {
  subscription: { endpoint: string; keys: { p256dh: string; auth: string } };
  /** Decrypted and parsed. */
  received: unknown[];
  /** What the service answers for it. */
  status: number;
}

function derive(secret: Buffer, salt: Buffer, info: Buffer | string, length: number): Buffer {
  return Buffer.from(crypto.hkdfSync('sha256', secret, salt, info, length));
}

function decrypt(body: Buffer, browser: crypto.ECDH, auth: Buffer): string {
  const [salt, sender, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), sender]);
  const secret = derive(browser.computeSecret(sender), auth, info, 32);
  const cipher = crypto.createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  );
  cipher.setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

function isSignedBy(serverKey: string, audience: string, authorization = ''): boolean {
  const [, signed = '', claims = '', signature = ''] =
    /^vapid t=([\w-]+\.([\w-]+))\.([\w-]+),/.exec(authorization) ?? [];
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [1, 33].map((start) => point.toString('base64url', start, start + 32));
  const key = crypto.createPublicKey({ key: { kty: 'EC', crv: 'P-256', x, y }, format: 'jwk' });
  const signer = { key, dsaEncoding: 'ieee-p1363' } as const;
  return (
    crypto.verify('sha256', Buffer.from(signed), signer, Buffer.from(signature, 'base64url')) &&
    Buffer.from(claims, 'base64url').includes(`"aud":"${audience}"`)
  );
}

export class LocalWebPush {
  url = '';
  readonly subscribers: Subscriber[] = [];

  private readonly http = Fastify({ forceCloseConnections: true });
  private readonly receivers = new Map<string, (body: Buffer, authorization?: string) => number>();

  async start(): Promise<this> {
    this.http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    this.http.post<{ Body: Buffer }>('/*', ({ url, headers, body }, reply) => {
      const status = headers.ttl ? this.receivers.get(url)?.(body, headers.authorization) : 400;
      return reply.status(status ?? 404).send();
    });
    this.url = await this.http.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  stop(): Promise<void> {
    return this.http.close();
  }

  subscribe(serverKey: string): Subscriber {
    const browser = crypto.createECDH('prime256v1');
    const auth = crypto.randomBytes(16);
    const keys = { p256dh: browser.generateKeys('base64url'), auth: auth.toString('base64url') };
    const path = `/${crypto.randomUUID()}`;
    const subscription = { endpoint: this.url + path, keys };
    const subscriber: Subscriber = { subscription, received: [], status: 201 };
    this.receivers.set(path, (body, authorization) => {
      if (!isSignedBy(serverKey, this.url, authorization)) return 403;
      if (subscriber.status === 201)
        subscriber.received.push(JSON.parse(decrypt(body, browser, auth)));
      return subscriber.status;
    });
    this.subscribers.push(subscriber);
    return subscriber;
  }
}
