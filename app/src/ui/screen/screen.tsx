import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { hairline, makeStyles, sizes, space, useIsDesk } from '../theme';
import { useOpenEdges } from './edges';
import { Header, type HeaderProps } from './header';
import { KeyboardScrollView } from './keyboard';
import { usePageTitle } from './page';

interface ScreenProps extends HeaderProps {
  /** For a screen that draws its own top. The title still names the browser's tab. */
  headless?: boolean;
  /** The grey ground of threads and of `Section`s. */
  sunken?: boolean;
  children: ReactNode;
}

/** A header, and a body that fills the rest. */
export function Screen({ headless, sunken, children, ...header }: ScreenProps): ReactNode {
  const styles = useStyles();
  const edges = useOpenEdges();
  usePageTitle(header.title);
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      {!headless && <Header {...header} />}
      <View style={[styles.screen, sunken && styles.sunken]}>{children}</View>
    </SafeAreaView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  footer?: ReactNode;
  /** A second column at a desk. On a phone it follows the children. */
  aside?: ReactNode;
}

/** A screen of fields or sections. It spaces its children, and `footer` stays under the thumb. */
export function ScrollScreen({ children, footer, aside, ...screen }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const hasColumns = useIsDesk() && !!aside;
  const column = [styles.column, hasColumns && styles.half];
  return (
    <Screen {...screen}>
      <KeyboardScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.readable, styles.content, hasColumns && styles.columns]}>
          <View style={column}>{children}</View>
          {aside && <View style={column}>{aside}</View>}
        </View>
      </KeyboardScrollView>
      {footer && (
        <View style={styles.footer}>
          <View style={styles.readable}>{footer}</View>
        </View>
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sunken: { backgroundColor: colors.sunken },
  readable: {
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  content: { gap: space.xl, paddingVertical: space.xl },
  columns: { maxWidth: 2 * sizes.readable, flexDirection: 'row', paddingHorizontal: space.xl },
  column: { gap: space.xl },
  half: { flex: 1 },
  footer: {
    paddingVertical: space.md,
    borderTopWidth: hairline,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
}));
