import { contactPath, conversationPath, jobPath, type BilledTo } from '@sbm/contract';
import { router, usePathname } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Row, Section } from '@/ui';
import { usePayerName } from './use-money';

interface BilledLinksProps {
  billed: BilledTo;
  onLeave?: () => void;
}

/** Leads to whom and what the money is for, except to the screen that is open. */
export function BilledLinks({ billed, onLeave }: BilledLinksProps): ReactNode {
  const { contactId, jobId, conversationId } = billed;
  const name = usePayerName(billed);
  const here = usePathname();
  const links = [
    { title: name, icon: User, path: contactId && contactPath(contactId) },
    { title: 'Job', icon: CalendarDays, path: jobId && jobPath(jobId) },
    {
      title: 'Conversation',
      icon: MessageSquare,
      path: conversationId && conversationPath(conversationId),
    },
  ];

  function open(path: string): void {
    onLeave?.();
    router.navigate(path);
  }

  return (
    <Section>
      {!contactId && <Row icon={User} title={name} />}
      {links.map(
        ({ path, ...row }) =>
          path && path !== here && <Row key={path} chevron {...row} onPress={() => open(path)} />,
      )}
    </Section>
  );
}
