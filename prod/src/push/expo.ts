import { ALERT_CHANNEL, SECOND } from '@sbm/contract';
import type { Push, PushOutcome } from '@sbm/server';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';

const PATIENCE = 10 * SECOND;

type Outcomes<Of = Push> = [Of, PushOutcome][];

export interface ExpoPush {
  send(pushes: Push[]): Promise<Outcomes>;
  readReceipts(tickets: string[]): Promise<Outcomes<string>>;
}

function outcomeOf(answer: ExpoPushTicket | ExpoPushReceipt): PushOutcome {
  if (answer.status === 'ok') {
    return 'id' in answer ? { status: 'accepted', ticket: answer.id } : { status: 'accepted' };
  }
  const reason = answer.details?.error ?? 'no reason given';
  return reason === 'DeviceNotRegistered'
    ? { status: 'dead' }
    : { status: 'failed', error: new Error(`Expo did not deliver a push: ${reason}`) };
}

export function expoPush(accessToken: string | undefined, ttl: number): ExpoPush {
  // The package sets no time-out of its own.
  const httpAgent = new Agent({ headersTimeout: PATIENCE, bodyTimeout: PATIENCE });
  const expo = new Expo({ accessToken, httpAgent });
  // At the default priority, Android holds a push back from a sleeping phone.
  const delivery = { priority: 'high', sound: 'default', channelId: ALERT_CHANNEL, ttl } as const;

  async function sendTogether(pushes: Push[]): Promise<Outcomes> {
    if (pushes.length === 0) return [];
    if (pushes.length > Expo.pushNotificationChunkSizeLimit) return sendInHalves(pushes);
    try {
      const tickets = await expo.sendPushNotificationsAsync(
        pushes.map((push) => ({ ...push, data: { ...push.data }, ...delivery })),
      );
      return pushes.map((push, index) => [push, outcomeOf(tickets[index] as ExpoPushTicket)]);
    } catch (error) {
      // One token from a build of another Expo project fails the whole request.
      const isMixed = (error as { code?: string }).code === 'PUSH_TOO_MANY_EXPERIENCE_IDS';
      if (isMixed && pushes.length > 1) return sendInHalves(pushes);
      return pushes.map((push) => [push, { status: 'failed', error }]);
    }
  }

  async function sendInHalves(pushes: Push[]): Promise<Outcomes> {
    const half = Math.ceil(pushes.length / 2);
    const halves = [pushes.slice(0, half), pushes.slice(half)];
    return (await Promise.all(halves.map(sendTogether))).flat();
  }

  return {
    async send(pushes) {
      const sent = new Map(await sendTogether(pushes.filter(({ to }) => Expo.isExpoPushToken(to))));
      return pushes.map((push) => [push, sent.get(push) ?? { status: 'dead' }]);
    },
    async readReceipts(tickets) {
      const pages = await Promise.all(
        expo
          .chunkPushNotificationReceiptIds(tickets)
          .map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
      );
      return pages
        .flatMap((page) => Object.entries(page))
        .map(([ticket, receipt]) => [ticket, outcomeOf(receipt)]);
    },
  };
}
