import { Stack } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { hairline, makeStyles, useIsDesk } from '../theme';
import { useWayToList } from './page';
import { sceneLayout, stackOptions } from './scene';

/** The navigator of a folder's screens, which draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Stack screenOptions={stackOptions} screenLayout={sceneLayout}>
      {children}
    </Stack>
  );
}

/**
 * A folder's layout. At a desk `list` stands beside the folder's screens; on a phone the folder's
 * index screen shows it.
 */
export function Split({ list }: { list: ReactNode }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const listPane = useRef<View>(null);
  useWayToList(listPane);
  return (
    <View style={styles.split}>
      {isDesk && (
        <View ref={listPane} style={styles.list}>
          {list}
        </View>
      )}
      <View style={styles.detail}>
        <ScreenStack />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  list: {
    width: '30%',
    minWidth: 328,
    maxWidth: 400,
    borderRightWidth: hairline,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  detail: { flex: 1 },
}));
