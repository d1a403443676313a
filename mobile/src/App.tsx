import type { ReactNode } from 'react';
import { AppNavigator } from './navigation/AppNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';
import { AccountGate } from './screens/accounts/AccountGate';
import type { Services } from './services/types/services';
import { AppProviders } from './state/AppProviders';
import { UnlockedProviders } from './state/UnlockedProviders';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <AccountGate>
        <NavigationRoot>
          <UnlockedProviders>
            <AppNavigator />
          </UnlockedProviders>
        </NavigationRoot>
      </AccountGate>
    </AppProviders>
  );
}
