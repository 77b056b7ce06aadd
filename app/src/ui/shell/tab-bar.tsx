import { useSegments } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Logo } from '../logo';
import { Text } from '../text';
import {
  hairline,
  makeStyles,
  radius,
  sizes,
  space,
  useColors,
  useIsDesk,
  type ColorName,
} from '../theme';
import { Touchable } from '../touchable';
import { useHandler } from '../use-handler';

export interface Tab {
  /** Its folder among the routes, or the first screen of a folder that has no layout. */
  name: string;
  label: string;
  icon: Glyph;
  unread?: number;
  deskOnly?: boolean;
}

const inks = {
  bar: { chosen: 'accent', other: 'muted', count: 'onAccent' },
  rail: { chosen: 'brand', other: 'onRail', count: 'rail' },
} satisfies Record<string, Record<string, ColorName>>;

const MOST_SHOWN = 99;

function folderOf(routeName = ''): string | undefined {
  return routeName.split('/')[0];
}

/** On a phone the tabs show only on a tab's first screen. */
export function useHasBottomTabs(tabs: Tab[]): boolean {
  const screen = useSegments().at(-1);
  return !useIsDesk() && tabs.some((tab) => tab.name === screen);
}

const TabButton = memo(function TabButton({
  tab: { name, label, icon, unread },
  chosen,
  onOpen,
}: {
  tab: Tab;
  chosen: boolean;
  onOpen: (name: string) => void;
}): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const colors = useColors();
  const look = inks[isDesk ? 'rail' : 'bar'];
  const ink = chosen ? look.chosen : look.other;
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={unread ? `${label}, ${unread} unread` : label}
      onPress={() => onOpen(name)}
      style={[styles.tab, isDesk ? styles.railTab : styles.barTab, isDesk && chosen && styles.lit]}
    >
      <View>
        <Icon icon={icon} color={ink} size={24} />
        {!!unread && (
          <View style={styles.countPlace}>
            <View style={[styles.count, { backgroundColor: colors[look.chosen] }]}>
              <Text
                variant="caption"
                color={look.count}
                allowFontScaling={false}
                style={styles.figure}
              >
                {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
});

/** Tabs at the bottom of a phone, and a rail at a desk. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const hasBottomTabs = useHasBottomTabs(tabs);
  const current = state.routes[state.index]?.name;

  const open = useHandler((name: string) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // On the chosen tab, this event takes its stack back to the first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current) navigation.navigate(name);
  });

  if (!isDesk && !hasBottomTabs) return null;
  return (
    <View
      role="navigation"
      style={[isDesk ? styles.rail : styles.bar, { paddingBottom: insets.bottom }]}
    >
      {isDesk && (
        <View style={styles.logo}>
          <Logo size={30} />
        </View>
      )}
      <View role="tablist" style={isDesk ? styles.railTabs : styles.barTabs}>
        {tabs.map((tab) => {
          if (tab.deskOnly && !isDesk) return null;
          return (
            <TabButton
              key={tab.name}
              tab={tab}
              chosen={folderOf(current) === folderOf(tab.name)}
              onOpen={open}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: hairline, borderColor: colors.line, backgroundColor: colors.background },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { width: sizes.rail, backgroundColor: colors.rail },
  railTabs: { gap: space.xs, padding: space.xs },
  railTab: { minHeight: 64, borderRadius: radius.control },
  lit: { backgroundColor: colors.hover },
  logo: { height: sizes.header, alignItems: 'center', justifyContent: 'center' },
  tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  countPlace: { position: 'absolute', top: -5, left: 15, width: 40, flexDirection: 'row' },
  count: {
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.badge,
  },
  figure: { fontWeight: '700' },
}));
