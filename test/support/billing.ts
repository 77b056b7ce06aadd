import {
  addTime,
  DAY,
  HOUR,
  type Contact,
  type Job,
  type Payment,
  type PaymentRequest,
  type ReviewInvite,
  type RouteInput,
} from '@sbm/contract';
import { newPhone, type Team } from './team.ts';

export const ALL_TIME = { from: '2000-01-01T00:00:00.000Z', to: '2099-01-01T00:00:00.000Z' };

/** The words of a page, as a person reads them. */
export async function wordsOf(answer: Response): Promise<string> {
  const body = (await answer.text()).replace(/<head>.*<\/head>/s, '');
  return body.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}

export async function readPage(url: string): Promise<string> {
  return wordsOf(await fetch(url));
}

export function submit(url: string, fields: Record<string, string> = {}): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

/** Presses a page's button, and answers with where that leads. */
export async function press(url: string, fields?: Record<string, string>): Promise<string> {
  const answer = await submit(url, fields);
  const next = answer.headers.get('location');
  if (!next) throw new Error(`The button answered ${answer.status}: ${await wordsOf(answer)}`);
  return new URL(next, url).href;
}

/** A contact, and what a team does about their money. A bill is $120.00 unless it says otherwise. */
export class Payer {
  constructor(
    readonly team: Team,
    readonly contact: Contact,
  ) {}

  private get whose(): { contactId: string } {
    return { contactId: this.contact.id };
  }

  async bookJob(priceCents: number | null = 12_000): Promise<string> {
    const start = addTime(new Date().toISOString(), -DAY);
    const job = {
      ...this.whose,
      service: 'Leak repair',
      priceCents,
      start,
      end: addTime(start, HOUR),
    };
    return (await this.team.owner.call('createJob', job)).id;
  }

  job(jobId: string): Promise<Job> {
    return this.team.owner.call('getJob', { jobId });
  }

  request(
    details: Partial<RouteInput<'requestPayment'>> = {},
    by = this.team.owner,
  ): Promise<PaymentRequest> {
    return by.call('requestPayment', {
      ...this.whose,
      amountCents: 12_000,
      description: 'Leak repair',
      ...details,
    });
  }

  /** Requests a payment, which they make on the provider's page. */
  async payOnline(details?: Partial<RouteInput<'requestPayment'>>): Promise<PaymentRequest> {
    const request = await this.request(details);
    await press(await press(request.linkUrl));
    return request;
  }

  payCash(
    details: Partial<RouteInput<'recordPayment'>> = {},
    headers?: Record<string, string>,
  ): Promise<Payment> {
    return this.team.owner.call(
      'recordPayment',
      { ...this.whose, amountCents: 12_000, method: 'cash', ...details },
      headers,
    );
  }

  async statusOf({ id: requestId }: PaymentRequest): Promise<PaymentRequest['status']> {
    return (await this.team.owner.call('getPaymentRequest', { requestId })).status;
  }

  async payments(): Promise<Payment[]> {
    return (await this.team.owner.call('listPayments', this.whose)).items;
  }

  async outstanding(): Promise<PaymentRequest[]> {
    return (await this.team.owner.call('listPaymentRequests', { ...this.whose, outstanding: true }))
      .items;
  }

  async invites(): Promise<ReviewInvite[]> {
    return (await this.team.owner.call('listReviewInvites', this.whose)).items;
  }

  /** The lines of their thread that are not texts, oldest first. */
  async notes(): Promise<string[]> {
    const thread = await this.team.thread(
      await this.team.owner.call('openConversation', this.whose),
    );
    return thread.flatMap(({ direction, body }) => (direction === 'system' ? body : []));
  }
}

export async function newPayer(team: Team, name = 'Maria Alvarez'): Promise<Payer> {
  return new Payer(team, await team.owner.call('createContact', { name, phone: newPhone() }));
}
