import {
  conversationPath,
  formatDayAndTime,
  formatMoney,
  formatPhone,
  shorten,
  type Job,
} from '@sbm/contract';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import BellOff from 'lucide-react-native/icons/bell-off';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Repeat from 'lucide-react-native/icons/repeat';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { CallRow } from '@/calls/call-buttons';
import { openMaps } from '@/device';
import { useEntity, useList, useTimeView } from '@/sync';
import { Badge, Column, Icon, Inline, Row, Section, Text, useAttempt } from '@/ui';
import { formatPeriod } from '../days';
import { JobBadges, statusMarks } from '../marks';
import { customerOf, UNASSIGNED } from '../names';
import { describeRepeat } from '../repeat-words';

/** What, when, who and where: all that is needed on the way. */
export function JobFacts({ job }: { job: Job }): ReactNode {
  const { conversationId, address, notes } = job;
  const timeView = useTimeView();
  const attempt = useAttempt();
  const conversation = useEntity('getConversation', { conversationId }).entity;
  const unread = conversation?.unreadCount ?? 0;
  return (
    <>
      <Column gap="sm">
        <Text variant="title">{job.service}</Text>
        <Text variant="strong">{formatPeriod(job, timeView)}</Text>
        <Inline wrap gap="xs">
          {job.status === 'scheduled' && <Badge {...statusMarks.scheduled} />}
          <JobBadges job={job} />
        </Inline>
      </Column>
      <Section>
        <Row
          chevron
          icon={User}
          title={customerOf(job)}
          subtitle={job.contactName && formatPhone(job.contactPhone)}
          onPress={() => router.navigate(`/contacts/${job.contactId}`)}
        />
        {!!address && (
          <Row
            icon={MapPin}
            title={address}
            subtitle="Get directions"
            trailing={<Icon icon={Navigation} color="accent" />}
            onPress={() => attempt(openMaps(address))}
          />
        )}
        <CallRow customer={job} />
        <Row
          chevron
          icon={MessageSquare}
          title="Conversation"
          subtitle={shorten(conversation?.lastMessage?.preview ?? '', 60)}
          trailing={unread > 0 && <Badge tone="accent" label={`${unread} new`} />}
          onPress={() => router.navigate(conversationPath(conversationId))}
        />
      </Section>
      {!!notes && (
        <Section title="Notes">
          <Column padding="lg">
            <Text selectable>{notes}</Text>
          </Column>
        </Section>
      )}
    </>
  );
}

export function JobDetails({ job }: { job: Job }): ReactNode {
  const { seriesId, priceCents, startedAt, completedAt } = job;
  const timeView = useTimeView();
  const series = useEntity('getSeries', seriesId ? { seriesId } : null).entity;
  const assignee = useList('listMembers', {}).items.find(({ id }) => id === job.assigneeId);
  return (
    <Section title="Details">
      <Row
        icon={HardHat}
        title={job.assigneeId ? `Assigned to ${assignee?.name ?? 'a colleague'}` : UNASSIGNED}
      />
      {priceCents !== null && (
        <Row icon={Banknote} title={`Priced at ${formatMoney(priceCents)}`} />
      )}
      {series && <Row icon={Repeat} title={describeRepeat(series.rule, series.anchorDate)} />}
      {!job.remind && <Row icon={BellOff} title="No reminder is texted" />}
      {!!startedAt && (
        <Row
          icon={statusMarks.in_progress.icon}
          title={`Started: ${formatDayAndTime(startedAt, timeView)}`}
        />
      )}
      {!!completedAt && (
        <Row
          icon={statusMarks.completed.icon}
          title={`Finished: ${formatDayAndTime(completedAt, timeView)}`}
        />
      )}
    </Section>
  );
}
