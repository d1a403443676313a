import type { ReactNode } from 'react';
import { AppNavigator } from './navigation/AppNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';
import { SessionGate } from './screens/accounts/SessionGate';
import type { Services } from './services/types/services';
import { AppProviders } from './state/AppProviders';
import { UnlockedProviders } from './state/UnlockedProviders';

export function UnlockedApp(): ReactNode {
  return (
    <NavigationRoot>
      <UnlockedProviders>
        <AppNavigator />
      </UnlockedProviders>
    </NavigationRoot>
  );
}

/** In one bundle, as a phone has it. `BrowserApp` puts the same parts together from two scripts. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <SessionGate>
        <UnlockedApp />
      </SessionGate>
    </AppProviders>
  );
}
