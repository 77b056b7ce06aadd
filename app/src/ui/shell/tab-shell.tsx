import { Tabs } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { OpenEdges } from '../screen/edges';
import { sceneLayout } from '../screen/scene';
import { makeStyles, useIsDesk } from '../theme';
import { TabBar, useHasBottomTabs, type Tab } from './tab-bar';

const SHELL_EDGES: Edge[] = ['top', 'left', 'right'];
const ABOVE_TABS: Edge[] = [];
const WITHOUT_TABS: Edge[] = ['bottom'];

/** Memoized, because the frame is drawn again for every change of address. */
const TabScreens = memo(function TabScreens({ tabs }: { tabs: Tab[] }): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={({ children }) =>
        sceneLayout({
          children: (
            <View role="main" style={styles.shell}>
              {children}
            </View>
          ),
        })
      }
      screenOptions={{ headerShown: false, tabBarPosition: isDesk ? 'left' : 'bottom' }}
      tabBar={(bar) => <TabBar tabs={tabs} {...bar} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
});

/** The frame of the signed-in app. */
export function TabShell({ tabs, banners }: { tabs: Tab[]; banners: ReactNode }): ReactNode {
  const styles = useStyles();
  const hasBottomTabs = useHasBottomTabs(tabs);
  return (
    <SafeAreaView edges={SHELL_EDGES} style={styles.shell}>
      <ScrollView
        style={styles.banners}
        contentContainerStyle={{ gap: 1 }}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        {banners}
      </ScrollView>
      <OpenEdges value={hasBottomTabs ? ABOVE_TABS : WITHOUT_TABS}>
        <TabScreens tabs={tabs} />
      </OpenEdges>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  shell: { flex: 1, backgroundColor: colors.background },
}));
