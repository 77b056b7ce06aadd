import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../button';
import { Inline } from '../layout';
import { AboveKeyboard } from '../screen/keyboard';
import { useFocusReturn } from '../screen/page';
import { Text } from '../text';
import { floatingShadow, makeStyles, radius, sizes, space, useIsDesk } from '../theme';
import { Layer } from './layer';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /**
   * `form` scrolls, with margins and gaps. `rows` scrolls from edge to edge. `list` is tall, and
   * leaves scrolling to a `List` inside it.
   */
  content?: 'form' | 'rows' | 'list';
  /** Buttons that stay in view, the main one last. */
  footer?: ReactNode;
  /** Stays in view above the footer: why its button failed, or why it would. */
  notice?: ReactNode;
  /** Room for two columns at a desk. */
  wide?: boolean;
  children: ReactNode;
}

export function SheetFrame({
  title,
  onClose,
  content = 'form',
  footer,
  notice,
  wide,
  children,
  above,
  stacked,
}: SheetFrameProps & { above?: ReactNode; stacked?: boolean }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { bottom, left, right } = useSafeAreaInsets();
  useFocusReturn();
  return (
    <Layer label={title} stacked={stacked} onClose={onClose}>
      <AboveKeyboard style={[styles.scrim, isDesk && styles.centered]}>
        {/* Not a Pressable, which would take the focus in browsers. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDesk
              ? styles.dialog
              : { paddingBottom: bottom, marginLeft: left, marginRight: right },
            isDesk && wide && styles.wide,
            content === 'list' && styles.tall,
          ]}
        >
          <Inline style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Dismiss" icon={X} onPress={onClose} />
          </Inline>
          {content === 'list' ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[content]}>
              {children}
            </ScrollView>
          )}
          {notice && <View style={styles.notice}>{notice}</View>}
          {footer && <View style={[styles.footer, isDesk && styles.deskFooter]}>{footer}</View>}
        </View>
      </AboveKeyboard>
      {above}
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { justifyContent: 'flex-end', paddingTop: 72, backgroundColor: colors.scrim },
  centered: { alignItems: 'center', justifyContent: 'center', paddingTop: 0 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.bubble,
    borderTopRightRadius: radius.bubble,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  dialog: { width: 460, marginVertical: space.xl, borderRadius: radius.bubble },
  wide: { width: 820 },
  notice: { gap: space.xs, paddingHorizontal: space.lg },
  tall: { height: 600 },
  header: { minHeight: sizes.header, paddingLeft: space.lg, paddingRight: space.sm },
  title: { flex: 1, paddingVertical: space.md },
  form: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  rows: { paddingBottom: space.sm },
  footer: {
    flexDirection: 'column-reverse',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
  deskFooter: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
