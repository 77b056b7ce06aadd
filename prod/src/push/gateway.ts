import { createECDH } from 'node:crypto';
import type { PushGateway, PushOutcome } from '@sbm/server';
import type { ExpoPush } from './expo.ts';
import type { WebPushSettings } from './web-push.ts';

export interface PushSettings extends WebPushSettings {
  /** Needed once the Expo project has enhanced push security switched on. */
  expoAccessToken?: string;
}

/** How long a push waits for a device that is off. Later, the Inbox tells it better. */
const KEEP_SECONDS = 4 * 3600;

function publicKeyOf(privateKey: string): string {
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey, 'base64url');
  return pair.getPublicKey('base64url');
}

/** Expo for phones and Web Push for browsers. Each package is loaded when it is first needed. */
export function pushGateway(settings: PushSettings): PushGateway {
  const webPushKey = publicKeyOf(settings.privateKey);
  let loading: Promise<ExpoPush> | undefined;
  const expo = (): Promise<ExpoPush> =>
    (loading ??= import('./expo.ts').then(({ expoPush }) =>
      expoPush(settings.expoAccessToken, KEEP_SECONDS),
    ));

  return {
    webPushKey,
    async send(pushes) {
      const toBrowsers = pushes.filter(({ to }) => to.startsWith('{'));
      const toPhones = pushes.filter((push) => !toBrowsers.includes(push));
      const outcomes = await Promise.all([
        toPhones.length > 0 ? expo().then((phones) => phones.send(toPhones)) : [],
        ...toBrowsers.map(async (push) => {
          const { sendWebPush } = await import('./web-push.ts');
          return [[push, await sendWebPush(push, settings, webPushKey, KEEP_SECONDS)] as const];
        }),
      ]);
      const byPush = new Map(outcomes.flat());
      return pushes.map((push) => byPush.get(push) as PushOutcome);
    },
    readReceipts: async (tickets) => new Map(await (await expo()).readReceipts(tickets)),
  };
}
