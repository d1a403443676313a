import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SidebarWidthContext } from '../components/screen/screenLayout';
import { useSearchKeys } from '../screens/search/useSearchKeys';
import { useEveryIndexKept } from '../state/search/useEveryIndexKept';
import { size, useIsWide } from '../theme';
import { Dock } from './Dock';
import { currentPlace, moveTo } from './places';
import { Sidebar } from './Sidebar';
import { leavePage } from './unsavedWork';
import { useAppNavigation } from './useAppNavigation';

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
  const place = currentPlace(state);
  const navigation = useAppNavigation();
  useSearchKeys(place !== 'search', () =>
    leavePage(() => navigation.dispatch(moveTo('search', isOnTabs))),
  );
  useEveryIndexKept();
  return (
    <View style={styles.frame}>
      {isWide && <Sidebar current={place} isOnTabs={isOnTabs} />}
      <SidebarWidthContext value={isWide ? size.sidebar : 0}>
        <Dock aboveTabBar={!isWide && isOnTabs}>{children}</Dock>
      </SidebarWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
