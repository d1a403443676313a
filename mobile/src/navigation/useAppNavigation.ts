import { CommonActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootParams, TabParams } from './types';

export function useAppNavigation(): NavigationProp<RootParams> {
  return useNavigation<NavigationProp<RootParams>>();
}

type OpenTab = <Name extends keyof TabParams>(tab: Name, params?: TabParams[Name]) => void;

/** Goes to a tab from anywhere, closing the pages that cover it. */
export function useOpenTab(): OpenTab {
  const navigation = useAppNavigation();
  return useCallback(
    (screen, params) =>
      navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true })),
    [navigation],
  );
}
