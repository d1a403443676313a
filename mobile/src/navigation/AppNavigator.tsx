import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { Frame } from './Frame';
import { pages } from './pages';
import { restingLayout, RestWhenCovered, RootStateContext } from './resting';
import { withCover } from './routers';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export function AppNavigator(): ReactNode {
  return (
    <Stack.Navigator
      // iOS 26 would take any drag to the right, such as a signature field's, for going back.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      UNSTABLE_router={withCover}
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
