import type { callRoutes } from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import type { Handlers } from '../http/handler.ts';
import { whyOutOfReach } from '../texting/countries.ts';
import { startCall, type CallParts } from './bridged.ts';
import {
  guessPhoneCode,
  readMemberPhone,
  requestPhoneCode,
  setMemberPhone,
} from './member-phones.ts';

export function callHandlers(parts: CallParts): Handlers<typeof callRoutes> {
  return {
    startCall: (tx, actor, input) => startCall(parts, tx, actor, input),
    getMyPhone: async (tx, actor) => ({ phone: await readMemberPhone(tx, actor.id) }),
    requestPhoneCode(tx, actor, input) {
      const outOfReach = whyOutOfReach(input.phone, parts.allowedCountries);
      if (outOfReach) throw invalid(outOfReach, 'phone');
      return requestPhoneCode(tx, actor, input);
    },
    proveMyPhone: {
      async prepare({ member }, { code }) {
        const phone = await parts.transact(member, (tx) => guessPhoneCode(tx, member.id, code));
        if (!phone)
          throw invalid(
            'This code is wrong or has expired. Check it, or ask for a new one.',
            'code',
          );
        return (tx) => setMemberPhone(tx, member, phone);
      },
    },
    removeMyPhone: (tx, actor) => setMemberPhone(tx, actor, null),
  };
}
