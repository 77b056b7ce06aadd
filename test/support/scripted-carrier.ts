import { randomUUID } from 'node:crypto';
import type { Finding, MessagingGateway } from '@sbm/server';

export interface CarrierText {
  id: string;
  from: string;
  to: string;
  body: string;
  reference: string;
  mediaUrls?: string[];
  /** Real time, in milliseconds. */
  at: number;
}

/** Decides one attempt. The text goes out only if it calls `accept`; what it throws, the sender gets. */
export type Script = (text: CarrierText, accept: () => void) => unknown;

/** A carrier that never calls back by itself, and does what a test scripts for a customer's number. */
export class ScriptedCarrier {
  readonly attempts: CarrierText[] = [];
  readonly accepted: CarrierText[] = [];
  readonly scripts = new Map<string, Script>();
  /** The numbers about which it cannot say whether a text went. */
  readonly unsure = new Set<string>();
  readonly released: string[] = [];

  textsTo(phone: string): CarrierText[] {
    return this.accepted.filter(({ to }) => to === phone);
  }

  textsFrom(phone: string | null): CarrierText[] {
    return this.accepted.filter(({ from }) => from === phone);
  }

  over(gateway: MessagingGateway): MessagingGateway {
    return {
      ...gateway,
      sendMessage: async (to, from, body, { reference, mediaUrls }) => {
        const id = `SM${randomUUID()}`;
        const text = { id, from, to, body, reference, mediaUrls, at: Date.now() };
        const script: Script = this.scripts.get(to) ?? ((_text, accept) => accept());
        this.attempts.push(text);
        await script(text, () => this.accepted.push(text));
        return { id: text.id };
      },
      releaseNumber: async (number) => {
        await gateway.releaseNumber(number);
        this.released.push(number);
      },
      findMessage: (to, _from, body, { ignoreIds }) => {
        const match = this.textsTo(to).find(
          (text) => text.body === body && !ignoreIds.includes(text.id),
        );
        const finding: Finding = match
          ? { outcome: 'went', id: match.id, status: 'sent' }
          : { outcome: 'did-not-go' };
        return Promise.resolve(this.unsure.has(to) ? { outcome: 'unknown' } : finding);
      },
    };
  }
}
