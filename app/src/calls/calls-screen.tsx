import { MAX_RINGING, missedCallText, textsMissedCalls, voicemailGreeting } from '@sbm/contract';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { Avatar, Notice, Row, Section } from '@/ui';
import { AutoReply, Wording } from './auto-reply';
import { OwnPhone } from './own-phone';
import { useRinging } from './use-ringing';

export function CallsScreen(): ReactNode {
  const ringing = useRinging();
  const atOnce =
    (ringing?.length ?? 0) > MAX_RINGING
      ? `Each call rings ${MAX_RINGING} of them, picked at random`
      : 'They ring together';
  return (
    <SettingsScreen title="Calls">
      {ringing?.length === 0 && (
        <Notice
          tone="warning"
          icon={PhoneOff}
          title="Nobody’s phone would ring"
          message="Every call goes to voicemail until someone has added their number and has Ring me on."
        />
      )}
      <OwnPhone />
      {!!ringing?.length && (
        <Section
          title="Whose phones ring"
          footer={`${atOnce}, within business hours. Whoever presses 1 gets the call.`}
        >
          {ringing.map(({ id, name }) => (
            <Row key={id} leading={<Avatar name={name} />} title={name} />
          ))}
        </Section>
      )}
      <AutoReply
        label="Text back after a missed call"
        setting={textsMissedCalls}
        template={missedCallText}
      />
      <Section
        title={voicemailGreeting.title}
        footer="Read aloud when nobody answers, and outside business hours."
      >
        <Wording template={voicemailGreeting} />
      </Section>
    </SettingsScreen>
  );
}
