import { formatDay, formatTime, type SlotOffer } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useList, useTimeView } from '@/sync';
import { Column, Inline, Text } from '@/ui';

interface SlotHeadingProps {
  slot: Pick<SlotOffer, 'start' | 'end' | 'assigneeId'> & { service?: string };
  badge?: ReactNode;
}

export function SlotHeading({ slot, badge }: SlotHeadingProps): ReactNode {
  const view = useTimeView();
  const member = useList('listMembers', {}).items.find(({ id }) => id === slot.assigneeId);
  const hours = [slot.start, slot.end].map((time) => formatTime(time, view.timeZone)).join(' – ');
  return (
    <Column gap="xxs">
      <Inline wrap gap="sm" justify="space-between">
        <Text variant="title">{formatDay(slot.start, view)}</Text>
        {badge}
      </Inline>
      <Text color="muted">{[hours, slot.service, member?.name].filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}
