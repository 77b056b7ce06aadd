import { SECOND } from '@sbm/contract';
import type Sdk from 'twilio';
import { sortError } from './errors.ts';

export interface TwilioSettings {
  accountSid: string;
  authToken: string;
  /** Where Twilio reaches this server, with no slash at its end. */
  publicUrl: string;
  /** Replaces Twilio's own addresses. */
  apiUrl?: string;
}

export type Twilio = Sdk.Twilio;

const PATIENCE = 20 * SECOND;

let loading: Promise<{ default: typeof Sdk }> | undefined;

/** The package takes a third of a second to load, which a start need not wait for. */
export async function loadSdk(): Promise<typeof Sdk> {
  loading ??= import('twilio');
  return (await loading).default;
}

/**
 * Lends a client whose requests end when `signal` fires. Its errors come out sorted, and without
 * the credentials and texts that the package's own errors carry.
 */
export async function withTwilio<Result>(
  { accountSid, authToken, apiUrl }: TwilioSettings,
  work: (twilio: Twilio) => Promise<Result>,
  signal = AbortSignal.timeout(PATIENCE),
): Promise<Result> {
  const sdk = await loadSdk();
  // A shared client queues requests for its sockets, and could send one after we gave up on it.
  const httpClient = new sdk.RequestClient({ keepAlive: false });
  httpClient.axios.defaults.signal = signal;
  const twilio = sdk(accountSid, authToken, { httpClient });
  if (apiUrl) twilio.api.baseUrl = twilio.messaging.baseUrl = apiUrl;
  try {
    return await work(twilio);
  } catch (error) {
    throw sortError(error);
  }
}
