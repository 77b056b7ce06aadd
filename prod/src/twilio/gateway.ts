import type { MessagingGateway } from '@sbm/server';
import { callbackUrl } from './addresses.ts';
import { addCallbackRoutes } from './callbacks.ts';
import { withTwilio, type Twilio, type TwilioSettings } from './client.ts';
import { fetchMedia } from './media.ts';
import { findMessage, forgetMessage, listReports, sendMessage } from './messages.ts';
import { attachNumber, claimNumber, releaseNumber, searchNumbers } from './numbers.ts';

const MEMBER_RING_SECONDS = 25;

export function twilioGateway(settings: TwilioSettings): MessagingGateway {
  const ask = <Result>(
    work: (twilio: Twilio) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> => withTwilio(settings, work, signal);

  return {
    searchNumbers: (areaCode) => ask((twilio) => searchNumbers(twilio, areaCode)),
    claimNumber: (number) => ask((twilio) => claimNumber(twilio, settings, number)),
    attachNumber: (number, serviceId) =>
      ask((twilio) => attachNumber(twilio, settings, number, serviceId)),
    releaseNumber: (number) => ask((twilio) => releaseNumber(twilio, settings, number)),

    sendMessage: (to, from, body, options) =>
      ask((twilio) => sendMessage(twilio, settings, { to, from, body }, options), options.signal),
    findMessage: (to, from, body, options) =>
      ask((twilio) => findMessage(twilio, { to, from, body }, options), options.signal),
    listReports: (number, since, signal) =>
      ask((twilio) => listReports(twilio, settings, number, since), signal),
    forgetMessage: (id) => ask((twilio) => forgetMessage(twilio, id)),
    fetchMedia: (url, signal) => fetchMedia(settings, url, signal),

    async bridgeCall(to, _customerPhone, from, { reference, signal }) {
      const url = callbackUrl(settings, 'picked-up', reference);
      const statusCallback = callbackUrl(settings, 'bridge-ended', reference);
      const call = { to, from, url, statusCallback, timeout: MEMBER_RING_SECONDS };
      await ask((twilio) => twilio.calls.create(call), signal);
    },

    addCallbackRoutes: (...routing) => addCallbackRoutes(settings, ...routing),
  };
}
