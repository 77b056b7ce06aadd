import { expect, type Locator, type Page } from '@playwright/test';
import type { Job, JobStatus } from '@sbm/contract';
import type { DateTime } from 'luxon';
import { newPhone, type Team } from '../../support/anywhere.ts';
import { button } from './controls.ts';
import { textsOnPhone } from './texting.ts';

export const REVIEW_URL = 'https://reviews.example.com/hill-country';

/** A job of $120.00 for a new contact. */
export async function pricedJob({ owner }: Team, at: DateTime, status: JobStatus): Promise<Job> {
  const contact = await owner.call('createContact', { name: 'Priya Nair', phone: newPhone() });
  const { id } = await owner.call('createJob', {
    contactId: contact.id,
    service: 'Drain cleaning',
    priceCents: 12_000,
    start: at.minus({ hours: 1 }).toJSDate().toISOString(),
    end: at.toJSDate().toISOString(),
  });
  return owner.call('updateJob', { jobId: id, status });
}

export async function requestAll({ owner }: Team, job: Job): Promise<string> {
  const { id: jobId, contactId, service: description } = job;
  const bill = { jobId, contactId, description, amountCents: 12_000 };
  return (await owner.call('requestPayment', bill)).linkUrl;
}

export async function textedLink(team: Team, phone: string): Promise<string> {
  const find = async (): Promise<string> =>
    /Pay here: (\S+)/.exec((await textsOnPhone(team, phone)).join('\n'))?.[1] ?? '';
  await expect.poll(find).not.toBe('');
  return find();
}

/** From our page, through the provider's, to the receipt. */
export async function pay(customer: Page): Promise<void> {
  await button(customer, /^Pay \$/).click();
  await button(customer, 'Pay').click();
  await expect(customer.getByRole('heading', { name: 'Paid. Thank you!' })).toBeVisible();
}

export function paymentsSection(page: Page): Locator {
  return page.getByRole('group', { name: 'Payments', exact: true });
}
