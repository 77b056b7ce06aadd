import { hasTag } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useQuery } from '@/sync';
import { Chip, Inline, space } from '@/ui';

const MOST_OFFERED = 12;

interface TagChipsProps {
  chosen: string[];
  onPress: (tag: string) => void;
}

/** The business's most used tags, to tap instead of typing. */
export function TagChips({ chosen, onPress }: TagChipsProps): ReactNode {
  const tags = useQuery('listTags', {}).data?.items.slice(0, MOST_OFFERED);
  if (!tags?.length) return null;
  return (
    <Inline wrap role="group" aria-label="Tags in use" style={{ columnGap: space.xs }}>
      {tags.map(({ tag }) => (
        <Chip key={tag} label={tag} chosen={hasTag(chosen, tag)} onPress={() => onPress(tag)} />
      ))}
    </Inline>
  );
}
