import { isAhead, jobStatus, type Job } from '@sbm/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Divider, Row, Sheet } from '@/ui';
import type { JobChanges } from '../changes';
import { answerMarks, statusMarks } from '../marks';
import type { Decision } from './decision-sheet';

interface JobMenuProps {
  job: Job;
  onChange: (changes: JobChanges) => void;
  onDecide: (decision: Decision) => void;
  onClose: () => void;
}

/** All that the large button does not offer. */
export function JobMenu({ job, onChange, onDecide, onClose }: JobMenuProps): ReactNode {
  const isOn = job.status !== 'cancelled';
  const isConfirmed = job.answer === 'confirmed';
  const otherStatuses = jobStatus.options.filter(
    (status) =>
      isOn &&
      status !== job.status &&
      status !== 'cancelled' &&
      (status !== 'en_route' || job.address),
  );
  return (
    <Sheet title="More actions" content="rows" onClose={onClose}>
      {isAhead(job) && (
        <Row
          icon={answerMarks.confirmed.icon}
          title={isConfirmed ? 'Mark not confirmed' : 'Mark confirmed'}
          onPress={() => onChange({ answer: isConfirmed ? null : 'confirmed' })}
        />
      )}
      {otherStatuses.map((status) => (
        <Row
          key={status}
          icon={statusMarks[status].icon}
          title={`Mark ${statusMarks[status].label.toLowerCase()}`}
          onPress={() => onChange({ status })}
        />
      ))}
      {isOn && <Divider />}
      {isOn && job.status !== 'completed' && (
        <Row
          danger
          icon={statusMarks.cancelled.icon}
          title="Cancel job"
          onPress={() => onDecide('Cancel')}
        />
      )}
      <Row danger icon={Trash} title="Delete job" onPress={() => onDecide('Delete')} />
    </Sheet>
  );
}
