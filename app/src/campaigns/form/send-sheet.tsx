import {
  formatDayAndTime,
  formatSendingTime,
  formatTime,
  type CampaignPreview,
} from '@sbm/contract';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTimeView } from '@/sync';
import { TextPreview } from '@/templates';
import { Button, Column, Notice, Sheet, sizes, space, Text, useAction } from '@/ui';
import { formatPeople } from '../people';
import { formatSegments } from './recipient-preview';

interface SendSheetProps {
  preview: CampaignPreview;
  sendAt: string | null | undefined;
  onSend: (outsideHours: boolean) => Promise<void>;
  onClose: () => void;
}

/** The last look before texts are spent. Outside texting hours it offers the next opening first. */
export function SendSheet({ preview, sendAt, onSend, onClose }: SendSheetProps): ReactNode {
  const { count, recipients, opensAt, pausesAt } = preview;
  const view = useTimeView();
  const { run, running, failure } = useAction<'inHours' | 'anyway'>();
  const startsAt = opensAt ?? sendAt;
  const wanted = sendAt ? `at ${formatTime(sendAt, view.timeZone)}` : 'now';
  return (
    <Sheet
      title={`Send to ${formatPeople(count)}?`}
      onClose={onClose}
      footer={
        <Column gap="sm" style={{ width: '100%' }}>
          {!!failure && <Notice tone="danger" message={failure} />}
          <Button
            label={startsAt ? `Send ${formatDayAndTime(startsAt, view)}` : 'Send now'}
            busy={running === 'inHours'}
            onPress={() => run('inHours', () => onSend(false))}
          />
          {!!opensAt && (
            <Button
              variant="secondary"
              label={`Send ${wanted} anyway`}
              busy={running === 'anyway'}
              onPress={() => run('anyway', () => onSend(true))}
            />
          )}
          {/* Words stand where Send was, with room for a browser's aim, so that a double tap answers nothing. */}
          <Text
            variant="small"
            color="muted"
            align="center"
            style={{ minHeight: sizes.touch, marginTop: space.lg }}
          >
            {`${formatSegments(preview)} in all. Sending takes ${formatSendingTime(count)}, and you can stop it on the way.`}
          </Text>
        </Column>
      }
    >
      <TextPreview body={recipients[0]?.body ?? ''} />
      {!!opensAt && (
        <Notice
          tone="warning"
          icon={Moon}
          message={`${sendAt ? 'That time is' : 'It’s'} outside your texting hours.`}
        />
      )}
      {!!pausesAt && (
        <Notice
          icon={Moon}
          message={`Texting hours end at ${formatTime(pausesAt, view.timeZone)}. What has not gone by then waits until they open again.`}
        />
      )}
    </Sheet>
  );
}
