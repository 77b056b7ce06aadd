import type { ReactNode } from 'react';
import { useBusiness, useMe } from '@/sync';
import { roles } from '@/team';
import { Avatar, Column, Inline, Text } from '@/ui';

export function AccountSummary(): ReactNode {
  const me = useMe();
  const business = useBusiness();
  return (
    <Inline gap="md">
      <Avatar name={me.name} size="large" />
      <Column grow gap="xxs">
        <Text variant="heading" numberOfLines={2}>
          {me.name}
        </Text>
        <Text
          variant="small"
          color="muted"
          numberOfLines={2}
        >{`${roles[me.role].label} · ${business.name}`}</Text>
      </Column>
    </Inline>
  );
}
