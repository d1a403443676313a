import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { Frame } from './Frame';
import { pages } from './pages';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export function AppNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => <Frame state={state}>{children}</Frame>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries<{ screen: unknown }>(pages).map(([name, { screen }]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
