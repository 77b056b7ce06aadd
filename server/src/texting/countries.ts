import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { CarrierRefusal, type MessagingGateway } from './gateway.ts';

export { isSupportedCountry as isCountry } from 'libphonenumber-js/max';

export const DEFAULT_COUNTRIES = ['US', 'CA'];

/** Kinds of number whose owner can be paid for each call or text. */
const PREMIUM = ['PREMIUM_RATE', 'SHARED_COST', 'PERSONAL_NUMBER'];

/** The islands that share +1 are known by area code, so an unknown one is a new code on the mainland. */
export function countryOf(phone: string): string | undefined {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed?.country ?? (parsed?.countryCallingCode === '1' ? 'US' : undefined);
}

export function whyOutOfReach(phone: string, countries = DEFAULT_COUNTRIES): string | null {
  const kind = parsePhoneNumberFromString(phone)?.getType() ?? '';
  if (PREMIUM.includes(kind) || phone.startsWith('+1900')) {
    return 'Premium numbers cannot be texted or called.';
  }
  const country = countryOf(phone);
  if (!country) return 'This number cannot be texted or called.';
  if (countries.includes(country)) return null;
  const name = new Intl.DisplayNames('en', { type: 'region' }).of(country);
  return `This service does not text or call numbers in this country (${name}).`;
}

/** The gateway, refusing whatever would cost money outside these countries. */
export function withinCountries(gateway: MessagingGateway, countries?: string[]): MessagingGateway {
  function allow(phone: string): void {
    const reason = whyOutOfReach(phone, countries);
    if (reason) throw new CarrierRefusal(reason, 'permanent');
  }

  return {
    ...gateway,
    async sendMessage(to, ...text) {
      allow(to);
      return gateway.sendMessage(to, ...text);
    },
    async bridgeCall(memberPhone, customerPhone, ...call) {
      [customerPhone, memberPhone].forEach(allow);
      return gateway.bridgeCall(memberPhone, customerPhone, ...call);
    },
    // A member may have proven their phone while its country was still allowed.
    addCallbackRoutes: (http, receive, receiveCall) =>
      gateway.addCallbackRoutes(http, receive, async (report) => {
        const steps = await receiveCall(report);
        const dial = steps.find((step) => step.step === 'dial');
        if (!dial) return steps;
        dial.phones = dial.phones.filter(({ phone }) => !whyOutOfReach(phone, countries));
        const unanswered = { reference: dial.reference, wasAnswered: false, seconds: 0 };
        return dial.phones.length > 0 ? steps : receiveCall({ event: 'dial-ended', ...unanswered });
      }),
  };
}
