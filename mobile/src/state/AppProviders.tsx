import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toasts } from '../components/feedback/Toasts';
import { Questions } from '../components/sheet/Questions';
import type { Services } from '../services/types/services';
import { GateProviders } from './GateProviders';

/** What every screen needs, whether or not anyone is signed in. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <GateProviders services={services}>
        {children}
        <Questions />
        <Toasts />
      </GateProviders>
    </GestureHandlerRootView>
  );
}
