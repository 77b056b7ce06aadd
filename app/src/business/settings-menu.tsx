import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '@/sync';
import { Column, Header, Row, Screen, Section, space, useIsDesk, type Glyph } from '@/ui';

export interface SettingsSection {
  title: string;
  /** At a desk the rail leads to these screens instead. */
  inRail?: boolean;
  screens: { title: string; icon: Glyph; path: string; ownersOnly?: boolean }[];
}

interface SettingsMenuProps {
  /** A banner above the menu. */
  notice: ReactNode;
  top: ReactNode;
  sections: SettingsSection[];
  bottom: ReactNode;
}

export function SettingsMenu({ notice, top, sections, bottom }: SettingsMenuProps): ReactNode {
  const isDesk = useIsDesk();
  const isOwner = useMe().role === 'owner';
  const pathname = usePathname();

  function open(path: string): void {
    if (path === pathname) return;
    // Replacing the open screen lets it ask about its unsaved changes.
    if (isDesk) router.replace(path);
    else router.navigate(path);
  }

  const listed = sections.filter(({ inRail }) => !(isDesk && inRail));
  const menu = (
    <ScrollView contentContainerStyle={styles.menu}>
      {top}
      {listed.map(({ title, screens }) => (
        <Section key={title} title={title}>
          {screens.map(
            ({ path, ownersOnly, ...screen }) =>
              (isOwner || !ownersOnly) && (
                <Row
                  key={path}
                  {...screen}
                  chevron={!isDesk}
                  selected={isDesk && `${pathname}/`.startsWith(`${path}/`)}
                  onPress={() => open(path)}
                />
              ),
          )}
        </Section>
      ))}
      {bottom}
    </ScrollView>
  );
  if (!isDesk)
    return (
      <Screen sunken title="Settings">
        {notice}
        {menu}
      </Screen>
    );
  return (
    <Column grow>
      <Header title="Settings" />
      {notice}
      {menu}
    </Column>
  );
}

const styles = StyleSheet.create({
  menu: { gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.xl },
});
