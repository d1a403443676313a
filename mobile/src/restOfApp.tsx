// What a browser loads after Welcome. Only this part may import Reanimated, Gesture Handler or
// React Navigation.
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { UnlockedApp } from './App';
import { Toasts } from './components/feedback/Toasts';
import { Questions } from './components/sheet/Questions';

export const screens: ReactNode = (
  <GestureHandlerRootView>
    <UnlockedApp />
  </GestureHandlerRootView>
);

export const overlays: ReactNode = (
  <>
    <Questions />
    <Toasts />
  </>
);
