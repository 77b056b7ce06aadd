import { router, useNavigation, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, type ReactNode } from 'react';
import { IconButton } from '../button';
import { Column, Inline } from '../layout';
import { Text } from '../text';
import { hairline, makeStyles, sizes, space } from '../theme';

/** Leaves the screen. Where a link opened it and nothing lies under it, it goes to `fallback`. */
export function useGoBack(fallback: Href): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const state = navigation.getState();
    // A screen that stands directly among the tabs returns to whichever one opened it.
    const hasEarlier = state?.type === 'tab' ? navigation.canGoBack() : state?.index;
    if (hasEarlier) navigation.goBack();
    else router.replace(fallback);
  }, [navigation, fallback]);
}

function BackButton({ fallback }: { fallback: Href }): ReactNode {
  return <IconButton label="Back" icon={ArrowLeft} onPress={useGoBack(fallback)} />;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Back. It leads to this address when there is no screen to go back to. */
  back?: Href;
  /** Buttons on the right. */
  actions?: ReactNode;
  /** No line under it, where a search or filters follow. */
  seamless?: boolean;
}

export function Header({ title, subtitle, back, actions, seamless }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Inline gap="xs" style={[styles.header, !!back && styles.withBack, !seamless && styles.line]}>
      {!!back && <BackButton fallback={back} />}
      <Column grow>
        <Text role="heading" variant={back || subtitle ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    minHeight: sizes.header,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.background,
  },
  withBack: { paddingLeft: space.xs },
  line: { borderBottomWidth: hairline, borderColor: colors.line },
}));
