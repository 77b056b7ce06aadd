import { CarrierRefusal } from '@sbm/server';
import { callbackUrl } from './addresses.ts';
import type { Twilio, TwilioSettings } from './client.ts';
import { unlessCode, unlessMissing } from './errors.ts';

export type OwnedNumber = Awaited<ReturnType<Twilio['incomingPhoneNumbers']['create']>>;

const OFFERED = 20;
const BAD_AREA_CODE = 21451;
const NOT_FOR_SALE = [21421, 21422];
const ALREADY_IN_SERVICE = 21710;
const IN_ANOTHER_SERVICE = 21712;

function webhooks(settings: TwilioSettings): Record<string, string> {
  return {
    smsUrl: callbackUrl(settings, 'text'),
    smsMethod: 'POST',
    voiceUrl: callbackUrl(settings, 'incoming'),
    voiceMethod: 'POST',
    statusCallback: callbackUrl(settings, 'hung-up'),
    statusCallbackMethod: 'POST',
  } satisfies Partial<OwnedNumber>;
}

/** An application or a trunk on a number takes the place of its webhooks. */
export function leadsHere(settings: TwilioSettings, owned: OwnedNumber): boolean {
  return (
    !(owned.smsApplicationSid || owned.voiceApplicationSid || owned.trunkSid) &&
    Object.entries(webhooks(settings)).every(
      ([name, value]) => owned[name as keyof OwnedNumber] === value,
    )
  );
}

export async function findOwned(twilio: Twilio, number: string): Promise<OwnedNumber | undefined> {
  // The filter also matches a part of a number.
  const matches = await twilio.incomingPhoneNumbers.list({ phoneNumber: number });
  return matches.find(({ phoneNumber }) => phoneNumber === number);
}

export async function searchNumbers(twilio: Twilio, areaCode: string): Promise<string[]> {
  const wanted = { smsEnabled: true, mmsEnabled: true, voiceEnabled: true, limit: OFFERED };
  for (const country of ['US', 'CA']) {
    const found = await twilio
      .availablePhoneNumbers(country)
      .local.list({ ...wanted, areaCode: Number(areaCode) })
      .catch(unlessCode(BAD_AREA_CODE));
    if (found?.length) return found.map(({ phoneNumber }) => phoneNumber);
  }
  return [];
}

/** Buys by the exact number, so asking again after a lost answer cannot buy a second one. */
export async function claimNumber(
  twilio: Twilio,
  settings: TwilioSettings,
  phoneNumber: string,
): Promise<'claimed' | 'taken'> {
  const owned =
    (await findOwned(twilio, phoneNumber)) ??
    (await twilio.incomingPhoneNumbers
      .create({ phoneNumber, ...webhooks(settings) })
      .catch(unlessCode(...NOT_FOR_SALE))) ??
    // The buyer who was quicker may be an earlier request of our own.
    (await findOwned(twilio, phoneNumber));
  // The account's other numbers, such as one just ported in, are the operator's to give out.
  return owned && leadsHere(settings, owned) ? 'claimed' : 'taken';
}

async function joinService(twilio: Twilio, owned: OwnedNumber, serviceId: string): Promise<void> {
  const service = /^MG[0-9a-f]{32}$/i.test(serviceId) && twilio.messaging.v1.services(serviceId);
  if (!service || !(await service.fetch().catch(unlessMissing))) {
    const reason = `The Twilio account has no Messaging Service ${serviceId}.`;
    throw new CarrierRefusal(reason, 'permanent');
  }
  await service.phoneNumbers
    .create({ phoneNumberSid: owned.sid })
    .catch(unlessCode(ALREADY_IN_SERVICE))
    .catch((error: unknown) => {
      unlessCode(IN_ANOTHER_SERVICE)(error);
      const reason = `${owned.phoneNumber} is in another Messaging Service. Remove it there first.`;
      throw new CarrierRefusal(reason, 'permanent');
    });
  await service.update({ useInboundWebhookOnNumber: true });
}

export async function attachNumber(
  twilio: Twilio,
  settings: TwilioSettings,
  number: string,
  serviceId?: string,
): Promise<void> {
  const owned = await findOwned(twilio, number);
  if (!owned) throw new CarrierRefusal(`The account does not have ${number}.`, 'permanent');
  if (!owned.capabilities.sms) throw new CarrierRefusal(`${number} cannot text.`, 'permanent');
  if (serviceId) await joinService(twilio, owned, serviceId);
  // Setting the voice application also takes the number off a trunk.
  await owned.update({ ...webhooks(settings), smsApplicationSid: '', voiceApplicationSid: '' });
}

/** A number that the operator has led elsewhere is no longer ours to give up. */
export async function releaseNumber(
  twilio: Twilio,
  settings: TwilioSettings,
  number: string,
): Promise<void> {
  const owned = await findOwned(twilio, number);
  if (owned && leadsHere(settings, owned)) await owned.remove().catch(unlessMissing);
}
