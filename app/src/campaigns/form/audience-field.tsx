import { formatCount, hasTag, tagKey, uniqueTags } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useQuery } from '@/sync';
import { Button, Chip, Field, Inline, PickerSheet, space } from '@/ui';
import type { Audience } from './use-campaign-draft';

const TAGS_IN_VIEW = 10;

interface AudienceFieldProps {
  value: Audience;
  onChange: (changes: Partial<Audience>) => void;
  error?: string;
}

export function AudienceField({ value, onChange, error }: AudienceFieldProps): ReactNode {
  const { tags, pastCustomers, everyone } = value;
  const totals = useQuery('countContacts', {}).data;
  const known = useQuery('listTags', {}).data?.items ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const inView = uniqueTags([...known.slice(0, TAGS_IN_VIEW).map(({ tag }) => tag), ...tags]);
  const others = known.filter(({ tag }) => !hasTag(inView, tag));

  function toggle(tag: string): void {
    const without = tags.filter((other) => tagKey(other) !== tagKey(tag));
    onChange({ everyone: false, tags: hasTag(tags, tag) ? without : [...tags, tag] });
  }

  return (
    <Field label="To" hint="Anyone in a group that you pick gets it, once." error={error}>
      <Inline wrap role="group" aria-label="To" style={{ columnGap: space.xs }}>
        <Chip
          label="Everyone"
          count={totals?.count}
          chosen={everyone}
          onPress={() => onChange({ everyone: !everyone, pastCustomers: false, tags: [] })}
        />
        <Chip
          label="Past customers"
          count={totals?.customers}
          chosen={pastCustomers}
          onPress={() => onChange({ everyone: false, pastCustomers: !pastCustomers })}
        />
        {inView.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            count={known.find((other) => tagKey(other.tag) === tagKey(tag))?.count}
            chosen={hasTag(tags, tag)}
            onPress={() => toggle(tag)}
          />
        ))}
        {others.length > 0 && (
          <Button compact variant="link" label="More tags" onPress={() => setShowsAll(true)} />
        )}
      </Inline>
      <PickerSheet
        title="More tags"
        open={showsAll}
        onClose={() => setShowsAll(false)}
        options={others.map(({ tag, count }) => ({
          value: tag,
          label: tag,
          detail: formatCount(count, 'contact'),
        }))}
        value={null}
        onChange={toggle}
      />
    </Field>
  );
}
