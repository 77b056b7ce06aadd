import { apiUrl, secrets } from '@/device';
import { createSender, type Send } from './api';
import { readSession } from './saved-session';

/** For work that runs with no screen, and so with no store. Nothing, once the member has signed out. */
export async function senderFor(memberId: string): Promise<Send | undefined> {
  const session = await readSession({ secrets });
  if (session?.memberId !== memberId) return undefined;
  return createSender(
    { apiUrl: apiUrl(), fetch: (input, init) => fetch(input, init) },
    session.token,
  );
}
