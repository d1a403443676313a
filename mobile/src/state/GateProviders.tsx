import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { ThemeProvider } from '../components/ThemeProvider';
import { i18n } from '../locales/i18n';
import type { Services } from '../services/types/services';
import { ServicesContext } from '../services/useServices';
import { createQueryClient, followDevice } from './queryClient';
import { createStore } from './store';

/** All that Welcome needs to show. A browser loads whatever this imports before anything else. */
export function GateProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [store] = useState(createStore);
  const [persistor] = useState(() => persistStore(store));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => followDevice(services.network), [services.network]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <QueryClientProvider client={queryClient}>
              <SafeAreaProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </SafeAreaProvider>
            </QueryClientProvider>
          </PersistGate>
        </StoreProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
