import { MAX_FILE_BYTES } from '@sbm/contract';
import type { TwilioSettings } from './client.ts';

export function accountUrl({ apiUrl, accountSid }: TwilioSettings): string {
  return new URL(`/2010-04-01/Accounts/${accountSid}/`, apiUrl ?? 'https://api.twilio.com').href;
}

/** Twilio redirects to its file store, and `fetch` takes no credentials to another origin. */
export async function fetchMedia(
  settings: TwilioSettings,
  given: string,
  signal: AbortSignal,
): Promise<Buffer> {
  const url = new URL(given);
  if (!url.href.startsWith(accountUrl(settings))) {
    throw new Error('This file is not in the Twilio account');
  }
  const authorization = `Basic ${btoa(`${settings.accountSid}:${settings.authToken}`)}`;
  const { ok, status, body } = await fetch(url, { headers: { authorization }, signal });
  if (!ok || !body) {
    await body?.cancel();
    throw new Error(`Twilio answered with status ${status}`);
  }

  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_FILE_BYTES) throw new Error('The file is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
