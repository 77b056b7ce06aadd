import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Icon, Inline, space, Text, Touchable } from '@/ui';

interface PersonRowProps {
  name: string;
  detail: string;
  badge?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ name, detail, badge, onPress }: PersonRowProps): ReactNode {
  const content = (
    <Inline gap="md" style={styles.row}>
      <Avatar name={name} />
      <Column grow gap="xxs">
        <Inline gap="sm">
          <Text numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {badge}
        </Inline>
        <Text variant="small" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      {onPress && <Icon icon={ChevronRight} color="outline" />}
    </Inline>
  );
  return onPress ? (
    <Touchable aria-haspopup="dialog" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { flexShrink: 1 },
});
