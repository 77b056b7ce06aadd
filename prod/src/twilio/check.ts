import { MINUTE } from '@sbm/contract';
import { withTwilio, type Twilio, type TwilioSettings } from './client.ts';
import { unlessCode } from './errors.ts';
import { findOwned, leadsHere } from './numbers.ts';

type Service = Awaited<ReturnType<Twilio['messaging']['v1']['services']['create']>>;

const WRONG_CREDENTIALS = [20003, 20008, 20404];
const TOLL_FREE = /^\+18(00|33|44|55|66|77|88)/;

async function servicesByNumber(twilio: Twilio): Promise<Map<string, Service>> {
  const services = new Map<string, Service>();
  for (const service of await twilio.messaging.v1.services.list()) {
    for (const { phoneNumber } of await service.phoneNumbers().list()) {
      services.set(phoneNumber, service);
    }
  }
  return services;
}

async function checkRegistration(number: string, service?: Service): Promise<string | false> {
  // A toll-free number is verified by itself, with no campaign.
  if (TOLL_FREE.test(number)) return false;
  if (!service) {
    return `${number} is in no Messaging Service, so US carriers block its texts. Register the business for A2P 10DLC, and attach its service.`;
  }
  const campaigns = await service.usAppToPerson().list();
  return (
    !campaigns.some(({ campaignStatus }) => campaignStatus === 'VERIFIED') &&
    `The Messaging Service of ${number} has no approved A2P 10DLC campaign yet, so US carriers block its texts.`
  );
}

async function checkNumber(
  twilio: Twilio,
  settings: TwilioSettings,
  number: string,
  service?: Service,
): Promise<(string | false)[]> {
  const owned = await findOwned(twilio, number);
  if (!owned) return [`A business uses ${number}, which the Twilio account does not have.`];
  const { sms, mms, voice } = owned.capabilities;
  return [
    !(sms && mms && voice) && `${number} cannot carry all of texts, pictures and calls.`,
    !leadsHere(settings, owned) &&
      `Texts or calls to ${number} do not lead to ${settings.publicUrl}. Attach the number again.`,
    service?.useInboundWebhookOnNumber === false &&
      `The Messaging Service of ${number} keeps its incoming texts from this server. Attach the number again, with ${service.sid}.`,
    await checkRegistration(number, service),
  ];
}

async function checkAccount(
  twilio: Twilio,
  settings: TwilioSettings,
  numbers: string[],
): Promise<string[]> {
  const account = await twilio.api.v2010
    .accounts(settings.accountSid)
    .fetch()
    .catch(unlessCode(...WRONG_CREDENTIALS));
  if (!account) return ['Twilio does not accept this account SID and auth token.'];

  const problems = [
    account.status !== 'active' && `The Twilio account is ${account.status}.`,
    account.type === 'Trial' &&
      'The Twilio account is a trial, which reaches only verified numbers. Upgrade it.',
    new URL(settings.publicUrl).hostname.includes('_') &&
      'Twilio does not call back a host with an underscore in its name.',
  ];
  const services = await servicesByNumber(twilio);
  for (const number of numbers) {
    problems.push(...(await checkNumber(twilio, settings, number, services.get(number))));
  }
  return problems.filter((problem) => problem !== false);
}

/** What is wrong with the account, and with the `numbers` that businesses use. It changes nothing. */
export function checkTwilio(settings: TwilioSettings, numbers: string[]): Promise<string[]> {
  return withTwilio(
    settings,
    (twilio) => checkAccount(twilio, settings, numbers),
    AbortSignal.timeout(10 * MINUTE),
  ).catch((error: Error) => [`Twilio could not be checked: ${error.message}`]);
}
