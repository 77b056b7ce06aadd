import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useList } from '@/sync';
import { space, useIsDark, type Option } from '@/ui';
import { paintAt, type Paint } from './member-colors';
import { UNASSIGNED } from './names';

/** A member, or with an id of null the place of unassigned jobs. */
export interface Assignee extends Paint {
  id: string | null;
  name: string;
}

export interface Crew {
  members: Assignee[];
  nobody: Assignee;
  find: (id: string | null) => Assignee;
  /** For a picker, where `NOBODY` stands for null. */
  options: Option[];
}

export const NOBODY = 'nobody';

export function toAssigneeId(chosen: string): string | null {
  return chosen === NOBODY ? null : chosen;
}

export function Swatch({ edge }: Pick<Paint, 'edge'>): ReactNode {
  const size = { width: space.md, height: space.md, borderRadius: space.xxs };
  return <View style={{ ...size, backgroundColor: edge }} />;
}

/** Whom jobs can be assigned to, each with their colour. */
export function useCrew(): Crew {
  const team = useList('listMembers', {}).items;
  const isDark = useIsDark();
  return useMemo(() => {
    const nobody = { id: null, name: UNASSIGNED, ...paintAt(null, isDark) };
    const members = team.map(({ id, name }, place) => ({ id, name, ...paintAt(place, isDark) }));
    return {
      members,
      nobody,
      find: (id) => members.find((member) => member.id === id) ?? nobody,
      options: [nobody, ...members].map(({ id, name, edge }) => ({
        value: id ?? NOBODY,
        label: name,
        leading: <Swatch edge={edge} />,
      })),
    };
  }, [team, isDark]);
}
