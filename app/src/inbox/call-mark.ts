import type { CallOutcome, Message } from '@sbm/contract';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Voicemail from 'lucide-react-native/icons/voicemail';
import type { Glyph, Tone } from '@/ui';

interface CallMark {
  icon: Glyph;
  tone: Tone;
}

const marks: Partial<Record<CallOutcome, CallMark>> = {
  ringing: { icon: PhoneCall, tone: 'success' },
  missed: { icon: PhoneMissed, tone: 'accent' },
  voicemail: { icon: Voicemail, tone: 'accent' },
  not_placed: { icon: PhoneOff, tone: 'neutral' },
};

export function callMark(direction: Message['direction'], outcome: CallOutcome): CallMark {
  return (
    marks[outcome] ?? { icon: direction === 'in' ? PhoneIncoming : PhoneOutgoing, tone: 'neutral' }
  );
}
