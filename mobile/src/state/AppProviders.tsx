import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { Toasts } from '../components/feedback/Toasts';
import { Questions } from '../components/sheet/Questions';
import { ThemeProvider } from '../components/ThemeProvider';
import { i18n } from '../locales/i18n';
import type { Services } from '../services/types/services';
import { ServicesContext } from '../services/useServices';
import { createQueryClient, followDevice } from './queryClient';
import { createStore } from './store';

/** What every screen needs, whether or not anyone is signed in. */
export function AppProviders({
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
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <ThemeProvider>
                    {children}
                    <Questions />
                    <Toasts />
                  </ThemeProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </QueryClientProvider>
          </PersistGate>
        </StoreProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
