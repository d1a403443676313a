import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { folderRoute } from '../screens/library/routes';
import { SearchScreen } from '../screens/search/SearchScreen';
import type { LibraryStackParams, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const Folders = createNativeStackNavigator<LibraryStackParams>();

function LibraryStack(): ReactNode {
  return (
    <Folders.Navigator screenOptions={{ headerShown: false }}>
      <Folders.Screen name="Folder" component={folderRoute.screen} />
    </Folders.Navigator>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator backBehavior="fullHistory" screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Library" component={LibraryStack} />
      <Tab.Screen name="Search" component={SearchScreen} />
    </Tab.Navigator>
  );
}
