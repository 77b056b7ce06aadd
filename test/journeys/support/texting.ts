import type { Locator, Page } from '@playwright/test';
import type { Team } from '../../support/anywhere.ts';

export function inboxRows(page: Page): Locator {
  return page.getByRole('group', { name: 'Conversations' }).getByRole('button');
}

export function thread(page: Page): Locator {
  return page.getByRole('group', { name: 'Messages' });
}

export function composer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function reply(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** What reached a customer's phone from the business, oldest first, repeats included. */
export async function textsOnPhone({ owner, business }: Team, phone: string): Promise<string[]> {
  const from = encodeURIComponent(business.phoneNumber ?? '');
  const { items } = await owner.dev<{ items: { to: string; body: string }[] }>(
    `/texts?from=${from}`,
  );
  return items.filter(({ to }) => to === phone).map(({ body }) => body);
}
