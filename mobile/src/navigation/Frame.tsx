import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SidebarWidthContext } from '../components/screen/screenLayout';
import { size, useIsWide } from '../theme';
import { Dock } from './Dock';
import { currentPlace } from './places';
import { Sidebar } from './Sidebar';

/** What stays put while screens change: the dock, and a wide window's sidebar. */
export function Frame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWide();
  const isOnTabs = state.routes[state.index]?.name === 'Tabs';
  return (
    <View style={styles.frame}>
      {isWide && <Sidebar current={currentPlace(state)} isOnTabs={isOnTabs} />}
      <SidebarWidthContext value={isWide ? size.sidebar : 0}>
        <Dock aboveTabBar={!isWide && isOnTabs}>{children}</Dock>
      </SidebarWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
