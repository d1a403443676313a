import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { Frame } from './Frame';
import { pages } from './pages';
import { restingLayout, RestWhenCovered, RootStateContext } from './resting';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export function AppNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <RootStateContext value={state}>
          <Frame state={state}>{children}</Frame>
        </RootStateContext>
      )}
      screenLayout={({ route, children }) => (
        <RestWhenCovered routeKey={route.key}>
          {route.name === 'Tabs' ? children : restingLayout({ children })}
        </RestWhenCovered>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries<{ screen: unknown }>(pages).map(([name, { screen }]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
