import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { folderRoute } from '../screens/library/routes';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useIsWide } from '../theme';
import { restingLayout } from './resting';
import { withSegmentSteps } from './routers';
import { TabBar } from './TabBar';
import type { LibraryStackParams, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const Folders = createNativeStackNavigator<LibraryStackParams>();

function LibraryStack(): ReactNode {
  return (
    <Folders.Navigator screenOptions={{ headerShown: false }}>
      <Folders.Screen name="Folder" component={folderRoute.screen} layout={restingLayout} />
    </Folders.Navigator>
  );
}

export function Tabs(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={withSegmentSteps}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} layout={restingLayout} />
      <Tab.Screen name="Library" component={LibraryStack} />
      <Tab.Screen name="Clients" component={ClientsScreen} layout={restingLayout} />
      <Tab.Screen name="Settings" component={SettingsScreen} layout={restingLayout} />
      <Tab.Screen name="Search" component={SearchScreen} layout={restingLayout} />
    </Tab.Navigator>
  );
}
