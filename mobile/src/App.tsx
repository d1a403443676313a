import type { ReactNode } from 'react';
import { AppNavigator } from './navigation/AppNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';
import { SessionGate } from './screens/accounts/SessionGate';
import type { Services } from './services/types/services';
import { AppProviders } from './state/AppProviders';
import { UnlockedProviders } from './state/UnlockedProviders';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <SessionGate>
        <NavigationRoot>
          <UnlockedProviders>
            <AppNavigator />
          </UnlockedProviders>
        </NavigationRoot>
      </SessionGate>
    </AppProviders>
  );
}
