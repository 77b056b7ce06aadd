import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Divider } from './layout';
import { Text } from './text';
import { hairline, makeStyles, radius, space } from './theme';
import { Touchable } from './touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** Stands in place of the icon, as an avatar does. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  danger?: boolean;
  selected?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  chevron,
  danger,
  selected,
}: RowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, selected && styles.selected];
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={danger ? 'danger' : 'muted'} />)}
      <Column grow gap="xxs">
        <Text color={danger ? 'danger' : 'text'}>{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {chevron && <Icon icon={ChevronRight} color="outline" />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-current={selected} onPress={() => void onPress()} style={style}>
      {content}
    </Touchable>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows that belong together, divided by hairlines. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {!!title && (
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
      )}
      <View style={styles.rows}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {!!footer && (
        <Text variant="small" color="muted">
          {footer}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.selected },
  rows: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: hairline,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
}));
