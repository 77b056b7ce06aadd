import { describeProgress, liveDocPath, shorten, type Block, type Job } from '@sbm/contract';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Badge, Row, Section } from '@/ui';
import { useLiveDoc } from './use-live-doc';

function summarize(blocks: Block[]): string {
  const written = blocks.filter(({ text }) => text.trim());
  const next = written.find(({ kind, checked }) => kind === 'item' && !checked);
  const progress = describeProgress(blocks);
  if (next) return `${progress} · Next: ${shorten(next.text, 60)}`;
  return progress ?? shorten(written[0]?.text ?? 'Checklist, notes and photos', 80);
}

/** Leads from a job to its doc. */
export function JobDoc({ job }: { job: Job }): ReactNode {
  const { entity: doc } = useLiveDoc(job);
  return (
    <Section>
      <Row
        chevron
        icon={ListChecks}
        title="Live doc"
        subtitle={summarize(doc?.content.blocks ?? [])}
        trailing={!!doc?.linkUrl && <Badge label="Shared" icon={Eye} />}
        onPress={() => router.push(liveDocPath(job.id))}
      />
    </Section>
  );
}
