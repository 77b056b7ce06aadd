import { ECDH } from 'node:crypto';
import { SECOND } from '@sbm/contract';
import type { Push, PushOutcome } from '@sbm/server';
import { generateRequestDetails } from 'web-push';
import { z } from 'zod';

export interface WebPushSettings {
  /** The VAPID key, in base64url. */
  privateKey: string;
  /** Where push services can reach the operator, as a `mailto:` address. */
  contact: string;
  /** The origins of push services beyond those of Chrome, Firefox, Safari and Edge. */
  otherServices: string[];
}

const KNOWN_SERVICE =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|[\w-]+\.(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

const subscriptionShape = z.object({
  endpoint: z.url({ normalize: true }),
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().min(22) }),
});

function readSubscription(token: string): z.output<typeof subscriptionShape> | undefined {
  try {
    const subscription = subscriptionShape.parse(JSON.parse(token));
    ECDH.convertKey(subscription.keys.p256dh, 'prime256v1', 'base64url');
    return subscription;
  } catch {
    return undefined;
  }
}

/** A member's browser gives the address, so the server posts only to push services. */
export function isPushService(endpoint: string, otherServices: string[]): boolean {
  const { origin } = new URL(endpoint);
  return KNOWN_SERVICE.test(origin) || otherServices.some((url) => new URL(url).origin === origin);
}

export async function sendWebPush(
  { to, ...content }: Push,
  { privateKey, contact, otherServices }: WebPushSettings,
  publicKey: string,
  ttl: number,
): Promise<PushOutcome> {
  const subscription = readSubscription(to);
  if (!subscription || !isPushService(subscription.endpoint, otherServices)) {
    return { status: 'dead' };
  }
  try {
    const { endpoint, headers, body } = generateRequestDetails(
      subscription,
      JSON.stringify(content),
      { vapidDetails: { subject: contact, publicKey, privateKey }, TTL: ttl, urgency: 'high' },
    );
    const signal = AbortSignal.timeout(10 * SECOND);
    const answer = await fetch(endpoint, {
      method: 'POST',
      headers,
      body,
      signal,
      redirect: 'error',
    });
    await answer.body?.cancel();
    if (answer.ok) return { status: 'accepted' };
    if ([404, 410].includes(answer.status)) return { status: 'dead' };
    throw new Error(`The push service ${new URL(endpoint).hostname} answered ${answer.status}`);
  } catch (error) {
    return { status: 'failed', error };
  }
}
